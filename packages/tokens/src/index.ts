export { colors, fixedColors, type ColorName, type ColorScheme, type Colors } from './colors';
export { motion, radii, sizes, spacing } from './layout';
export { sprig } from './sprig';
export { fontFamilies, textStyles, type TextVariant } from './typography';
