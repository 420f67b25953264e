{% from "colors.css" import define_colors %}
{{ define_colors(is_for_hero=false) }}

h2 { font-size: 1.5rem; line-height: 1.17 }
h3 { font-size: 1.3125rem; line-height: 1.2 }
a { color: var(--primary); text-underline-offset: 3px }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px }
table { width: 100%; border-collapse: collapse }
th, td { padding: 12px 8px; border-bottom: 1px solid var(--border); text-align: start; vertical-align: top }
th { color: var(--textSecondary); font-size: .875rem; font-weight: 500 }
.numeric { font: 500 .8125rem/1.4 var(--mono) }
.reading { font: 1.1875rem/1.48 var(--serif) }
.muted, .caption { color: var(--textSecondary) }
.caption { font-size: .875rem }

main { flex: 1 }
.column, .wide { width: 100%; max-width: 40rem; margin: 0 auto; padding: 0 20px 40px }
.wide { max-width: 68rem }
:where(.column, .wide, .stack, .card, form) > * + * { margin-top: 16px }
:where(.column, .wide) > h2 { margin-top: 28px }
.site-header { padding: 16px 20px; text-align: center }
.wordmark { display: inline-flex; align-items: center; gap: 8px; min-height: 44px; color: var(--text); font: 1.5rem var(--serif); text-decoration: none }
.site-footer { padding: 20px; border-top: 1px solid var(--border); text-align: center }
.site-footer .wordmark { font-size: 1.25rem }
.site-footer nav { display: flex; flex-wrap: wrap; justify-content: center }
.site-footer nav a { padding: 13px 10px; color: var(--textSecondary); font-size: .875rem }

.hero-card { border-radius: var(--smallRadius) var(--heroRadius) }
.hero a { color: inherit; outline-color: var(--heroAccent) }
.card { padding: 16px; border: 1px solid var(--border); border-radius: var(--cardRadius); background: var(--surface) }
.badge { display: inline-block; padding: 4px 10px; border-radius: var(--pillRadius); background: var(--primaryMuted); color: var(--primary); font-size: .875rem; font-weight: 500 }
.notice, .error { padding: 12px 16px; border-radius: var(--controlRadius); background: var(--accentMuted); color: var(--accentText) }
.error { background: var(--dangerMuted); color: var(--danger) }

.button:hover { opacity: .9 }
.button:active { opacity: .75 }
.button.secondary { border-color: var(--borderStrong); background: none; color: var(--primary) }
.button.danger { background: var(--danger) }
.field { display: grid; gap: 6px }
.field label { font-size: .875rem; font-weight: 500 }
.field :is(input, select, textarea) { width: 100%; min-height: 52px; padding: 12px 14px; border: 1px solid var(--borderStrong); border-radius: var(--controlRadius); background: var(--surface); color: inherit; font: inherit }
.field [aria-invalid] { border-color: var(--danger) }
.field-error { color: var(--danger); font-size: .875rem }
input { accent-color: var(--primary) }
