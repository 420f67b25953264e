import Constants from 'expo-constants';

import { createDeviceServices } from '../src/infrastructure/device/device-services';
import type { Services } from '../src/infrastructure/services';
import { getApiOrigin } from './ports';

export function createPhoneServices(): Services {
  return {
    ...createDeviceServices(),
    appOrigin: getApiOrigin(String(Constants.expoConfig?.hostUri)),
  };
}
