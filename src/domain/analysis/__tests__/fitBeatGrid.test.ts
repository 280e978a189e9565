import fc from 'fast-check';
import { calculateBeatTimeMs } from '@dev/audio/synthesizeTrack';
import { renderClap, renderHat, renderKick } from '@dev/audio/voices';
import { createFilterBank } from '@/domain/analysis/bandLevels';
import { fitBeatGrid } from '@/domain/analysis/fitBeatGrid';
import {
  concatenateSignals,
  renderLoop,
  renderNoise,
  renderSignal,
  renderTrack,
  runTask,
} from './testSignals';

async function fitSamples(samples, bpm) {
  const filterBank = createFilterBank(samples.length);
  await runTask(filterBank.appendSamples(samples));
  return runTask(fitBeatGrid(filterBank.getBandLevels(), bpm));
}

function renderCrash() {
  return renderNoise(1.25).map((sample, index) => 0.25 * sample * Math.exp(-index / 6000));
}

function listBlockStartsMs(audio) {
  const startsMs = [];
  for (let beat = audio.pickupBeatCount ?? 0; ; beat += 32) {
    const startMs = calculateBeatTimeMs(audio, beat);
    if (startMs >= audio.durationMs) return startsMs;
    startsMs.push(startMs);
  }
}

function expectBlockStarts({ blockStartsMs }, expectedStartsMs, toleranceMs = 10) {
  const snappedStartsMs = blockStartsMs.map(
    (startMs) =>
      expectedStartsMs.find((expectedMs) => Math.abs(expectedMs - startMs) <= toleranceMs) ??
      startMs,
  );
  expect(snappedStartsMs).toEqual(expectedStartsMs);
}

