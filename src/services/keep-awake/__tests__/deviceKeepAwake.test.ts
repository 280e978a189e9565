import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createDeviceKeepAwake } from '@/services/keep-awake/deviceKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.useFakeTimers();

/** Behaves as expo-keep-awake does on Android. */
function mockAndroidDevice() {
  const device = { activity: { isScreenKeptOn: false } };
  const tags = new Set();

  function getActivity() {
    if (device.activity === null) throw new Error('The current activity is no longer available');
    return device.activity;
  }

  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    const activity = getActivity();
    if (tags.size === 0) activity.isScreenKeptOn = true;
    tags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => {
    const activity = getActivity();
    if (tags.delete(tag) && tags.size === 0) activity.isScreenKeptOn = false;
  });
  return device;
}

describe('createDeviceKeepAwake', () => {
  const keepAwake = createDeviceKeepAwake();
  let device;

  beforeEach(() => {
    device = mockAndroidDevice();
    jest.spyOn(console, 'warn').mockReset().mockImplementation();
  });

  it('keeps the screen on when enabled', () => {
    keepAwake.setEnabled(true);

    expect(device.activity.isScreenKeptOn).toBe(true);
  });

  it('needs one call to disable after two calls to enable', async () => {
    keepAwake.setEnabled(true);
    keepAwake.setEnabled(true);

    keepAwake.setEnabled(false);
    await jest.runAllTimersAsync();

    expect(device.activity.isScreenKeptOn).toBe(false);
  });

  it('logs a warning when there is no Activity', async () => {
    device.activity = null;

    keepAwake.setEnabled(true);
    await jest.runAllTimersAsync();

    expect(console.warn).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen on in a new Activity after a rejected deactivation', async () => {
    keepAwake.setEnabled(true);
    device.activity = null;
    keepAwake.setEnabled(false);
    device.activity = { isScreenKeptOn: false };

    keepAwake.setEnabled(true);
    await jest.runAllTimersAsync();

    expect(device.activity.isScreenKeptOn).toBe(true);
  });
});
