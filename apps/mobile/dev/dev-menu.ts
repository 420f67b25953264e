import { registerDevMenuItems } from 'expo-dev-client';

import type { FakeBilling } from './fake-billing';

export function addBillingMenuItems(billing: FakeBilling): void {
  void registerDevMenuItems([
    { name: 'Test store: mode', shouldCollapse: true, callback: () => billing.chooseMode() },
    { name: 'Test store: subscription', shouldCollapse: true, callback: () => billing.manage() },
  ]);
}
