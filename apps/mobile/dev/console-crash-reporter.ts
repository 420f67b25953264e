import type { CrashReporter } from '../src/infrastructure/services';

export const consoleCrashReporter: CrashReporter = {
  // The runtime already logs uncaught errors in development.
  startReporting: () => undefined,
  recordError: (error) => console.warn(`Crash report: ${error.stack}`),
};
