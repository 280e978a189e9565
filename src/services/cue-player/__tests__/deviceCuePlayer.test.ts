import { createCueAudioSimulator } from '@dev/native-simulators/cueAudioSimulator';
import { requireCueAudioModule } from '@modules/cue-audio';
import { createDeviceCuePlayer } from '@/services/cue-player/deviceCuePlayer';

jest.mock('@modules/cue-audio', () => ({ requireCueAudioModule: jest.fn() }));

const SOUND = { phrase: 'go', variant: 'normal' };
const SESSION = { durationMs: 60_000, notificationTitle: 'Title', notificationText: 'Text' };

function createPlayer(moduleOverrides = {}) {
  const clock = { nowMs: 0 };
  const simulator = createCueAudioSimulator(() => clock.nowMs);
  requireCueAudioModule.mockReturnValue({ ...simulator.nativeModule, ...moduleOverrides });
  const player = createDeviceCuePlayer();
  player.loadClip(SOUND, Float32Array.of(0, 1).subarray(1));
  player.setSchedule([{ ...SOUND, id: 'cue', startTimeMs: 1000 }], 0.8);
  return { clock, simulator, player };
}

describe('createDeviceCuePlayer', () => {
  it('passes the samples of a view as little-endian floats', () => {
    const { simulator } = createPlayer();

    expect([...simulator.clips.get('go-normal')]).toEqual([0, 0, 0x80, 0x3f]);
  });

  it('plays the clip of a cue at its monotonic time and volume', () => {
    const { clock, simulator } = createPlayer();

    clock.nowMs = 1000;

    expect(simulator.getPlayedCues()).toEqual([
      { id: 'cue', clipId: 'go-normal', startTimeMs: 1000, volume: 0.8 },
    ]);
  });

  it('reports an interruption with its native timestamp', () => {
    const { clock, simulator, player } = createPlayer();
    const listener = jest.fn();
    player.subscribeToInterruptions(listener);

    clock.nowMs = 300;
    simulator.interruptOutput();

    expect(listener.mock.calls).toEqual([[{ timestampMs: 300 }]]);
  });

  it('runs the foreground service for the length of a background session on Android', () => {
    const { simulator, player } = createPlayer();

    player.setBackgroundSession(SESSION);

    expect(simulator.getTimerService()).toEqual({
      title: 'Title',
      text: 'Text',
      stopTimeMs: 60_000,
    });
  });

  it.each([SESSION, null])(
    'accepts the background session %j on iOS, which has no service',
    (session) => {
      const { player } = createPlayer({
        startTimerService: undefined,
        stopTimerService: undefined,
      });

      expect(() => player.setBackgroundSession(session)).not.toThrow();
    },
  );
});
