// The printable card. All text arrives as JSON strings, which Typst never reads as markup.
#let card = json(bytes(sys.inputs.card))
#let get-color(name) = rgb(card.colors.at(name))

#set document(title: "In loving memory of " + card.fullName)
#set page(
  paper: (a4: "a4", letter: "us-letter").at(card.paperSize),
  margin: 22mm,
  background: rect(
    width: 100% - 24mm,
    height: 100% - 24mm,
    radius: (top-left: 12mm, bottom-right: 12mm, rest: 1.5mm),
    stroke: 0.6pt + get-color("accent"),
  ),
)
#set text(font: ("Newsreader", "Noto Serif", "Libertinus Serif"), fill: get-color("text"))
#set align(center)
#set block(spacing: 0pt)
#set par(spacing: 0pt, leading: 0.5em)

#let set-monospaced = text.with(font: "IBM Plex Mono", weight: "medium")

#let draw-sprig(height, color-name) = image(
  bytes(
    "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 "
      + str(card.sprig.width) + " " + str(card.sprig.height)
      + "'><path fill='" + card.colors.at(color-name) + "' d='" + card.sprig.path + "'/></svg>",
  ),
  height: height,
)

#let draw-portrait(width, height) = {
  let gap = 2.5mm
  let picture = if card.hasPhoto {
    image("photo.jpg", width: width, height: height, fit: "cover")
  } else {
    align(horizon, draw-sprig(height / 2, "primary"))
  }
  box(inset: gap, radius: (top: width / 2 + gap, bottom: 3mm), stroke: 0.8pt + get-color("accent"), {
    box(
      width: width,
      height: height,
      radius: (top: width / 2, bottom: 1.5mm),
      fill: get-color("primaryMuted"),
      clip: true,
      picture,
    )
  })
}

// Sets `name` at the largest size at which it fits `max-height` and no word exceeds the line.
#let fit-name(name, max-height) = layout(area => {
  let set-name(size, words) = text(
    size: size,
    fill: get-color("primary"),
    dir: if card.isRightToLeft { rtl } else { ltr },
    words,
  )
  let fits(size) = (
    measure(set-name(size, name), width: area.width).height <= max-height
      and name.split().all(word => measure(set-name(size, word)).width <= area.width)
  )
  let size = range(46, 15, step: -1).map(points => points * 1pt).find(fits)
  if size == none {
    // Zero-width spaces let an overlong word wrap.
    set-name(16pt, name.clusters().join(sym.zws))
  } else {
    set-name(size, name)
  }
})

#v(1fr)
#grid(
  columns: 3,
  align: bottom,
  column-gutter: 3mm,
  rotate(-14deg, origin: bottom, scale(x: -100%, draw-sprig(52mm, "primaryMuted"))),
  draw-portrait(68mm, 84mm),
  rotate(14deg, origin: bottom, draw-sprig(52mm, "primaryMuted")),
)
#v(11mm)
#block(set-monospaced(size: 11pt, tracking: 0.14em, fill: get-color("accentText"))[IN LOVING MEMORY])
#v(7mm)
#fit-name(card.fullName, 27mm)
#v(8mm)
#block(text(size: 17pt, card.dates))
#v(2fr)
#image("qr-code.svg", width: 50mm)
#v(1mm)
#block(set-monospaced(size: 13pt, tracking: 0.14em, card.qrSlug))
#v(6mm)
#block(text(size: 14pt, style: "italic")[Scan with your phone’s camera to visit the memorial])
#v(4mm)
#block(set-monospaced(size: 10pt, fill: get-color("textSecondary"), card.address))
#v(0.5fr)
