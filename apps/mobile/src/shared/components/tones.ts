import type { ColorName } from '@rosemary/tokens';

export const tones = {
  primary: { fill: 'primaryMuted', content: 'primary' },
  accent: { fill: 'accentMuted', content: 'accentText' },
  danger: { fill: 'dangerMuted', content: 'danger' },
  neutral: { fill: 'surfaceMuted', content: 'textSecondary' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
