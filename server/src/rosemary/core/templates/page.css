{# `optional` keeps the fallback when a font arrives late, so that no text shifts. A page on disk has no network to wait for. #}
{% set font_display = "swap" if link_origin else "optional" %}
{% for style in ("normal", "italic") %}
@font-face { font-family: Newsreader; font-style: {{ style }}; font-display: {{ font_display }}; src: url({{ build_static_url("newsreader-" ~ style ~ "-latin.woff2") }}) }
@font-face { font-family: Newsreader; font-style: {{ style }}; font-display: swap; src: url({{ build_static_url("newsreader-" ~ style ~ "-extended.woff2") }}); unicode-range: U+100-24F, U+2BB-2BC, U+1E00-1EFF }
{% endfor %}
@font-face { font-family: "IBM Plex Mono"; font-weight: 500; font-display: {{ font_display }}; src: url({{ build_static_url("ibm-plex-mono-latin.woff2") }}) }
:root {
{% for name, color in tokens.colors.light.items() %}--{{ name }}: {{ color }}; {% endfor %}
{% for name, radius in tokens.radii.items() %}--{{ name }}Radius: {{ radius }}px; {% endfor %}
--serif: Newsreader, "Iowan Old Style", Georgia, serif;
--sans: system-ui, sans-serif;
--mono: "IBM Plex Mono", ui-monospace, monospace }
@media screen and (prefers-color-scheme: dark) { :root { {% for name, color in tokens.colors.dark.items() %}--{{ name }}: {{ color }}; {% endfor %} } }

* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: 100% }
body { display: flex; flex-direction: column; min-height: 100svh; background: var(--background); color: var(--text); font: 1rem/1.4 var(--sans); overflow-wrap: break-word }
h1, h2, h3 { font: 400 2.125rem/1.12 var(--serif); text-wrap: balance }
h2 { font-size: 1.5rem; line-height: 1.17 }
h3 { font-size: 1.3125rem; line-height: 1.2 }
a { color: var(--primary); text-underline-offset: 3px }
img, video { max-width: 100% }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px }
table { width: 100%; border-collapse: collapse }
th, td { padding: 12px 8px; border-bottom: 1px solid var(--border); text-align: start; vertical-align: top }
th { color: var(--textSecondary); font-size: .875rem; font-weight: 500 }
.definitions, .visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%) }
.overline { color: var(--accentText); font: 500 .8125rem/1.4 var(--mono); letter-spacing: .1em; text-transform: uppercase }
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
.sprig { height: 28px; aspect-ratio: .6; fill: var(--primary) }
.site-footer { padding: 20px; border-top: 1px solid var(--border); text-align: center }
.site-footer .wordmark { font-size: 1.25rem }
.site-footer nav { display: flex; flex-wrap: wrap; justify-content: center }
.site-footer nav a { padding: 13px 10px; color: var(--textSecondary); font-size: .875rem }

.hero { position: relative; isolation: isolate; overflow: hidden; padding: 28px 20px; background: var(--hero); color: var(--onHero); text-align: center }
.hero-card { border-radius: var(--heroRadius) var(--smallRadius) }
.hero :is(h1, p) { max-width: 28em; margin: 8px auto 0; text-wrap: balance }
.hero .overline { color: var(--heroAccent) }
.hero a { color: inherit; outline-color: var(--heroAccent) }
.hero-sprig { position: absolute; z-index: -1; bottom: 20px; left: -70px; height: 240px; aspect-ratio: .6; fill: var(--onHero); opacity: .07; transform: rotate(18deg); transform-origin: bottom }
.hero-sprig.mirrored { right: -70px; left: auto; transform: scaleX(-1) rotate(18deg) }
.arch { width: 96px; height: 118px; margin: 0 auto 16px; padding: 6px; border: 1px solid var(--accent); border-radius: 999px 999px 60px 60px }
.arch > * { display: grid; place-items: center; width: 100%; height: 100%; border-radius: 999px 999px 40px 40px; background: {{ tokens.fixedColors.heroOverlay }}; object-fit: cover }
.arch .sprig { height: 56px; fill: var(--heroAccent) }
.card { padding: 16px; border: 1px solid var(--border); border-radius: var(--cardRadius); background: var(--surface) }
.badge { display: inline-block; padding: 4px 10px; border-radius: var(--pillRadius); background: var(--primaryMuted); color: var(--primary); font-size: .875rem; font-weight: 500 }
.notice, .error { padding: 12px 16px; border-radius: var(--controlRadius); background: var(--accentMuted); color: var(--accentText) }
.error { background: var(--dangerMuted); color: var(--danger) }

.actions { display: flex; flex-wrap: wrap; gap: 12px }
.actions > * { flex: 1 1 10rem }
.button { display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px; padding: 8px 16px; border: 1px solid transparent; border-radius: var(--controlRadius); background: var(--primary); color: var(--onPrimary); font: 600 1rem/1.4 var(--sans); text-align: center; text-decoration: none; cursor: pointer; transition: opacity .12s }
.button:hover { opacity: .9 }
.button:active { opacity: .75 }
.button.secondary { border-color: var(--borderStrong); background: none; color: var(--primary) }
.button.danger { background: var(--danger) }
.hero .button { background: var(--heroButton); color: var(--onHeroButton) }
.hero .button.secondary { border-color: {{ tokens.fixedColors.heroBorder }}; background: none; color: inherit }
.field { display: grid; gap: 6px }
.field label { font-size: .875rem; font-weight: 500 }
.field :is(input, select, textarea) { width: 100%; min-height: 52px; padding: 12px 14px; border: 1px solid var(--borderStrong); border-radius: var(--controlRadius); background: var(--surface); color: inherit; font: inherit }
.field [aria-invalid] { border-color: var(--danger) }
.field-error { color: var(--danger); font-size: .875rem }
input { accent-color: var(--primary) }
