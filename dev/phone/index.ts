import { createDeviceServices } from '../../src/device/createDeviceServices';
import { registerApp } from '../../src/registerApp';
import { createFakeBilling } from '../fakes/createFakeBilling';

const services = createDeviceServices();

registerApp({ ...services, billing: createFakeBilling(services.clock) });
