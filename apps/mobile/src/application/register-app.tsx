import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setServices, type Services } from '../infrastructure/services';

export function registerApp(services: Services): void {
  setServices(services);
  void preventAutoHideAsync();
  const routes = require.context('../../app');
  registerRootComponent(() => <ExpoRoot context={routes} />);
}
