import { registerApp } from './src/application/register-app';
import { createDeviceServices } from './src/infrastructure/device/device-services';

registerApp(createDeviceServices());
