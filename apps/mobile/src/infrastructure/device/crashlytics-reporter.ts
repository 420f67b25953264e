import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
  type Crashlytics,
} from '@react-native-firebase/crashlytics';
import { onlineManager } from '@tanstack/react-query';

import { redactError, reportUnexpectedError } from '../crash-reports';
import type { CrashReporter } from '../services';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

/** Wraps Firebase's global handler, which uploads the message of the error that it receives. */
function redactUncaughtErrors(): void {
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) reportCrash(redactError(error), isFatal);
    else reportUnexpectedError(error);
  });
}

/** Collection is off while offline, because `deleteUnsentReports` has no effect while it is on. */
async function dropOfflineReports(crashlytics: Crashlytics): Promise<void> {
  if (!crashlytics.isCrashlyticsCollectionEnabled) await deleteUnsentReports(crashlytics);
  onlineManager.subscribe(
    (isOnline) => void setCrashlyticsCollectionEnabled(crashlytics, isOnline),
  );
  await setCrashlyticsCollectionEnabled(crashlytics, onlineManager.isOnline());
}

export const crashlyticsReporter: CrashReporter = {
  startReporting() {
    // The first call installs Firebase's global handler.
    const crashlytics = getCrashlytics();
    redactUncaughtErrors();
    // Firebase tracks only the rejections of the `promise` polyfill, which Hermes does not use.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, reason) => reportUnexpectedError(reason),
    });
    void dropOfflineReports(crashlytics);
  },
  recordError(error) {
    if (onlineManager.isOnline()) recordError(getCrashlytics(), error);
  },
};
