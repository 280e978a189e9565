import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createEmitter } from '@/services/emitter';
import { createDeviceNetworkMonitor } from '@/services/network-monitor/deviceNetworkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE_STATE = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CAPTIVE_PORTAL_STATE = { type: 'WIFI', isConnected: true, isInternetReachable: false };
const OFFLINE_STATE = { type: 'NONE', isConnected: false, isInternetReachable: false };

function subscribeToMonitor() {
  const nativeEmitter = createEmitter();
  addNetworkStateListener.mockImplementation((nativeListener) => ({
    remove: nativeEmitter.subscribe(nativeListener),
  }));
  const listener = jest.fn();
  return { nativeEmitter, listener, unsubscribe: createDeviceNetworkMonitor().subscribe(listener) };
}

describe('createDeviceNetworkMonitor', () => {
  it.each([
    ['a validated connection', ONLINE_STATE, true],
    ['a connection without internet access', CAPTIVE_PORTAL_STATE, false],
    ['no connection', OFFLINE_STATE, false],
  ])('reads the state of %s', async (_description, state, expected) => {
    getNetworkStateAsync.mockResolvedValue(state);

    expect(await createDeviceNetworkMonitor().isOnline()).toBe(expected);
  });

  it('emits each change', () => {
    const { nativeEmitter, listener } = subscribeToMonitor();

    nativeEmitter.emit(OFFLINE_STATE);
    nativeEmitter.emit(ONLINE_STATE);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('emits nothing after unsubscribe', () => {
    const { nativeEmitter, listener, unsubscribe } = subscribeToMonitor();

    unsubscribe();
    nativeEmitter.emit(OFFLINE_STATE);

    expect(listener).not.toHaveBeenCalled();
  });
});
