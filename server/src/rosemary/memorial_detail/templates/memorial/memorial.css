html { scroll-padding-top: calc(30px + 1.375rem) }
.memorial { width: 100%; max-width: 42.5rem; margin: 0 auto; padding: 0 20px 20px }
.memorial > section { padding: 20px 0 }
.multiline { white-space: pre-line }
.cards { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px }
.section-heading, figcaption { display: flex; align-items: baseline; justify-content: space-between; gap: 12px }
.section-heading { margin-bottom: 12px }
figcaption > :first-child { min-width: 0 }
.icon-button { display: grid; flex: none; place-items: center; width: 48px; height: 48px; border-radius: 50%; outline-color: var(--heroAccent); background: {{ tokens.fixedColors.heroOverlay }}; color: var(--onHero) }
{# Each icon is a filled square, clipped to its outline. #}
.icon-button::before { content: ""; width: 22px; height: 22px; background: currentColor; forced-color-adjust: preserve-parent-color; clip-path: polygon(35% 23%, 40% 18%, 72% 50%, 40% 82%, 35% 77%, 61% 50%) }
.icon-button.previous::before { transform: scaleX(-1) }
.icon-button.close::before { clip-path: polygon(22% 27.5%, 27.5% 22%, 50% 44.5%, 72.5% 22%, 78% 27.5%, 55.5% 50%, 78% 72.5%, 72.5% 78%, 50% 55.5%, 27.5% 78%, 22% 72.5%, 44.5% 50%) }
.icon-button:active { opacity: .75 }

.compact-hero { padding: 12px 20px; text-align: start }
.compact-hero > div { display: flex; align-items: center; gap: 12px; max-width: 40rem; margin: auto }
.compact-hero div { min-width: 0 }
.compact-hero img { width: 36px; height: 44px; border-radius: 18px 18px 2px 2px; object-fit: cover }
.compact-hero :is(h1, p) { margin: 0 }
.compact-hero h1 { font-size: 1.3125rem }

.tabs { position: sticky; z-index: 1; top: 0; display: flex; justify-content: safe center; overflow-x: auto; padding: 0 8px; background: var(--background); box-shadow: inset 0 -1px var(--border); scroll-target-group: auto }
{# The tabs would shift if they were painted while only some of them had arrived. #}
.tabs:not(:has(+ main)) { display: none }
.tabs a { flex: 1 0 auto; max-width: 10em; padding: 15px .5em 13px; border-bottom: 2px solid transparent; outline-offset: -4px; color: var(--textSecondary); font-size: min(1rem, 5.4vw); font-weight: 500; text-align: center; text-decoration: none }
@media (hover: hover) { .tabs a:hover { color: var(--primary) } }
.tabs a:target-current { border-color: var(--primary); color: var(--primary) }

.biography { font: italic 1.3125rem/1.43 var(--serif); font-synthesis-style: none }
.ornament { display: flex; align-items: center; gap: 12px; margin: 16px 0 }
.ornament::before, .ornament::after { content: ""; flex: 1; border-top: 1px solid var(--border) }
.ornament .sprig { fill: var(--accent) }

.timeline { padding: 8px 0 0 9px; list-style: none }
.timeline li { position: relative; padding: 0 0 22px 23px }
.timeline li:last-child { padding-bottom: 0 }
.timeline li:not(:last-child)::before { content: ""; position: absolute; inset: 9px auto -9px 0; border-left: 1px solid var(--accent) }
.timeline li::after { content: ""; position: absolute; top: 3px; left: -5px; width: 11px; height: 11px; border-radius: 50%; background: var(--primary) }
.timeline h3 { margin: 5px 0 2px }

.cards + #photos { margin-top: 28px }
#photos { scroll-margin-top: 20px }
.tiles { display: grid; grid-template-columns: repeat(12, 1fr); gap: 4px }
.tiles a { position: relative; grid-column: span 4; aspect-ratio: 1; border-radius: 6px; background: var(--surfaceMuted); scroll-margin-top: 30vh }
.tiles a:active { opacity: .75 }
.tiles a:first-child { grid-area: span 2 / span 8 }
.tiles a:only-child { grid-area: auto / span 12; aspect-ratio: 4 / 3 }
.tiles a:first-child:nth-last-child(2), .tiles a:nth-child(2):last-child { grid-area: auto / span 6 }
.tiles img { position: absolute; width: 100%; height: 100%; border-radius: inherit; object-fit: cover; color: transparent }
audio { display: block; width: 100%; height: 44px }
.recording audio { margin-top: 12px }
audio::-webkit-media-controls-enclosure { background: var(--primaryMuted) }
.video { overflow: hidden; padding: 0 }
.video div { position: relative; width: 100%; min-height: 150px; max-height: 70vh; background: {{ tokens.fixedColors.mediaBackground }} }
.video :is(img, video) { position: absolute; width: 100%; height: 100%; object-fit: contain }
.video figcaption { margin: 0; padding: 12px 16px }

.viewer { position: fixed; z-index: 2; inset: 0; display: none; grid-template: ". close" auto "photo photo" minmax(40vh, 1fr) "caption caption" auto "previous next" auto / 50% 50%; overflow-y: auto; outline: 0; background: {{ tokens.fixedColors.mediaBackground }}; color: var(--onHero) }
.viewer:target { display: grid; visibility: visible }
{# Hiding the page keeps keyboard focus and screen readers inside the open viewer. #}
body:has(.viewer:target) { visibility: hidden; overflow: hidden }
.viewer picture { position: relative; grid-area: photo; background: var(--smallImage) center / contain no-repeat }
@media (scripting: none) { .viewer img { content: var(--largeImage) } }
.viewer img { position: absolute; width: 100%; height: 100%; object-fit: contain; color: transparent }
.viewer p { grid-area: caption; justify-self: center; max-width: min(100%, 42rem); padding: 16px 20px 0; text-align: center; text-wrap: balance }
.viewer a { margin: 16px }
.viewer .close { grid-area: close; justify-self: end }
.viewer .previous { grid-area: previous; justify-self: end }
.viewer .next { grid-area: next }

.comment header { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px }
.comment header div { flex: 1 1 7rem; min-width: 0 }
.comment h3 { font: 600 1rem/1.4 var(--sans) }
.comment > p { margin-top: 10px }
.initial { display: grid; place-items: center; width: 2em; height: 2em; padding-top: .15em; border-radius: 50%; color: {{ tokens.colors.light.onHero }}; font: 1.25rem/1 var(--serif) }
.comment-prompt { margin-top: 12px; padding: 28px 20px 20px; border-radius: var(--smallRadius) var(--heroRadius); background: var(--primaryMuted); text-align: center; scroll-margin-top: 20px }
.comment-prompt .sprig { height: 44px }
.comment-prompt :is(h3, p) { max-width: 24rem; margin: 8px auto 0; text-wrap: balance }
.comment-prompt .actions { max-width: 24rem; margin-inline: auto }

@media (min-width: 48rem) {
.memorial > section { padding: 40px 0 28px }
.section-heading h2 { font-size: 1.875rem }
.biography { font-size: 1.625rem; text-align: center; text-wrap: balance }
.ornament { margin: 28px 0 }
.obituary { font-size: 1.25rem; line-height: 1.55 }
.timeline { padding-left: 13rem }
.timeline .overline { position: absolute; right: calc(100% + 22px); width: 11.5rem; text-align: end }
.timeline h3 { position: relative; top: -2px; margin: 0 }
.tiles:has(> :nth-child(7)) a { grid-column: span 3 }
.tiles:has(> :nth-child(7)) a:first-child { grid-column: span 6 }
.comment { padding: 20px }
.comment-prompt { padding: 40px }
}

@media print {
.tabs, .button, .comment-prompt, .site-footer nav, .hero-sprig, audio, video { display: none }
.hero { --heroAccent: var(--accentText); background: none; color: var(--text) }
.card, .timeline li, .tiles a { break-inside: avoid }
}
