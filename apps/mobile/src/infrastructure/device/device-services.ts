import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { Services } from '../services';
import { createDeviceBilling } from './billing';
import { createDeviceCrashReporter } from './crash-reporter';
import { DeviceDatePicker } from './date-picker';
import { deviceFileSharing } from './file-sharing';
import { deleteCachedImages, renewCachedImages } from './image-cache';
import { devicePendingFiles } from './pending-files';
import { deviceQrCamera } from './qr-camera';

// iOS can relaunch the app on a locked phone when a background upload ends.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createDeviceServices(): Services {
  return {
    appOrigin: String(Constants.expoConfig?.extra?.appOrigin),
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
    deleteCachedImages,
    renewCachedImages,
    billing: createDeviceBilling(),
    crashReporter: createDeviceCrashReporter(),
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    pendingFiles: devicePendingFiles,
    fileSharing: deviceFileSharing,
    qrCamera: deviceQrCamera,
    DatePicker: DeviceDatePicker,
    // Unless the session is ephemeral, iOS first asks for permission to "sign in".
    openPaymentPage: (url, returnUrl) =>
      openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true }),
  };
}
