import { createDeviceServices } from '@/services/createDeviceServices';
import { createDeviceKeyValueStorage } from '@/services/key-value-storage/deviceKeyValueStorage';
import type { DevEnvironment } from './DevEnvironment';
import { createFakeBilling } from './fakeBilling';

export function createDeviceEnvironment(): DevEnvironment {
  const billing = createFakeBilling(createDeviceKeyValueStorage());
  return { services: createDeviceServices(billing), fakes: { billing } };
}
