import { deferResponse, enterForeground, launchApp, setOnline } from './purchaseFixtures';

jest.useFakeTimers();

describe('observeNetwork', () => {
  it('reads the state at start', async () => {
    const app = await launchApp({ isOnline: false });

    expect(app.stores.network.getState().isOnline).toBe(false);
  });

  it('reads a change that occurred while the app was suspended', async () => {
    const app = await launchApp({ isOnline: false });
    jest.spyOn(app.services.networkMonitor, 'isOnline').mockResolvedValue(true);

    await enterForeground(app);

    expect(app.stores.network.getState().isOnline).toBe(true);
  });

  it('prefers an event to a read that started before it', async () => {
    const app = await launchApp();
    const resolveRead = deferResponse(app.services.networkMonitor, 'isOnline');
    await enterForeground(app);
    await setOnline(app, false);

    await resolveRead(true);

    expect(app.stores.network.getState().isOnline).toBe(false);
  });
});
