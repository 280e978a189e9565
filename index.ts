import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createApplication } from '@/application/createApplication';
import { addOnAdSlot } from '@/components/addOnAdSlot';
import { createDeviceBilling } from '@/services/billing/deviceBilling';
import { createDeviceServices } from '@/services/createDeviceServices';

const application = createApplication(createDeviceServices(createDeviceBilling()));

registerRootComponent(() => createElement(App, { application, adSlot: addOnAdSlot }));
