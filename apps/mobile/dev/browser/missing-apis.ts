import { AccessibilityInfo, Appearance } from 'react-native';

/** Adds the phone APIs that the app calls and react-native-web lacks. They do nothing. */
export function addMissingApis(): void {
  Object.assign(AccessibilityInfo, {
    sendAccessibilityEvent: () => undefined,
    announceForAccessibilityWithOptions: () => undefined,
  });
  Object.assign(Appearance, { setColorScheme: () => undefined });
}

/** Makes a multiline input grow with its text, as it does on a phone. */
export function enableInputAutosize(): void {
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
}
