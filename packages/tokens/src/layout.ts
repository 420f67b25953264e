export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40, screen: 20 };

export const radii = { small: 4, control: 12, card: 14, hero: 28, pill: 999 };

export const sizes = { control: 52, touchTarget: 44 };

/** Durations in milliseconds. */
export const motion = { fast: 120, standard: 240 };
