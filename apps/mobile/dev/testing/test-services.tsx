import { View } from 'react-native';

import { FakeBilling } from '../fake-billing';

const GRANTED = { granted: true, canAskAgain: true };

/** Returns `Services` made of Jest mocks, connected to `server` in-process. */
export function createTestServices(server) {
  const secureItems = new Map();
  let fileCount = 0;
  return {
    appOrigin: 'https://rosemary.example',
    fetch: server.fetch,
    deleteCachedImages: jest.fn(async () => undefined),
    renewCachedImages: jest.fn(async () => undefined),
    openWebSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    billing: new FakeBilling(),
    crashReporter: { startReporting: jest.fn(), recordError: jest.fn() },
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
      removeItem: async (key) => secureItems.delete(key),
    },
    pendingFiles: {
      addFile: jest.fn(async () => `file-${++fileCount}`),
      getFileUri: async (fileKey) => `file:///${fileKey}`,
      uploadFile: jest.fn(async (_fileKey, { url, headers }) => {
        const response = await server.fetch(new Request(url, { method: 'POST', headers }));
        return { status: response.status, body: await response.text() };
      }),
      deleteFile: jest.fn(async () => undefined),
      deleteAllFiles: jest.fn(async () => undefined),
    },
    fileSharing: {
      captureView: jest.fn(async () => 'file:///capture.png'),
      shareFile: jest.fn(async () => undefined),
      requestSavePermission: jest.fn(async () => GRANTED),
      saveImage: jest.fn(async () => undefined),
    },
    qrCamera: {
      getPermission: jest.fn(async () => GRANTED),
      requestPermission: jest.fn(async () => GRANTED),
      View: (props) => <View testID="camera" {...props} />,
    },
    openPaymentPage: jest.fn(async () => undefined),
    DatePicker: (props) => <View testID="date-picker" {...props} />,
  };
}
