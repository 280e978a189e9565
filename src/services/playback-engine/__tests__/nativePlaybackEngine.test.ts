import { createGaplessPlayerSimulator } from '@dev/native-simulators/gaplessPlayerSimulator';
import { createTrackPlayerSimulator } from '@dev/native-simulators/trackPlayerSimulator';
import { extrapolatePositionMs } from '@/domain/playback/positionSnapshot';
import { systemClock } from '@/services/clock/systemClock';
import { createTrackPlayerEngine } from '@/services/playback-engine/trackPlayerEngine';
import {
  advanceTime,
  createEngineHarness,
  createItem,
  PHONE_SIMULATORS,
  runCommand,
} from './engineTestHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PHONE_SIMULATORS)('%s engine at a boundary', (_name, createSimulator) => {
  let harness: ReturnType<typeof createEngineHarness>;

  beforeEach(async () => {
    harness = createEngineHarness(createSimulator);
    await harness.playItems(createItem('a'), createItem('b', 1.2));
    await harness.advanceToBoundary(-200);
  });

  describe('acceptance check 9: gapless playback', () => {
    it('does not reload at the boundary', async () => {
      const { bufferingCount } = harness.getOutput();

      await advanceTime(1000);

      expect(harness.getOutput()).toMatchObject({ itemKey: 'b', bufferingCount });
    });

    it('does not reload for a queue edit', async () => {
      const { bufferingCount } = harness.getOutput();

      await runCommand(harness.engine.setNextItem('a', createItem('c')));

      expect(harness.getOutput()).toMatchObject({ nextItemKey: 'c', bufferingCount });
    });

    it('does not reload for play during playback', async () => {
      const { bufferingCount } = harness.getOutput();

      await runCommand(harness.engine.play());

      expect(harness.getOutput().bufferingCount).toBe(bufferingCount);
    });

    it('starts the next item at its own rate while JS is stalled', async () => {
      await harness.stallJs(500);

      expect(harness.getOutput()).toMatchObject({ itemKey: 'b', positionMs: 360 });
    });

    it('completes the replacement of the next item while JS is stalled', async () => {
      void harness.engine.setNextItem('a', createItem('c'));

      await harness.stallJs(500);

      expect(harness.getOutput()).toMatchObject({ itemKey: 'c', positionMs: 300 });
    });
  });

  describe('before JS learns that the item has finished', () => {
    beforeEach(() => harness.stallJs(500));

    it('ignores a seek in it', async () => {
      await runCommand(harness.engine.seekTo('a', 5000));

      expect(harness.getOutput()).toMatchObject({ itemKey: 'b', positionMs: 480 });
    });

    it('ignores its rate change', async () => {
      await runCommand(harness.engine.setPlaybackRate('a', 0.7));

      expect(harness.getOutput().playbackRate).toBe(1.2);
    });

    it('ignores its next item', async () => {
      await runCommand(harness.engine.setNextItem('a', createItem('c')));

      expect(harness.getOutput()).toMatchObject({ itemKey: 'b', nextItemKey: null });
    });
  });

  it('keeps the native timestamp of a status that arrives late', async () => {
    void harness.engine.setPlaybackRate('a', 0.7);
    await advanceTime(1);
    const statusIndex = harness.getStatuses().length;

    await harness.stallJs(150);
    await advanceTime(50);

    const { position } = harness.getStatuses()[statusIndex]!;
    expect(performance.now() - position.timestampMs).toBe(200);
    expect(extrapolatePositionMs(position, performance.now())).toBeCloseTo(
      harness.getOutput().positionMs,
    );
  });
});

describe.each(PHONE_SIMULATORS)('%s engine', (_name, createSimulator) => {
  it('stays playing after a failure, so that the caller plays the replacement', async () => {
    const harness = createEngineHarness(createSimulator);
    harness.markUnplayable(createItem('bad').fileUri);
    await harness.playItems(createItem('a'), createItem('bad'));

    await harness.advanceToBoundary(100);

    expect(harness.getStatus()).toMatchObject({ itemKey: 'bad', state: 'playing' });
  });

  it('does not load a failed item again when its next item is set', async () => {
    const harness = createEngineHarness(createSimulator);
    harness.markUnplayable(createItem('bad').fileUri);
    await harness.playItems(createItem('a'), createItem('bad'));
    await harness.advanceToBoundary(100);
    const { bufferingCount } = harness.getOutput();

    await runCommand(harness.engine.setNextItem('bad', createItem('c')));

    expect(harness.getOutput().bufferingCount).toBe(bufferingCount);
  });

  it('reports no position from before a seek that has been requested', async () => {
    const harness = createEngineHarness(createSimulator);
    await harness.playItems(createItem('a'));
    const statusIndex = harness.getStatuses().length;

    void harness.engine.setNextItem('a', createItem('b'));
    await runCommand(harness.engine.seekTo('a', 5000));

    expect(harness.getStatuses()[statusIndex]!.position.positionMs).toBe(5000);
  });

  it('applies consecutive rate changes without waiting for a reply', async () => {
    const harness = createEngineHarness(createSimulator);
    await harness.playItems(createItem('a'));

    void harness.engine.setPlaybackRate('a', 1.1);
    void harness.engine.setPlaybackRate('a', 1.2);
    await harness.stallJs(100);

    expect(harness.getOutput().playbackRate).toBe(1.2);
  });

  it('drops a status that was read before a rate change and arrives after it', async () => {
    const harness = createEngineHarness(createSimulator);
    await harness.playItems(createItem('a'));
    void harness.engine.setPlaybackRate('a', 1.1);
    await advanceTime(1);
    const statusIndex = harness.getStatuses().length;

    await runCommand(harness.engine.setPlaybackRate('a', 1.2));

    expect(harness.getStatuses()[statusIndex]!.position.playbackRate).toBe(1.2);
  });

  it('does not let a waiting rate change overwrite a later one', async () => {
    const harness = createEngineHarness(createSimulator);
    await harness.playItems(createItem('a'));

    void harness.engine.seekTo('a', 5000);
    void harness.engine.setPlaybackRate('a', 1.1);
    await advanceTime(1);
    await runCommand(harness.engine.setPlaybackRate('a', 1.2));

    expect(harness.getOutput().playbackRate).toBe(1.2);
  });
});

