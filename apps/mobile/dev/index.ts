/* eslint-disable @typescript-eslint/no-require-imports -- device adapters throw on import in a browser */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '../src/application/register-app';
import type { Services } from '../src/infrastructure/services';

const services: Services =
  Platform.OS === 'web'
    ? require('./browser/browser-services').createBrowserServices()
    : require('./phone-services').createPhoneServices();

registerApp(services);
