import { createGaplessPlayerSimulator } from '@dev/native-simulators/gaplessPlayerSimulator';
import type { PlayerSimulator, SimulatorRuntime } from '@dev/native-simulators/PlayerSimulator';
import { createTrackPlayerSimulator } from '@dev/native-simulators/trackPlayerSimulator';
import type { PlaybackEvent, PlaybackItem } from '@/services/playback-engine/PlaybackEngine';

/** Long enough for a command, its buffering and its events. */
const SETTLE_MS = 100;

export const PHONE_SIMULATORS: [string, (runtime: SimulatorRuntime) => PlayerSimulator][] = [
  ['Android', createTrackPlayerSimulator],
  ['iOS', createGaplessPlayerSimulator],
];

/** The item lasts 10 s. */
export function createItem(key: string, playbackRate = 1): PlaybackItem {
  return {
    key,
    fileUri: `file:///audio/${key}.mp3`,
    title: key,
    artist: null,
    artworkUri: null,
    durationMs: 10_000,
    playbackRate,
  };
}

export function advanceTime(durationMs = SETTLE_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function runCommand(command: Promise<void>) {
  await Promise.all([command, advanceTime()]);
}

/** Runs on Jest's fake timers. */
export function createTestRuntime() {
  const pendingCallbacks: (() => void)[] = [];
  let isStalled = false;

  function deliverPendingCallbacks() {
    if (!isStalled) pendingCallbacks.splice(0).forEach((callback) => callback());
  }

  const runtime: SimulatorRuntime = {
    clock: { getMonotonicMs: () => performance.now(), getEpochMs: () => Date.now() },
    scheduleNative: (callback, delayMs) => {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    deliverToJs: (callback) => {
      pendingCallbacks.push(callback);
      setTimeout(deliverPendingCallbacks, 1);
    },
    getJitterMs: () => 0,
  };

  /** Lets the native player run for `durationMs` while no event or reply reaches JS. */
  async function stallJs(durationMs: number) {
    isStalled = true;
    await advanceTime(durationMs);
    isStalled = false;
    setTimeout(deliverPendingCallbacks, 0);
  }

  return { runtime, stallJs };
}

export function createEngineHarness<Simulator extends PlayerSimulator>(
  createSimulator: (runtime: SimulatorRuntime) => Simulator,
) {
  const { runtime, stallJs } = createTestRuntime();
  const simulator = createSimulator(runtime);
  const { engine } = simulator;
  const events: PlaybackEvent[] = [];
  engine.subscribe((event) => events.push(event));

  const getStatuses = () =>
    events.flatMap((event) => (event.type === 'status' ? event.status : []));

  return {
    ...simulator,
    stallJs,
    getStatuses,
    getStatus: () => getStatuses().at(-1)!,
    getEvents: (type: PlaybackEvent['type']) => events.filter((event) => event.type === type),
    playItems: async (item: PlaybackItem, nextItem: PlaybackItem | null = null) => {
      void engine.loadItem(item, { positionMs: 0, shouldPlay: true });
      await runCommand(engine.setNextItem(item.key, nextItem));
    },
    /** Advances to `offsetMs` of wall-clock time after the end of the current item. */
    advanceToBoundary: (offsetMs: number) => {
      const { positionMs, playbackRate } = simulator.getOutput();
      return advanceTime((10_000 - positionMs) / playbackRate + offsetMs);
    },
  };
}
