import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createDeviceAppLifecycle } from './app-lifecycle/deviceAppLifecycle';
import type { Services } from './Services';

type SystemServices = Pick<Services, 'appLifecycle' | 'createId' | 'getSystemLanguageTags'>;

/** The services that need no local native module. */
export function createSystemServices(): SystemServices {
  return {
    appLifecycle: createDeviceAppLifecycle(),
    createId: randomUUID,
    getSystemLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  };
}