describe('Android engine', () => {
  async function startPlayback() {
    const harness = createEngineHarness(createTrackPlayerSimulator);
    await harness.playItems(createItem('a'));
    return harness;
  }

  it.each(['duck', 'gain'] as const)('keeps playing on the focus change %s', async (change) => {
    const harness = await startPlayback();

    harness.changeFocus(change);
    await advanceTime();

    expect(harness.getOutput().playbackRate).toBe(1);
  });

  it('restores the volume after a notification sound', async () => {
    const harness = await startPlayback();
    harness.changeFocus('duck');
    await advanceTime();

    harness.changeFocus('gain');
    await advanceTime();

    expect(harness.getVolume()).toBe(1);
  });

  it('pauses for a call after it resumed from a permanent focus loss', async () => {
    const harness = await startPlayback();
    harness.changeFocus('loss');
    await advanceTime();
    await runCommand(harness.engine.play());

    harness.beginCall();
    await advanceTime();

    expect(harness.getOutput().playbackRate).toBe(0);
  });

  it('reports no seek for a remote play after the end', async () => {
    const harness = await startPlayback();
    await harness.advanceToBoundary(100);

    harness.sendRemoteCommand({ type: 'play' });
    await advanceTime();

    expect(harness.getEvents('remoteCommand')).toMatchObject([{ command: { type: 'play' } }]);
  });

  it('does not set up the player before the first load', async () => {
    const setUpPlayer = jest.fn();
    const engine = createTrackPlayerEngine(setUpPlayer, systemClock);

    await engine.pause();
    await engine.stop();

    expect(setUpPlayer).not.toHaveBeenCalled();
  });

  it('repeats a failed set-up at the next load', async () => {
    const setUpPlayer = jest.fn().mockRejectedValue(new Error('Service did not start'));
    const engine = createTrackPlayerEngine(setUpPlayer, systemClock);
    const loadItem = () => engine.loadItem(createItem('a'), { positionMs: 0, shouldPlay: true });

    await expect(loadItem()).rejects.toThrow('Service did not start');
    await expect(loadItem()).rejects.toThrow('Service did not start');

    expect(setUpPlayer).toHaveBeenCalledTimes(2);
  });
});

describe('iOS engine', () => {
  it('reports play during a call as an interruption', async () => {
    const harness = createEngineHarness(createGaplessPlayerSimulator);
    harness.beginCall();
    await advanceTime();

    await harness.playItems(createItem('a'));

    expect(harness.getEvents('interruption')).toHaveLength(2);
    expect(harness.getStatus()).toMatchObject({ itemKey: 'a', state: 'paused' });
  });

  describe('after a media services reset', () => {
    async function resetDuringPlayback() {
      const harness = createEngineHarness(createGaplessPlayerSimulator);
      await harness.playItems(createItem('a'), createItem('b'));
      await runCommand(harness.engine.setPlaybackRate('a', 1.1));
      await advanceTime(3000);
      const { positionMs } = harness.getStatus().position;
      harness.resetMediaServices();
      await advanceTime();
      return { harness, positionMs };
    }

    it('reloads both items, paused at the last reported position', async () => {
      const { harness, positionMs } = await resetDuringPlayback();

      expect(harness.getOutput()).toMatchObject({ itemKey: 'a', nextItemKey: 'b', positionMs });
      expect(harness.getStatus().state).toBe('paused');
    });

    it('reports an interruption', async () => {
      const { harness } = await resetDuringPlayback();

      expect(harness.getEvents('interruption')).toHaveLength(1);
    });

    it('resumes at the changed rate', async () => {
      const { harness } = await resetDuringPlayback();

      await runCommand(harness.engine.play());

      expect(harness.getOutput().playbackRate).toBe(1.1);
    });
  });
});
