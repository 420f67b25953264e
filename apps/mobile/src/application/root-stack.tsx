import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { useProfileRefresh } from '../features/accounts/use-profile-refresh';
import { useInterruptedPayment } from '../features/checkout/payment-page';
import { startCacheSync } from '../features/offline/cache-sync';
import { usePurchaseSync } from '../features/plan/purchases';
import { useUploadQueue } from '../features/uploads/use-upload-queue';
import { startLiveUpdates } from '../infrastructure/live/live-updates';
import { useAppearanceStore } from '../shared/theme/appearance-store';
import { useActiveColorScheme, useColors } from '../shared/theme/theme';
import { useSessionEffects } from './use-session-effects';

/** Routes with a Close button. They are not native modals, which would cover `FeedbackHost`. */
const MODAL_ROUTE = /(^|\/)(new|edit|share|player|proof|scan|enter-code)$/;

export function RootStack(): ReactNode {
  const { background } = useColors();
  const isDark = useActiveColorScheme() === 'dark';
  const preference = useAppearanceStore((state) => state.preference);
  useProfileRefresh();
  usePurchaseSync();
  useSessionEffects();
  useInterruptedPayment();
  useEffect(() => startCacheSync(), []);
  useUploadQueue();
  useEffect(() => startLiveUpdates(), []);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  // Native views, such as pickers and scroll indicators, do not read the app's theme.
  useEffect(
    () => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
    [preference],
  );

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: background },
          animation: MODAL_ROUTE.test(route.name) ? 'fade_from_bottom' : 'default',
        })}
      />
    </>
  );
}
