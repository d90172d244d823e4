import { createDeviceServices } from './src/device/createDeviceServices';
import { registerApp } from './src/registerApp';

registerApp(createDeviceServices());
