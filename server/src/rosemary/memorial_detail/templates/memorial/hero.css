.stars { color: var(--accentText); letter-spacing: 1px; white-space: nowrap }
.memorial-hero { padding-bottom: 20px }
.memorial-hero .hero-sprig { top: 70px; left: calc(50% - 265px); height: 260px }
.memorial-hero .mirrored { right: calc(50% - 265px); left: auto }
.memorial-hero .long-name { font-size: 1.625rem }
.memorial-hero .hero-detail { margin-top: 4px; font-size: .9375rem }
.hero-detail span { display: inline-block }
.memorial-hero .stars { color: var(--heroAccent) }
.memorial-hero .actions { max-width: 24rem; margin: 16px auto 0 }
.memorial-hero .button { flex-basis: 8rem; padding-inline: 4px }
.portrait { width: 150px; height: 184px; border-radius: 75px 75px 6px 6px }
.portrait > * { overflow: hidden; border-radius: 68px 68px 3px 3px }
.portrait > picture { display: block }
.portrait img { width: 100%; height: 100%; object-fit: cover; color: transparent }
.portrait .sprig { height: 88px }

@media (min-width: 48rem) {
.memorial-hero { padding: 56px 20px 40px }
.memorial-hero h1 { font-size: 3.25rem }
.memorial-hero .long-name { max-width: 42rem; font-size: 2.5rem }
.memorial-hero .hero-detail { font-size: 1rem }
.memorial-hero .hero-sprig { top: 70px; left: calc(50% - 520px); height: 440px }
.memorial-hero .mirrored { right: calc(50% - 520px); left: auto }
.portrait { width: 188px; height: 232px; margin-bottom: 20px; border-radius: 94px 94px 6px 6px }
.portrait > * { border-radius: 87px 87px 3px 3px }
}
