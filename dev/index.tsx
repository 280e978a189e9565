import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { createApplication } from '@/application/createApplication';
import type { DevEnvironment } from './DevEnvironment';
import { DevShell } from './menu/DevShell';

// The imports are dynamic because the native packages cannot load in a browser.
async function createEnvironment(): Promise<DevEnvironment> {
  if (Platform.OS === 'web') {
    const { createBrowserEnvironment } = await import('./browser/createBrowserEnvironment');
    return createBrowserEnvironment();
  } else {
    const { createDeviceEnvironment } = await import('./createDeviceEnvironment');
    return createDeviceEnvironment();
  }
}

const startup = createEnvironment().then(({ services, fakes }) => {
  const application = createApplication(services);
  // The debugger console and the browser tests read the stores and the fakes through this global.
  Object.assign(globalThis, { fourcount: application });
  return { application, fakes };
});

function DevRoot(): ReactElement {
  return <DevShell {...use(startup)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
