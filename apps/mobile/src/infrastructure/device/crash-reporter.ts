import Constants from 'expo-constants';

import type { CrashReporter } from '../services';

/** Returns Crashlytics, or a reporter that drops everything in a build without Firebase files. */
export function createDeviceCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) {
    return { startReporting: () => undefined, recordError: () => undefined };
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Firebase throws on import when it is not linked
  return require('./crashlytics-reporter').crashlyticsReporter;
}
