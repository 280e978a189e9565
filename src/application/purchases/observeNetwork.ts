import type { AppContext } from '@/application/AppContext';

/** Keeps `stores.network` current. */
export function observeNetwork({ services, stores }: AppContext): void {
  let eventCount = 0;

  async function readNetworkState(): Promise<void> {
    const initialEventCount = eventCount;
    const isOnline = await services.networkMonitor.isOnline();
    if (eventCount === initialEventCount) stores.network.setState({ isOnline });
  }

  services.networkMonitor.subscribe((isOnline) => {
    eventCount += 1;
    stores.network.setState({ isOnline });
  });
  // A suspended app receives no network events.
  services.appLifecycle.subscribe((event) => {
    if (event === 'foreground') void readNetworkState();
  });
  void readNetworkState();
}
