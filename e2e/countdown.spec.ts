import { createWavFile } from './support/audioFiles';
import { expect, test } from './support/fixtures';

const BEAT_MS = 60_000 / 128;
const LEADING_SILENCE_MS = 700;

test.beforeEach(async ({ app, page }) => {
  await app.buyProducts('Countdown');
  await app.createPlaylist('Step', [
    createWavFile('Peak', { durationMs: 95_000, leadingSilenceMs: LEADING_SILENCE_MS }),
  ]);
  // Samples of the audio element's own clock give each cue's true position in the track.
  await page.evaluate(() => {
    globalThis.audioSamples = [];
    setInterval(() => {
      const audio = document.querySelector('audio[data-role=current]');
      if (audio === null) return;
      globalThis.audioSamples.push({
        timeMs: performance.now(),
        positionMs: audio.currentTime * 1000,
        rate: audio.playbackRate,
      });
    }, 50);
  });
  await app.press('Play');
  await app.press('Countdown', 'checkbox');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

/** Waits for one whole count, and returns each phrase with the number of the beat it fell on. */
async function readCount(app, page) {
  await expect.poll(app.readPlayedCues, { timeout: 40_000 }).toHaveLength(4);
  const samples = await page.evaluate(() => globalThis.audioSamples);
  return (await app.readPlayedCues()).map(({ phrase, startTimeMs }) => {
    const { timeMs, positionMs, rate } = samples.findLast((sample) => sample.timeMs <= startTimeMs);
    const beatNumber =
      1 + (positionMs + (startTimeMs - timeMs) * rate - LEADING_SILENCE_MS) / BEAT_MS;
    // Rounding to half beats rejects a cue that is nearer to an off-beat.
    return `${phrase} ${Math.round(beatNumber * 2) / 2}`;
  });
}

test('counts on beats 29 to 32 at 0%', async ({ app, page }) => {
  expect(await readCount(app, page)).toEqual(['four 29', 'three 30', 'two 31', 'one 32']);
});

test('counts on beats 29 to 32 at +10%', async ({ app, page }) => {
  await app.press('Pause');
  for (let pressCount = 0; pressCount < 10; pressCount += 1) await app.press('Faster');
  await app.press('Play');

  expect(await readCount(app, page)).toEqual(['four 29', 'three 30', 'two 31', 'one 32']);
});

test('counts on beats 29 to 32 of the third block after a seek into it', async ({ app, page }) => {
  await app.waitUntilPosition(1000);
  await app.press('Forward 30 seconds');

  expect(await readCount(app, page)).toEqual(['four 93', 'three 94', 'two 95', 'one 96']);
});

test('"Tap on the 1" moves the count to the nearest beat, until it is reset', async ({
  app,
  page,
}) => {
  const counter = page.getByRole('progressbar');
  await app.press('Pause');
  // A quarter of the bar is 23,750 ms, shortly after beat 18 of the second block.
  await page.getByTestId('seek-bar').click({ position: { x: 87.5, y: 24 } });
  await expect(counter).toHaveAttribute('aria-valuenow', '18');

  await app.press('Tap on the 1');
  await expect(counter).toHaveAttribute('aria-valuenow', '1');

  await app.press('Reset the count');
  await expect(counter).toHaveAttribute('aria-valuenow', '18');
});
