/** Runs the JavaScript of the real Crashlytics package, and inspects what reaches its native module. */
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native';

import { runAction } from '../features/requests/run-action';
import { useSubmit } from '../features/requests/use-submit';
import { createNetworkError } from '../infrastructure/api/api-error';
import { redactError, reportUnexpectedError } from '../infrastructure/crash-reports';
import { createDeviceCrashReporter } from '../infrastructure/device/crash-reporter';
import { crashlyticsReporter } from '../infrastructure/device/crashlytics-reporter';
import { setServices } from '../infrastructure/services';
import { ErrorBoundary } from './error-boundary';

const USER_TEXT = 'Ada Quill';

const mockNativeModule = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
  crashWithStackPromise: jest.fn(),
  deleteUnsentReports: jest.fn(),
  recordErrorPromise: jest.fn(),
  setAttribute: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
};
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useNavigation: () => ({ isFocused: () => true }),
}));
jest.mock('@react-native-firebase/app', () => ({}));
jest.mock('@react-native-firebase/app/dist/module/internal', () => {
  let instance;
  return {
    FirebaseModule: class {
      native = mockNativeModule;
    },
    getOrCreateModularInstance: (Module) => (instance ??= new Module()),
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let rejectionTracker;

beforeAll(() => {
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (rejectionTracker = options),
  };
  setServices({ crashReporter: crashlyticsReporter });
  crashlyticsReporter.startReporting();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

beforeEach(() => {
  onlineManager.setOnline(true);
  jest.clearAllMocks();
});

function createLibraryError() {
  return new SyntaxError(
    `Unexpected token in "${USER_TEXT}\n    at ${USER_TEXT} (notes.js:1:2)\n"`,
  );
}

function BrokenScreen() {
  throw createLibraryError();
}

async function waitForReport(nativeMethod = mockNativeModule.recordErrorPromise) {
  await waitFor(() => expect(nativeMethod).toHaveBeenCalled());
  return nativeMethod.mock.calls[0][0];
}

describe('a report holds no user content', () => {
  test.each([
    ['an action', () => runAction(() => Promise.reject(createLibraryError()))],
    [
      'a form',
      async () => {
        const saveValues = () => Promise.reject(createLibraryError());
        const { result } = await renderHook(() => useSubmit(useForm(), saveValues));
        await act(async () => result.current.submit());
      },
    ],
    ['rendering', () => render(<BrokenScreen />, { wrapper: ErrorBoundary })],
    ['an unhandled rejection', () => rejectionTracker.onUnhandled(1, createLibraryError())],
    ['the global handler', () => ErrorUtils.getGlobalHandler()(createLibraryError(), false)],
  ])('for a non-fatal error from %s', async (_source, raiseError) => {
    await raiseError();

    const report = await waitForReport();
    expect(report.message).toBe('SyntaxError');
    expect(JSON.stringify(report)).not.toContain(USER_TEXT);
  });

  test.each([
    ['a library error', createLibraryError()],
    ['a string', USER_TEXT],
    ['an object', { message: USER_TEXT }],
    [
      'an error with text in its fields',
      Object.assign(new Error(), { name: USER_TEXT, code: USER_TEXT, cause: USER_TEXT }),
    ],
  ])('for a crash that throws %s', async (_kind, thrown) => {
    ErrorUtils.getGlobalHandler()(thrown, true);

    const report = await waitForReport(mockNativeModule.crashWithStackPromise);
    expect(JSON.stringify(report)).not.toContain(USER_TEXT);
  });
});

test('a report keeps the stack frames', async () => {
  reportUnexpectedError(createLibraryError());

  expect((await waitForReport()).frames[0].fn).toBe('createLibraryError');
});

test('redaction keeps the error code of a native module', () => {
  const error = Object.assign(new Error(USER_TEXT), { code: 'ERR_FILE_NOT_FOUND' });

  expect(redactError(error).message).toBe('Error ERR_FILE_NOT_FOUND');
});

test('a failed request is not reported', async () => {
  reportUnexpectedError(createNetworkError());
  reportUnexpectedError(new RangeError());

  expect((await waitForReport()).message).toBe('RangeError');
});

test('an error that occurs offline is dropped', async () => {
  onlineManager.setOnline(false);
  reportUnexpectedError(new TypeError());
  onlineManager.setOnline(true);
  reportUnexpectedError(new RangeError());

  expect((await waitForReport()).message).toBe('RangeError');
});

test('the reports of a session that ended offline are deleted at the next launch', () => {
  onlineManager.setOnline(false);

  crashlyticsReporter.startReporting();

  expect(mockNativeModule.deleteUnsentReports).toHaveBeenCalled();
});

test('a build without Firebase files does not use Crashlytics', () => {
  createDeviceCrashReporter().startReporting();

  expect(mockNativeModule.setCrashlyticsCollectionEnabled).not.toHaveBeenCalled();
});

test('the error screen renders the app again on Retry', async () => {
  await render(<BrokenScreen />, { wrapper: ErrorBoundary });
  await screen.rerender(<Text>Home</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Home')).toBeVisible();
});
