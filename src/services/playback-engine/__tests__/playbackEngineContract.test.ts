import { createFakePlaybackEngine } from '@dev/fakePlaybackEngine';
import type { PlayerSimulator, SimulatorRuntime } from '@dev/native-simulators/PlayerSimulator';
import { extrapolatePositionMs } from '@/domain/playback/positionSnapshot';
import type { RemoteCommand } from '@/services/playback-engine/PlaybackEngine';
import {
  advanceTime,
  createEngineHarness,
  createItem,
  PHONE_SIMULATORS,
  runCommand,
} from './engineTestHarness';

function createFakeSimulator({ clock }: SimulatorRuntime): PlayerSimulator {
  const engine = createFakePlaybackEngine(clock);
  return {
    engine,
    getOutput: () => ({
      itemKey: engine.getCurrentItem()?.key ?? null,
      nextItemKey: engine.getNextItem()?.key ?? null,
      positionMs: engine.getPositionMs(),
      playbackRate: engine.getState() === 'playing' ? engine.getCurrentItem()!.playbackRate : 0,
      bufferingCount: 0,
    }),
    markUnplayable: (fileUri) => engine.unplayableUris.add(fileUri),
    sendRemoteCommand: engine.sendRemoteCommand,
    beginCall: engine.interruptPlayback,
    endCall: () => undefined,
    disconnectOutput: engine.interruptPlayback,
  };
}

const SIMULATORS: typeof PHONE_SIMULATORS = [...PHONE_SIMULATORS, ['fake', createFakeSimulator]];

