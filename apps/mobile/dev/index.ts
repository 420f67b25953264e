/* eslint-disable @typescript-eslint/no-require-imports -- device adapters throw on import in a browser */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '../src/application/register-app';
import type { Services } from '../src/infrastructure/services';
import { consoleCrashReporter } from './console-crash-reporter';
import { FakeBilling } from './fake-billing';

const hostServices: Omit<Services, 'billing' | 'crashReporter'> =
  Platform.OS === 'web'
    ? require('./browser/browser-services').createBrowserServices()
    : require('./phone-services').createPhoneServices();

const fakeBilling = new FakeBilling();
// For the JavaScript console and the end-to-end tests.
Object.assign(globalThis, { fakeBilling });
if (Platform.OS !== 'web') require('./dev-menu').addBillingMenuItems(fakeBilling);

registerApp({ ...hostServices, billing: fakeBilling, crashReporter: consoleCrashReporter });
