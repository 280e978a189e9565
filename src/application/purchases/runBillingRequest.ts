import type { AppContext } from '@/application/AppContext';
import type { BillingRequest } from '@/stores/purchaseState';
import { awaitBillingRequest } from './billingTimeout';

/**
 * Publishes `billingRequest` while `sendRequest` runs. Sends nothing and returns `busy` while
 * another request is within its timeout, or `unavailable` while the device is offline.
 */
export async function runBillingRequest<Outcome>(
  { stores }: AppContext,
  target: BillingRequest['target'],
  sendRequest: () => Promise<Outcome>,
): Promise<Outcome | 'busy' | 'unavailable'> {
  const previousRequest = stores.purchases.getState().billingRequest;
  if (previousRequest !== null && !previousRequest.hasTimedOut) return 'busy';
  if (!stores.network.getState().isOnline) return 'unavailable';

  const runningRequest = { target, hasTimedOut: false };
  const timedOutRequest = { target, hasTimedOut: true };
  stores.purchases.setState({ billingRequest: runningRequest });
  const outcome = await awaitBillingRequest(sendRequest(), () =>
    stores.purchases.setState({ billingRequest: timedOutRequest }),
  );

  const { billingRequest } = stores.purchases.getState();
  const isLatestRequest = billingRequest === runningRequest || billingRequest === timedOutRequest;
  if (isLatestRequest) stores.purchases.setState({ billingRequest: null });
  return outcome;
}
