import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { watchConnectivity } from '../infrastructure/connectivity';
import { restoreSession } from '../infrastructure/session/session-store';
import { useAppearanceStore } from '../shared/theme/appearance-store';
import { fontAssets } from '../shared/theme/font-assets';
import { restoreUserData } from './user-data';

/** Loads what the first screen needs behind the splash screen. Returns true when it is done. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => watchConnectivity(), []);

  useEffect(() => {
    void Promise.allSettled([
      loadAsync(fontAssets),
      useAppearanceStore.persist.rehydrate(),
      restoreSession(),
      restoreUserData(),
    ]).then(() => setIsReady(true));
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
