import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setServices, type Services } from '../infrastructure/services';
import { ErrorBoundary } from './error-boundary';

export function registerApp(services: Services): void {
  setServices(services);
  services.crashReporter.startReporting();
  void preventAutoHideAsync();
  const routes = require.context('../../app');
  registerRootComponent(() => (
    <ErrorBoundary>
      <ExpoRoot context={routes} />
    </ErrorBoundary>
  ));
}
