import type { ColorScheme } from '@rosemary/tokens';

import { createPersistedStore } from '../persisted-store';

type AppearancePreference = ColorScheme | 'system';

export const useAppearanceStore = createPersistedStore<{ preference: AppearancePreference }>(
  { preference: 'system' },
  { name: 'appearance', version: 1 },
);
