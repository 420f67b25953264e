import { Linking } from 'react-native';

import { confirmAction } from './feedback/feedback';

export interface PermissionState {
  granted: boolean;
  canAskAgain: boolean;
}

/**
 * Requests a permission. On denial, shows `denial`, whose message must name another way to finish
 * the task, and offers the system settings.
 */
export async function obtainPermission(
  requestPermission: () => Promise<PermissionState>,
  denial: { title: string; message: string },
): Promise<boolean> {
  if ((await requestPermission()).granted) return true;
  if (await confirmAction({ ...denial, confirmLabel: 'Open Settings', cancelLabel: 'Not now' })) {
    await Linking.openSettings();
  }
  return false;
}
