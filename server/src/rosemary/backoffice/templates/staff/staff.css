.staff-header { margin-bottom: 28px; background: var(--hero); color: var(--onHero) }
.staff-header > div { display: flex; flex-wrap: wrap; align-items: center; gap: 0 28px; max-width: 68rem; margin: 0 auto; padding: 0 20px }
.staff-header :is(a, button) { color: inherit; outline-color: var(--heroAccent) }
.staff-header .sprig { fill: var(--heroAccent) }
.staff-header .overline { color: var(--heroAccent) }
.staff-header form { display: flex; align-items: center; gap: 12px; margin-inline-start: auto; font-size: .875rem }
.staff-header form > * { margin: 0 }
.staff-header button { min-height: 56px; padding: 0; border: 0; background: none; font: inherit; font-weight: 600; text-decoration: underline; text-underline-offset: 3px; cursor: pointer }

.tabs { display: flex; flex-wrap: wrap; gap: 0 20px; border-bottom: 1px solid var(--border) }
.tabs a { display: flex; align-items: center; gap: 6px; min-height: 48px; border-block: 2px solid transparent; color: var(--textSecondary); font-weight: 500; text-decoration: none }
.tabs [aria-current] { border-bottom-color: currentColor; color: var(--primary) }
.count { padding: 1px 7px; border-radius: var(--pillRadius); background: var(--surfaceMuted); font: 500 .8125rem/1.4 var(--mono) }
.staff-header .tabs { border: 0 }
.staff-header .tabs a { min-height: 64px; color: inherit }
.staff-header [aria-current] { border-bottom: 3px solid var(--heroAccent) }
.staff-header .count { background: var(--heroButton); color: var(--onHeroButton) }

.heading { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px 20px }
.heading h1 { margin-top: 4px }
.heading > * { min-width: 0 }
.search { display: flex; gap: 8px }
.search > * { margin: 0 }
.search .button { flex: none }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) 21rem; align-items: start; gap: 20px }
.card { padding: 20px }
.card .button { width: 100% }
.card .overline + * { margin-top: 8px }
.card .divided { padding-top: 16px; border-top: 1px solid var(--border) }
.badge.warning { background: var(--accentMuted); color: var(--accentText) }
.badge.danger { background: var(--dangerMuted); color: var(--danger) }
.user-text { white-space: pre-wrap }
.identifier { font: 500 .8125rem/1.7 var(--mono); overflow-wrap: anywhere }

.table { position: relative; overflow-x: auto; padding: 4px 12px }
.table tbody tr { position: relative }
.table tbody tr:last-child td { border-bottom: 0 }
.table td { vertical-align: middle }
td:is(.numeric, .reasons), td:first-child .row-link { white-space: nowrap }
.row-link { font-weight: 600 }
.row-link::after { position: absolute; inset: 0; content: "" }
.amount { text-align: end }
.empty { padding: 56px 20px; color: var(--textSecondary); text-align: center }
.empty .sprig { height: 56px; fill: var(--accent) }
.pagination { display: flex; align-items: center; justify-content: center; gap: 16px }

dl { display: grid; grid-template-columns: auto minmax(0, 1fr); align-items: baseline; gap: 8px 16px }
dt { color: var(--textSecondary) }
dd { text-align: end }
summary { padding: 11px 0; color: var(--danger); font-weight: 600; cursor: pointer }
summary.routine { color: var(--primary) }
.proof { padding: 28px; border-radius: var(--controlRadius); background: var(--surfaceMuted) }
.proof img { display: block; width: 100%; max-height: 20rem }
.engraving { overflow-x: auto; padding: 12px 16px; border: 1px solid var(--border); border-radius: var(--controlRadius); font: 1.125rem/1.6 ui-monospace, monospace }
.space { background: radial-gradient(circle, var(--accentText) 1.5px, transparent 2px) }
.media { display: grid; grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr)); gap: 12px }
.media :is(img, video) { display: block; width: 100%; aspect-ratio: 4 / 3; border-radius: var(--smallRadius); background: var(--surfaceMuted); object-fit: contain }
.media audio { width: 100% }
.media figcaption { margin-top: 4px }
.media .audio { grid-column: 1 / -1; order: 1 }

@media (max-width: 56rem) {
  .columns { grid-template-columns: minmax(0, 1fr) }
  .staff-header .tabs { order: 1; width: 100% }
  .staff-header .tabs a { min-height: 48px }
  .staff-header form span { display: none }
  .staff-header .wordmark { min-height: 56px; padding-top: 4px }
  .table thead, .table td:empty { display: none }
  .table :is(table, tbody) { display: block }
  .table tbody tr { display: grid; gap: 6px; padding: 14px 8px }
  .table tr + tr { border-top: 1px solid var(--border) }
  .table td { padding: 0; border: 0; overflow-wrap: anywhere; text-align: start; white-space: normal }
  .table [data-label]::before { color: var(--textSecondary); content: attr(data-label) " " }
}
@media (max-width: 30rem) {
  h1 { font-size: 1.75rem }
  .staff-header .tabs { justify-content: space-between; column-gap: 6px; font-size: .9375rem }
  .search { width: 100% }
  .search .field { flex: 1 }
  main .tabs { gap: 8px; border: 0 }
  main .tabs a { min-height: 44px; padding: 0 12px; border: 1px solid var(--border); border-radius: var(--pillRadius); background: var(--surface); font-size: .875rem }
  main .tabs a[aria-current] { border-color: var(--primary); background: var(--primaryMuted) }
}
@media print { .staff-header, .site-footer, .controls, .button { display: none } }
