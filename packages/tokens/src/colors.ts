const light = {
  background: '#F5F2EA',
  surface: '#FDFBF6',
  surfaceMuted: '#ECE8DD',
  text: '#1F2622',
  textSecondary: '#566058',
  border: '#E0DBCD',
  borderStrong: '#858B80',
  primary: '#2A5246',
  primaryMuted: '#E0EAE2',
  onPrimary: '#FDFBF6',
  hero: '#2A5246',
  onHero: '#FDFBF6',
  heroAccent: '#E6CF9B',
  heroButton: '#F3E9CF',
  onHeroButton: '#2A5246',
  /** Ornament only: too light for text. */
  accent: '#C39A4B',
  accentText: '#765617',
  accentMuted: '#F3E9CF',
  danger: '#A2423A',
  dangerMuted: '#F7E5E1',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#131815',
  surface: '#1C231F',
  surfaceMuted: '#252E29',
  text: '#EFEEE6',
  textSecondary: '#AEB8AF',
  border: '#313B35',
  borderStrong: '#707C73',
  primary: '#8FC4AC',
  primaryMuted: '#223730',
  onPrimary: '#10201A',
  hero: '#1D382F',
  onHero: '#EFEEE6',
  heroAccent: '#E6CF9B',
  heroButton: '#F3E9CF',
  onHeroButton: '#2A5246',
  accent: '#D9B568',
  accentText: '#E2C480',
  accentMuted: '#38311F',
  danger: '#E8938A',
  dangerMuted: '#3A2422',
};

export const colors = { light, dark };
export type ColorScheme = keyof typeof colors;

/** Colours that are the same in both schemes. */
export const fixedColors = {
  heroOverlay: 'rgba(253, 251, 246, 0.14)',
  heroBorder: 'rgba(253, 251, 246, 0.45)',
  scrim: 'rgba(12, 17, 14, 0.62)',
  dangerScrim: 'rgba(104, 36, 31, 0.76)',
  mediaBackground: '#0C110E',
  qrModule: '#1F2622',
  qrBackground: '#FDFBF6',
  initialBackgrounds: ['#54756A', '#806758', '#646F89', '#82636F', '#7A6C45'],
} as const;
