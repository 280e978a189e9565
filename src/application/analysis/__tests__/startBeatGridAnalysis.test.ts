import { createFakeAudioDecoder } from '@dev/fakeAudioDecoder';
import { createTestContext } from '@/application/__tests__/createTestContext';
import { startBeatGridAnalysis } from '@/application/analysis/startBeatGridAnalysis';
import { setTappedBpm } from '@/application/library/tempo';
import { deleteRecord, saveRecord, updateRecord } from '@/application/storage/saveRecords';
import { setTrackAvailability } from '@/application/storage/setTrackAvailability';
import { createEntry, createTrack } from '@/domain/__tests__/recordFactories';

const AUDIO = { bpm: 128, durationMs: 20_000, leadingSilenceMs: 500 };
const BLOCK_STARTS_MS = [expect.closeTo(500, -2), expect.closeTo(15_500, -2)];

function createPendingTrack(id, overrides = {}) {
  return createTrack({ id, beatGridStatus: 'pending', ...overrides });
}

/** The file of a track with the ID `broken` is undecodable. */
function createFixture(tracks, services = {}) {
  const audioDecoder = createFakeAudioDecoder((fileUri) =>
    fileUri.includes('broken') ? null : AUDIO,
  );
  const openDecoder = jest.spyOn(audioDecoder, 'openDecoder');
  const context = createTestContext({ tracks, services: { ...services, audioDecoder } });
  const getTrack = (id) => context.stores.records.getState().tracks.get(id);

  function waitForResult(id) {
    return new Promise((resolve) => {
      context.stores.records.subscribe(() => {
        if (getTrack(id).beatGridStatus !== 'pending') resolve(getTrack(id));
      });
    });
  }

  const getOpenedNames = () =>
    openDecoder.mock.calls.map(([fileUri]) => /(\w+)\.mp3$/.exec(fileUri)[1]);
  return { context, getTrack, waitForResult, getOpenedNames };
}

function startFixture(tracks, services = {}) {
  const fixture = createFixture(tracks, services);
  startBeatGridAnalysis(fixture.context);
  return fixture;
}

function failNextWrite({ services }) {
  jest.spyOn(services.keyValueStorage, 'setString').mockImplementationOnce(() => {
    throw new Error('The disk is full');
  });
}

