{# What a hero needs. Every byte here delays the first paint of a memorial; other rules go in page.css. #}
{% from "colors.css" import define_colors %}
{# `optional` keeps the fallback when a font arrives late, so that no text shifts. A page on disk has no network to wait for. #}
{% set font_display = "swap" if link_origin else "optional" %}
{% for style in ("normal", "italic") %}
@font-face { font-family: Newsreader; font-style: {{ style }}; font-display: {{ font_display }}; src: url({{ build_static_url("newsreader-" ~ style ~ "-latin.woff2") }}) }
@font-face { font-family: Newsreader; font-style: {{ style }}; font-display: swap; src: url({{ build_static_url("newsreader-" ~ style ~ "-extended.woff2") }}); unicode-range: U+100-24F, U+2BB-2BC, U+1E00-1EFF }
{% endfor %}
@font-face { font-family: "IBM Plex Mono"; font-weight: 500; font-display: {{ font_display }}; src: url({{ build_static_url("ibm-plex-mono-latin.woff2") }}) }
:root {
{% for name, radius in tokens.radii.items() %}--{{ name }}Radius: {{ radius }}px; {% endfor %}
--serif: Newsreader, "Iowan Old Style", Georgia, serif;
--sans: system-ui, sans-serif;
--mono: "IBM Plex Mono", ui-monospace, monospace }
{{ define_colors(is_for_hero=true) }}

* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: 100% }
body { display: flex; flex-direction: column; min-height: 100svh; background: var(--background); color: var(--text); font: 1rem/1.4 var(--sans); overflow-wrap: break-word }
h1, h2, h3 { font: 400 min(2.125rem, 14vw)/1.12 var(--serif); text-wrap: balance }
img, video { max-width: 100% }
.definitions, .visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%) }
.overline { color: var(--accentText); font: 500 .8125rem/1.4 var(--mono); letter-spacing: .1em; text-transform: uppercase }

.sprig { height: 28px; aspect-ratio: .6; fill: var(--primary) }
.hero { position: relative; isolation: isolate; overflow: hidden; padding: 28px 20px; background: var(--hero); color: var(--onHero); text-align: center }
.hero :is(h1, p) { max-width: 28em; margin: 8px auto 0; text-wrap: balance }
.hero .overline { color: var(--heroAccent) }
.hero-sprig { position: absolute; z-index: -1; bottom: 20px; left: -70px; height: 240px; aspect-ratio: .6; fill: var(--onHero); opacity: .07; transform: rotate(18deg); transform-origin: bottom }
.hero-sprig.mirrored { right: -70px; left: auto; transform: scaleX(-1) rotate(18deg) }
.arch { width: 96px; height: 118px; margin: 0 auto 16px; padding: 6px; border: 1px solid var(--accent); border-radius: 999px 999px 60px 60px }
.arch > * { display: grid; place-items: center; width: 100%; height: 100%; border-radius: 999px 999px 40px 40px; background: {{ tokens.fixedColors.heroOverlay }}; object-fit: cover }
.arch .sprig { height: 56px; fill: var(--heroAccent) }

.actions { display: flex; flex-wrap: wrap; gap: 12px }
.actions > * { flex: 1 1 10rem }
.button { display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px; padding: 8px 16px; border: 1px solid transparent; border-radius: var(--controlRadius); background: var(--primary); color: var(--onPrimary); font: 600 1rem/1.4 var(--sans); text-align: center; text-decoration: none; cursor: pointer; transition: opacity .12s }
.hero .button { background: var(--heroButton); color: var(--onHeroButton) }
.hero .button.secondary { border-color: {{ tokens.fixedColors.heroBorder }}; background: none; color: inherit }
