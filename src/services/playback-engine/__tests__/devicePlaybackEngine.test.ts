import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { requireGaplessPlayer } from '@modules/gapless-player';
import { systemClock } from '@/services/clock/systemClock';
import {
  createDevicePlaybackEngine,
  registerPlaybackService,
} from '@/services/playback-engine/devicePlaybackEngine';
import { advanceTime, createItem } from './engineTestHarness';

jest.mock('@modules/gapless-player', () => ({ requireGaplessPlayer: jest.fn() }));

const ITEM = { ...createItem('a', 1.06), artist: 'Artist', artworkUri: 'file:///artwork/a.jpg' };
const LOAD_OPTIONS = { positionMs: 2500, shouldPlay: false };

function createNativeMethods(...methodNames: string[]) {
  return Object.fromEntries(methodNames.map((name) => [name, jest.fn().mockResolvedValue(null)]));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('on iOS, where react-native-track-player is not linked', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('loads items into the gapless player', async () => {
    const nativeModule = createNativeMethods('addListener', 'loadItem', 'getStatus');
    (requireGaplessPlayer as jest.Mock).mockReturnValue(nativeModule);

    await createDevicePlaybackEngine(systemClock).loadItem(ITEM, LOAD_OPTIONS);

    expect(nativeModule.loadItem).toHaveBeenCalledWith(ITEM, 2500);
  });

  it('does not import the library to register its service', async () => {
    await expect(registerPlaybackService()).resolves.toBeUndefined();
  });
});

describe("on Android, through the library's own JS", () => {
  const nativeMethods = createNativeMethods(
    'setupPlayer',
    'updateOptions',
    'pause',
    'setQueue',
    'seekInTrack',
    'setTrackRate',
    'getStatus',
  );

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
    NativeModules.TrackPlayerModule = {
      ...nativeMethods,
      CAPABILITY_PLAY: 'play',
      CAPABILITY_PAUSE: 'pause',
      CAPABILITY_SKIP_TO_NEXT: 'next',
      CAPABILITY_SKIP_TO_PREVIOUS: 'previous',
      CAPABILITY_SEEK_TO: 'seek',
    };
  });

  async function loadItem() {
    const engine = createDevicePlaybackEngine(systemClock);
    await engine.loadItem(ITEM, LOAD_OPTIONS);
    return engine;
  }

  it('passes the rate and the lock-screen metadata with the track', async () => {
    await loadItem();

    expect(nativeMethods.setQueue).toHaveBeenCalledWith([
      {
        key: 'a',
        url: 'file:///audio/a.mp3',
        title: 'a',
        artist: 'Artist',
        artwork: 'file:///artwork/a.jpg',
        duration: 10,
        rate: 1.06,
      },
    ]);
  });

  it('passes the start position in seconds', async () => {
    await loadItem();

    expect(nativeMethods.seekInTrack).toHaveBeenCalledWith('a', 2.5);
  });

  it('passes a rate change with the item key', async () => {
    const engine = await loadItem();

    await engine.setPlaybackRate('a', 0.7);

    expect(nativeMethods.setTrackRate).toHaveBeenCalledWith('a', 0.7);
  });

  it('turns off the automatic resumption after a call', async () => {
    await loadItem();

    expect(nativeMethods.setupPlayer).toHaveBeenCalledWith({ autoHandleInterruptions: false });
  });

  it('repeats the set-up until the app is in the foreground', async () => {
    nativeMethods.setupPlayer!.mockRejectedValueOnce({
      code: 'android_cannot_setup_player_in_background',
    });

    await Promise.all([loadItem(), advanceTime(1000)]);

    expect(nativeMethods.setupPlayer).toHaveBeenCalledTimes(2);
  });

  it('rejects the load for any other set-up error', async () => {
    nativeMethods.setupPlayer!.mockRejectedValueOnce(new Error('Service did not start'));

    await expect(loadItem()).rejects.toThrow('Service did not start');
  });

  describe('acceptance check 8: lock-screen commands', () => {
    it('enables the lock-screen controls', async () => {
      await loadItem();

      expect(nativeMethods.updateOptions).toHaveBeenCalledWith(
        expect.objectContaining({ capabilities: ['play', 'pause', 'next', 'previous', 'seek'] }),
      );
    });

    it('reports a native remote event', async () => {
      const listener = jest.fn();
      (await loadItem()).subscribe(listener);

      DeviceEventEmitter.emit('remote-next');

      expect(listener).toHaveBeenCalledWith({ type: 'remoteCommand', command: { type: 'next' } });
    });

    it('keeps the headless task pending, so that JS timers run while locked', async () => {
      const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
      const onTaskFinish = jest.fn();
      await registerPlaybackService();
      const [taskKey, provideTask] = registerTask.mock.calls[0]!;

      void provideTask()({}).finally(onTaskFinish);
      await advanceTime(3_600_000);

      expect(taskKey).toBe('TrackPlayer');
      expect(onTaskFinish).not.toHaveBeenCalled();
    });
  });
});