describe('startBeatGridAnalysis', () => {
  it('stores the grid and the refined BPM of a new track', async () => {
    const { context, waitForResult } = startFixture([]);

    saveRecord(context, 'tracks', createPendingTrack('a', { originalBpm: 128.3 }));

    expect(await waitForResult('a')).toMatchObject({
      beatGridStatus: 'done',
      originalBpm: expect.closeTo(128, 1),
      beatGridOffsetMs: BLOCK_STARTS_MS[0],
      blockStartsMs: BLOCK_STARTS_MS,
    });
  });

  it('fits the grid to the audio and keeps the value of a tapped BPM', async () => {
    const { context, waitForResult } = startFixture([createTrack({ id: 'a' })]);

    setTappedBpm(context, 'a', 124);

    expect(await waitForResult('a')).toMatchObject({
      originalBpm: 124,
      blockStartsMs: BLOCK_STARTS_MS,
    });
  });

  it('resumes after the app was killed during an analysis', async () => {
    const { context } = startFixture([createPendingTrack('a')]);
    const { audioDecoder, keyValueStorage } = context.services;
    jest.spyOn(audioDecoder, 'readSamples').mockReturnValue(new Promise(() => {}));

    const { waitForResult } = startFixture([], { keyValueStorage });

    expect((await waitForResult('a')).blockStartsMs).toEqual(BLOCK_STARTS_MS);
  });

  it('gives a track with the fallback BPM no grid, without decoding it', async () => {
    const { waitForResult, getOpenedNames } = startFixture([
      createPendingTrack('a', { bpmSource: 'fallback' }),
    ]);

    expect(await waitForResult('a')).toMatchObject({
      beatGridStatus: 'failed',
      blockStartsMs: null,
    });
    expect(getOpenedNames()).toEqual([]);
  });

  it('analyses one track at a time', () => {
    const { context, getOpenedNames } = startFixture([createPendingTrack('broken')]);

    saveRecord(context, 'tracks', createPendingTrack('broken2'));

    expect(getOpenedNames()).toEqual(['broken']);
  });

  it('takes the current track first, then tapped tracks', async () => {
    const tracks = [
      createPendingTrack('a'),
      createPendingTrack('b', { bpmSource: 'tapped' }),
      createPendingTrack('c'),
    ];
    const { context, waitForResult, getOpenedNames } = createFixture(tracks);
    context.stores.playback.setState({ queue: [createEntry({ trackId: 'c' })] });

    startBeatGridAnalysis(context);
    await waitForResult('a');

    expect(getOpenedNames()).toEqual(['c', 'b', 'a']);
  });

  it('stops decoding a track that is deleted', async () => {
    const { context, waitForResult } = startFixture([
      createPendingTrack('a'),
      createPendingTrack('broken'),
    ]);
    const readSamples = jest.spyOn(context.services.audioDecoder, 'readSamples');

    deleteRecord(context, 'tracks', 'a');
    await waitForResult('broken');

    expect(readSamples).toHaveBeenCalledTimes(1);
    expect(context.services.audioDecoder.getOpenDecoderCount()).toBe(0);
  });

  it('starts again when the BPM changes during the analysis', async () => {
    const { context, waitForResult } = startFixture([createPendingTrack('a')]);

    setTappedBpm(context, 'a', 64);

    expect(await waitForResult('a')).toMatchObject({
      originalBpm: 64,
      blockStartsMs: [expect.any(Number)],
    });
  });

  it('starts again when the file changes during the analysis', async () => {
    const { context, waitForResult } = startFixture([createPendingTrack('broken')]);

    updateRecord(context, 'tracks', 'broken', () => ({ fileUri: 'audio/relinked.mp3' }));

    expect((await waitForResult('broken')).beatGridStatus).toBe('done');
  });

  it('keeps another edit that is made during the analysis, without starting again', async () => {
    const { context, waitForResult, getOpenedNames } = startFixture([createPendingTrack('a')]);

    updateRecord(context, 'tracks', 'a', () => ({ blockAnchorsMs: [2375] }));

    expect((await waitForResult('a')).blockAnchorsMs).toEqual([2375]);
    expect(getOpenedNames()).toEqual(['a']);
  });

  it('postpones an unavailable track until it is available', async () => {
    const { context, waitForResult, getOpenedNames } = createFixture([
      createPendingTrack('a'),
      createPendingTrack('b'),
    ]);
    setTrackAvailability(context, 'a', false);
    startBeatGridAnalysis(context);
    await waitForResult('b');
    await new Promise(setImmediate);

    setTrackAvailability(context, 'a', true);
    await waitForResult('a');

    expect(getOpenedNames()).toEqual(['b', 'a']);
  });

  it('marks an undecodable track as failed and continues', async () => {
    const { getTrack, waitForResult } = startFixture([
      createPendingTrack('broken'),
      createPendingTrack('b'),
    ]);

    await waitForResult('b');

    expect(getTrack('broken').beatGridStatus).toBe('failed');
  });

  it('tries again in the foreground after decoding failed in the background', async () => {
    const { context, waitForResult, getOpenedNames } = startFixture([
      createPendingTrack('a'),
      createPendingTrack('b'),
    ]);
    const { appLifecycle, audioDecoder } = context.services;
    jest.spyOn(audioDecoder, 'readSamples').mockRejectedValueOnce(new Error('interrupted'));
    appLifecycle.emit('background');
    await waitForResult('b');

    appLifecycle.emit('foreground');

    expect((await waitForResult('a')).beatGridStatus).toBe('done');
    expect(getOpenedNames()).toEqual(['a', 'b', 'a']);
  });

  it('does not repeat an analysis whose result could not be written', async () => {
    const { context, waitForResult, getOpenedNames } = startFixture([
      createPendingTrack('a'),
      createPendingTrack('b'),
    ]);
    failNextWrite(context);

    await waitForResult('b');
    await new Promise(setImmediate);
    updateRecord(context, 'tracks', 'a', () => ({ favourite: true }));

    expect(getOpenedNames()).toEqual(['a', 'b']);
  });

  it('analyses a track again that is tapped after a failed write', async () => {
    const { context, waitForResult } = startFixture([
      createPendingTrack('a'),
      createPendingTrack('b'),
    ]);
    failNextWrite(context);
    await waitForResult('b');

    setTappedBpm(context, 'a', 127);

    expect((await waitForResult('a')).beatGridStatus).toBe('done');
  });
});
