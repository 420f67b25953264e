import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../../src/infrastructure/services';
import { getApiOrigin } from '../ports';
import { BrowserDatePicker } from './date-picker';
import { browserFileSharing } from './file-sharing';
import { addMissingApis, enableInputAutosize } from './missing-apis';
import { openPaymentPopup } from './payment-page';
import { browserPendingFiles } from './pending-files';
import { browserQrCamera } from './qr-camera';

export function createBrowserServices(): Omit<Services, 'billing' | 'crashReporter'> {
  addMissingApis();
  enableInputAutosize();
  return {
    appOrigin: getApiOrigin(window.location.host),
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
    // A browser revalidates every image, so it has no offline copy to delete.
    deleteCachedImages: async () => undefined,
    renewCachedImages: async () => undefined,
    secureStorage: AsyncStorage,
    pendingFiles: browserPendingFiles,
    fileSharing: browserFileSharing,
    qrCamera: browserQrCamera,
    DatePicker: BrowserDatePicker,
    openPaymentPage: openPaymentPopup,
  };
}