describe('fitBeatGrid', () => {
  it.each([
    ['a track that starts with a block', {}],
    ['a track with leading silence', { leadingSilenceMs: 2345 }],
    ['a track with a pickup bar', { pickupBeatCount: 4 }],
    ['a track with a pickup of one beat', { pickupBeatCount: 1 }],
    ['a track with a pickup of an eighth note', { pickupBeatCount: 0.5, leadingSilenceMs: 500 }],
    ['a track with an intro of four bars', { pickupBeatCount: 16 }],
    ['a syncopated track', { bpm: 126, isSyncopated: true }],
    ['a 5 s clip', { durationMs: 5000, leadingSilenceMs: 300 }],
  ])('finds the blocks of %s', async (_, overrides) => {
    const audio = { bpm: 128.3, durationMs: 70_000, ...overrides };

    expectBlockStarts(await fitSamples(renderTrack(audio), audio.bpm), listBlockStartsMs(audio));
  });

  it('starts the grid at the first block', async () => {
    const samples = renderTrack({ bpm: 120, durationMs: 60_000, pickupBeatCount: 4 });

    const { beatGridOffsetMs } = await fitSamples(samples, 120);

    expect(Math.abs(beatGridOffsetMs - 2000)).toBeLessThan(10);
  });

  it('refines the tempo over the whole track to 0.005 BPM', async () => {
    const samples = renderTrack({ bpm: 127.654, durationMs: 180_000 });

    expect((await fitSamples(samples, 127.7)).bpm).toBeCloseTo(127.654, 2);
  });

  it('starts a block where the drums enter after a 54 s ambient intro', async () => {
    const samples = renderTrack({ bpm: 140, durationMs: 120_000, ambientIntroMs: 54_000 });

    const beatGrid = await fitSamples(samples, 140);

    expectBlockStarts(beatGrid, [12_857, 26_571, 40_286, 54_000, 67_714, 81_429, 95_143, 108_857]);
  });

  it('starts the blocks at the first beat if the energy never changes', async () => {
    const loop = renderLoop(128, 85, [renderKick, 'x...'], [renderClap, '....x...']);

    const beatGrid = await fitSamples(
      concatenateSignals(
        renderSignal(1, () => 0),
        loop,
      ),
      128,
    );

    expectBlockStarts(beatGrid, [1000, 16_000, 31_000, 46_000, 61_000, 76_000]);
  });

  it.each([
    ['a drum fill ends', [renderClap, 'x'.repeat(16) + '.'.repeat(112)]],
    ['a break ends', [renderClap, '.'.repeat(16) + 'x.'.repeat(56)]],
    ['a crash cymbal sounds', [renderCrash, '.'.repeat(16) + 'x' + '.'.repeat(111)]],
  ])('starts a block where %s', async (_, part) => {
    const samples = renderLoop(120, 75, [renderKick, 'x...'], [renderHat, '..x.'], part);

    expectBlockStarts(await fitSamples(samples, 120), [2000, 18_000, 34_000, 50_000, 66_000]);
  });

  it('starts no block in trailing silence', async () => {
    const track = renderTrack({ bpm: 128, durationMs: 40_000 });

    const beatGrid = await fitSamples(
      concatenateSignals(
        track,
        renderSignal(30, () => 0),
      ),
      128,
    );

    expectBlockStarts(beatGrid, [0, 15_000, 30_000]);
  });

  it('stays on the beat through a passage that plays only offbeats', async () => {
    const kickPattern = 'x...'.repeat(64) + '....'.repeat(64);
    const samples = renderLoop(128, 88, [renderKick, kickPattern], [renderClap, '..x.']);

    expectBlockStarts(await fitSamples(samples, 128), [0, 15_000, 30_000, 45_000, 60_000, 75_000]);
  });

  it('prefers accented beats to offbeats that have the stronger onsets', async () => {
    const samples = renderLoop(
      120,
      40,
      [renderKick, '....x...........'],
      [renderClap, '..x.'],
      [renderHat, 'x...'],
    );

    expectBlockStarts(await fitSamples(samples, 120), [0, 16_000, 32_000]);
  });

  it.each([
    ['slowly', { bpm: 126, endBpm: 130, durationMs: 595_000 }],
    ['by 3 BPM a minute', { bpm: 124, endBpm: 136, durationMs: 240_000 }],
  ])('follows a mix whose tempo rises %s', async (_, audio) => {
    const beatGrid = await fitSamples(renderTrack(audio), (audio.bpm + audio.endBpm) / 2);

    expectBlockStarts(beatGrid, listBlockStartsMs(audio), 25);
  });

  it.each([
    ['shifts the phrase by two bars', { bpm: 128, pickupBeatCount: 8 }],
    ['starts after a gap', { bpm: 128, leadingSilenceMs: 2050 }],
    ['has another tempo', { bpm: 138 }],
  ])('follows a mix whose second song %s', async (_, overrides) => {
    const firstSong = { bpm: 128, durationMs: 150_000 };
    const secondSong = { durationMs: 145_000, ...overrides };
    const samples = concatenateSignals(renderTrack(firstSong), renderTrack(secondSong));

    const beatGrid = await fitSamples(samples, 128);

    // The block at the transition may start at the cut or at the second song's first block.
    const blockStartsMs = beatGrid.blockStartsMs.filter((_, index) => index !== 10);
    const laterStartsMs = listBlockStartsMs(secondSong)
      .slice(1)
      .map((startMs) => 150_000 + startMs);
    expectBlockStarts({ blockStartsMs }, [...listBlockStartsMs(firstSong), ...laterStartsMs], 25);
  });

  it.each([123, 133])('fits 128 BPM from a tapped tempo of %d BPM', async (tappedBpm) => {
    const beatGrid = await fitSamples(renderTrack({ bpm: 128, durationMs: 50_000 }), tappedBpm);

    expectBlockStarts(beatGrid, [0, 15_000, 30_000, 45_000]);
  });

  it('doubles the block duration for half the tempo', async () => {
    const beatGrid = await fitSamples(renderTrack({ bpm: 128, durationMs: 70_000 }), 65);

    expectBlockStarts(beatGrid, [0, 30_000, 60_000]);
  });

  it('halves the block duration for double the tempo', async () => {
    const beatGrid = await fitSamples(renderTrack({ bpm: 96, durationMs: 45_000 }), 190);

    expectBlockStarts(beatGrid, [0, 10_000, 20_000, 30_000, 40_000]);
  });

  it.each([
    ['has no beat', () => renderNoise(45)],
    ['has a beat far from it', () => renderTrack({ bpm: 112, durationMs: 45_000 })],
  ])('spaces the blocks by the given tempo if the audio %s', async (_, render) => {
    expect(await fitSamples(render(), 96)).toEqual({
      bpm: 96,
      beatGridOffsetMs: 0,
      blockStartsMs: [0, 20_000, 40_000],
    });
  });

  it.each([0, 10])('returns null for %d s of silence', async (durationSec) => {
    expect(
      await fitSamples(
        renderSignal(durationSec, () => 0),
        120,
      ),
    ).toBeNull();
  });

  it.each([10, 100, 900, 1100, 2500])(
    'returns one block for a clip of %d ms',
    async (durationMs) => {
      const beatGrid = await fitSamples(renderTrack({ bpm: 128, durationMs }), 128);

      expectBlockStarts(beatGrid, [0]);
    },
  );

  it('returns ascending integers inside the track for any audio and tempo', async () => {
    const audioArbitrary = fc.record({
      bpm: fc.option(fc.integer({ min: 60, max: 200 })),
      leadingSilenceMs: fc.integer({ min: 0, max: 5000 }),
      soundMs: fc.integer({ min: 50, max: 15_000 }),
    });

    await fc.assert(
      fc.asyncProperty(audioArbitrary, fc.integer({ min: 40, max: 220 }), async (audio, bpm) => {
        const durationMs = audio.leadingSilenceMs + audio.soundMs;
        const { blockStartsMs } = await fitSamples(renderTrack({ ...audio, durationMs }), bpm);
        const isValid = (startMs, index) =>
          Number.isInteger(startMs) && startMs > (blockStartsMs[index - 1] ?? -1);
        return blockStartsMs.every(isValid) && blockStartsMs.at(-1) < durationMs;
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
