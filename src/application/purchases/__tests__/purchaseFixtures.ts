import { createFakeBilling } from '@dev/fakeBilling';
import { createFakeKeyValueStorage } from '@dev/fakeKeyValueStorage';
import { createTestContext } from '@/application/__tests__/createTestContext';
import { createPurchaseController } from '@/application/purchases/createPurchaseController';
import { TABATA_TIMER_CONFIG } from '@/domain/timer/timerPreset';

export const TIMER_SESSION = { config: TABATA_TIMER_CONFIG };

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the purchase controller and waits for its first query. Requires Jest's fake timers. */
export async function launchApp({
  isOnline = true,
  mode = 'success',
  ownedProductIds = [],
  services = {},
  ...records
} = {}) {
  const billing = createFakeBilling(createFakeKeyValueStorage());
  await Promise.all(ownedProductIds.map(billing.purchase));
  billing.setMode(mode);
  const context = createTestContext({ services: { ...services, billing }, ...records });
  context.services.networkMonitor.setOnline(isOnline);
  const controller = createPurchaseController(context);
  await flushPromises();
  return { ...context, billing, controller };
}

/** Starts a second app on the storage and clock of `app`, with no network and no store. */
export function relaunchOffline(app) {
  const { keyValueStorage, clock } = app.services;
  return launchApp({ isOnline: false, mode: 'unreachable', services: { keyValueStorage, clock } });
}

export async function enterForeground(app) {
  app.services.appLifecycle.emit('foreground');
  await flushPromises();
}

export async function setOnline(app, isOnline) {
  app.services.networkMonitor.setOnline(isOnline);
  await flushPromises();
}

export function getActiveProductIds(app) {
  return [...app.stores.purchases.getState().activeProductIds];
}

/** Leaves the next call of `service[methodName]` unsettled. Returns a function that resolves it. */
export function deferResponse(service, methodName) {
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });
  jest.spyOn(service, methodName).mockReturnValueOnce(response);
  return async (value) => {
    resolveResponse(value);
    await flushPromises();
  };
}
