export const fontFamilies = {
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifMedium: 'Newsreader_500Medium',
  mono: 'IBMPlexMono_400Regular',
  monoMedium: 'IBMPlexMono_500Medium',
} as const;

/** A style without `fontFamily` uses the system font. */
export const textStyles = {
  display: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 38 },
  title: { fontFamily: fontFamilies.serif, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.serifMedium, fontSize: 20, lineHeight: 24 },
  reading: { fontFamily: fontFamilies.serif, fontSize: 19, lineHeight: 28 },
  lead: { fontFamily: fontFamilies.serifItalic, fontSize: 21, lineHeight: 30 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  overline: {
    fontFamily: fontFamilies.monoMedium,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  numeric: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof textStyles;
