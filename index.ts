import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createApplication } from '@/application/createApplication';
import { addOnAdSlot } from '@/components/addOnAdSlot';
import { createDeviceBilling } from '@/services/billing/deviceBilling';
import { createDeviceServices } from '@/services/createDeviceServices';
import { makeUncaughtErrorsNonFatal } from '@/services/error-handler/makeUncaughtErrorsNonFatal';

const application = createApplication(createDeviceServices(createDeviceBilling()));
makeUncaughtErrorsNonFatal();

registerRootComponent(() => createElement(App, { application, adSlot: addOnAdSlot }));
