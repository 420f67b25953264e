import { AccessibilityInfo, Appearance } from 'react-native';

/** Adds the phone APIs that the app calls and react-native-web lacks. They do nothing. */
export function addMissingApis(): void {
  Object.assign(AccessibilityInfo, {
    sendAccessibilityEvent: () => undefined,
    announceForAccessibilityWithOptions: () => undefined,
  });
  Object.assign(Appearance, { setColorScheme: () => undefined });
}