describe.each(SIMULATORS)('PlaybackEngine contract: %s', (_name, createSimulator) => {
  let harness: ReturnType<typeof createEngineHarness>;

  beforeEach(() => {
    jest.useFakeTimers();
    harness = createEngineHarness(createSimulator);
  });

  afterEach(() => jest.useRealTimers());

  describe('loadItem', () => {
    it('plays the item at its rate', async () => {
      await harness.playItems(createItem('a', 1.06));

      expect(harness.getOutput()).toMatchObject({ itemKey: 'a', playbackRate: 1.06 });
      expect(harness.getStatus()).toMatchObject({
        itemKey: 'a',
        state: 'playing',
        position: { playbackRate: 1.06 },
      });
    });

    it('loads paused at positionMs, also during playback', async () => {
      await harness.playItems(createItem('a'));

      await runCommand(
        harness.engine.loadItem(createItem('b'), { positionMs: 4000, shouldPlay: false }),
      );

      expect(harness.getStatus()).toMatchObject({
        itemKey: 'b',
        state: 'paused',
        position: { positionMs: 4000, playbackRate: 0 },
      });
    });

    it('removes the next item', async () => {
      await harness.playItems(createItem('a'), createItem('b'));

      await runCommand(
        harness.engine.loadItem(createItem('c'), { positionMs: 0, shouldPlay: true }),
      );

      expect(harness.getOutput()).toMatchObject({ itemKey: 'c', nextItemKey: null });
    });

    it('reports no pause while it replaces a playing item', async () => {
      await harness.playItems(createItem('a'));

      await harness.playItems(createItem('b'));

      expect(new Set(harness.getStatuses().map(({ state }) => state))).toEqual(
        new Set(['playing']),
      );
    });
  });

  describe('transport', () => {
    it('runs commands in call order without an await between them', async () => {
      void harness.engine.loadItem(createItem('a'), { positionMs: 0, shouldPlay: true });
      void harness.engine.stop();
      void harness.engine.loadItem(createItem('b'), { positionMs: 0, shouldPlay: true });
      void harness.engine.pause();
      await runCommand(harness.engine.seekTo('b', 3000));

      expect(harness.getOutput()).toMatchObject({
        itemKey: 'b',
        positionMs: 3000,
        playbackRate: 0,
      });
    });

    it('stays playing during a seek', async () => {
      await harness.playItems(createItem('a'));

      await runCommand(harness.engine.seekTo('a', 5000));

      expect(new Set(harness.getStatuses().map(({ state }) => state))).toEqual(
        new Set(['playing']),
      );
      expect(harness.getStatus().position.positionMs).toBeGreaterThanOrEqual(5000);
    });

    it('ignores play while idle', async () => {
      await runCommand(harness.engine.play());

      expect(harness.getStatuses()).toEqual([]);
    });

    it('becomes idle on stop', async () => {
      await harness.playItems(createItem('a'), createItem('b'));

      await runCommand(harness.engine.stop());

      expect(harness.getStatus()).toMatchObject({ itemKey: null, state: 'idle' });
      expect(harness.getOutput()).toMatchObject({ itemKey: null, nextItemKey: null });
    });

    it('ends after the last item', async () => {
      await harness.playItems(createItem('a'));

      await harness.advanceToBoundary(100);

      expect(harness.getStatus()).toMatchObject({
        itemKey: 'a',
        state: 'ended',
        position: { positionMs: 10_000, playbackRate: 0 },
      });
    });

    it('does not replay the last item after the end', async () => {
      await harness.playItems(createItem('a'));
      await harness.advanceToBoundary(100);

      await runCommand(harness.engine.seekTo('a', 0));
      await runCommand(harness.engine.play());

      expect(harness.getStatus().state).toBe('ended');
      expect(harness.getOutput().playbackRate).toBe(0);
    });
  });

  describe('playback rate', () => {
    it('survives a pause', async () => {
      await harness.playItems(createItem('a'));
      await runCommand(harness.engine.setPlaybackRate('a', 1.06));

      await runCommand(harness.engine.pause());
      await runCommand(harness.engine.play());

      expect(harness.getOutput().playbackRate).toBe(1.06);
    });

    it('survives a seek', async () => {
      await harness.playItems(createItem('a', 0.7));

      await runCommand(harness.engine.seekTo('a', 5000));

      expect(harness.getOutput().playbackRate).toBe(0.7);
    });

    it('does not start playback', async () => {
      await harness.playItems(createItem('a'));
      await runCommand(harness.engine.pause());

      await runCommand(harness.engine.setPlaybackRate('a', 1.2));

      expect(harness.getOutput().playbackRate).toBe(0);
    });

    it('is reported before the next periodic status', async () => {
      await harness.playItems(createItem('a'));

      await runCommand(harness.engine.setPlaybackRate('a', 1.2));

      expect(harness.getStatus().position.playbackRate).toBe(1.2);
    });

    it('of the next item takes effect only at the boundary', async () => {
      await harness.playItems(createItem('a'), createItem('b'));

      await runCommand(harness.engine.setPlaybackRate('b', 1.3));

      expect(harness.getOutput().playbackRate).toBe(1);
      await harness.advanceToBoundary(1);
      expect(harness.getOutput().playbackRate).toBe(1.3);
    });
  });

  describe('status', () => {
    it('repeats every second in playback', async () => {
      await harness.playItems(createItem('a'));
      const initialCount = harness.getStatuses().length;

      await advanceTime(5000);

      expect(harness.getStatuses()).toHaveLength(initialCount + 5);
    });

    it('extrapolates to the true position', async () => {
      await harness.playItems(createItem('a', 1.3));

      await advanceTime(2500);

      expect(extrapolatePositionMs(harness.getStatus().position, performance.now())).toBeCloseTo(
        harness.getOutput().positionMs,
      );
    });
  });

  describe('acceptance check 8: lock-screen commands', () => {
    it.each<RemoteCommand>([
      { type: 'play' },
      { type: 'pause' },
      { type: 'next' },
      { type: 'previous' },
      { type: 'seek', positionMs: 4500 },
    ])('reports $type without executing it', async (command) => {
      await harness.playItems(createItem('a', 1.3), createItem('b'));

      harness.sendRemoteCommand(command);
      await advanceTime();

      expect(harness.getEvents('remoteCommand')).toEqual([{ type: 'remoteCommand', command }]);
      expect(harness.getOutput()).toMatchObject({ itemKey: 'a', playbackRate: 1.3 });
    });
  });

  describe('acceptance check 9: gapless playback', () => {
    it('enqueues the next item while the current one plays', async () => {
      await harness.playItems(createItem('a'), createItem('b'));

      expect(harness.getOutput()).toMatchObject({ itemKey: 'a', nextItemKey: 'b' });
    });

    it('starts the next item at the boundary, at its own rate', async () => {
      await harness.playItems(createItem('a'), createItem('b', 1.2));

      await harness.advanceToBoundary(1000);

      expect(harness.getOutput()).toMatchObject({ itemKey: 'b', positionMs: 1200 });
      expect(harness.getStatus()).toMatchObject({ itemKey: 'b', state: 'playing' });
    });

    it('plays the replacement of a next item', async () => {
      await harness.playItems(createItem('a'), createItem('b'));

      await runCommand(harness.engine.setNextItem('a', createItem('c')));
      await harness.advanceToBoundary(100);

      expect(harness.getStatus().itemKey).toBe('c');
    });

    it('ends if the next item was removed', async () => {
      await harness.playItems(createItem('a'), createItem('b'));

      await runCommand(harness.engine.setNextItem('a', null));
      await harness.advanceToBoundary(100);

      expect(harness.getStatus()).toMatchObject({ itemKey: 'a', state: 'ended' });
    });
  });

  describe('a command for a finished item', () => {
    beforeEach(async () => {
      await harness.playItems(createItem('a'), createItem('b'));
      await harness.advanceToBoundary(100);
    });

    it('does not seek', async () => {
      await runCommand(harness.engine.seekTo('a', 5000));

      expect(harness.getOutput()).toMatchObject({ itemKey: 'b', positionMs: 200 });
    });

    it('does not change the rate', async () => {
      await runCommand(harness.engine.setPlaybackRate('a', 1.3));

      expect(harness.getOutput().playbackRate).toBe(1);
    });

    it('does not replace the next item', async () => {
      await runCommand(harness.engine.setNextItem('b', createItem('c')));

      await runCommand(harness.engine.setNextItem('a', createItem('d')));

      expect(harness.getOutput().nextItemKey).toBe('c');
    });
  });

  describe('an unplayable file', () => {
    beforeEach(() => {
      harness.markUnplayable(createItem('bad').fileUri);
    });

    it('is reported once as the current item', async () => {
      await harness.playItems(createItem('bad'));

      expect(harness.getEvents('itemFailed')).toMatchObject([{ itemKey: 'bad' }]);
    });

    it('is reported once as the next item', async () => {
      await harness.playItems(createItem('a'), createItem('bad'));

      await harness.advanceToBoundary(100);

      expect(harness.getEvents('itemFailed')).toMatchObject([{ itemKey: 'bad' }]);
    });

    it('does not interrupt the item before it', async () => {
      await harness.playItems(createItem('a'), createItem('bad'));

      await harness.advanceToBoundary(-1);

      expect(harness.getOutput()).toMatchObject({ itemKey: 'a', playbackRate: 1 });
    });

    it('does not prevent a later load', async () => {
      await harness.playItems(createItem('bad'));

      await harness.playItems(createItem('a'));

      expect(harness.getOutput()).toMatchObject({ itemKey: 'a', playbackRate: 1 });
    });
  });

  describe('interruptions', () => {
    it.each(['beginCall', 'disconnectOutput'] as const)('pauses on %s', async (action) => {
      await harness.playItems(createItem('a'));

      harness[action]();
      await advanceTime();

      expect(harness.getEvents('interruption')).toHaveLength(1);
      expect(harness.getStatus().state).toBe('paused');
    });

    it.each(['beginCall', 'disconnectOutput'] as const)(
      'reports %s while paused',
      async (action) => {
        await harness.playItems(createItem('a'));
        await runCommand(harness.engine.pause());

        harness[action]();
        await advanceTime();

        expect(harness.getEvents('interruption')).toHaveLength(1);
      },
    );

    it('stays paused after a call', async () => {
      await harness.playItems(createItem('a'));
      harness.beginCall();
      await advanceTime();

      harness.endCall();
      await advanceTime();

      expect(harness.getOutput().playbackRate).toBe(0);
    });
  });
});
