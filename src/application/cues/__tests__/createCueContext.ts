import { createFakeClock } from '@dev/fakeClock';
import { createFakeCuePlayer } from '@dev/fakeCuePlayer';
import { createFakePlaybackEngine } from '@dev/fakePlaybackEngine';
import { createFakeSpeechRenderer } from '@dev/fakeSpeechRenderer';
import { createTestContext } from '@/application/__tests__/createTestContext';
import { startCueScheduler } from '@/application/cues/cueScheduler';
import { createPlaybackController } from '@/application/playback/createPlaybackController';
import { createGridTrack } from '@/domain/countdown/__tests__/createGridTrack';

const ENGINE_EVENT_DELAY_MS = 1;

/**
 * Returns a context that owns `productIds`, with the playback controller and the cue scheduler
 * running. It enables fake timers, whose monotonic time starts at 0.
 */
export function createCueContext({
  productIds = ['timer', 'countdown'],
  tracks = [createGridTrack()],
  settings = {},
  services = {},
} = {}) {
  jest.useFakeTimers();
  const clock = createFakeClock();
  const context = createTestContext({
    tracks,
    settings,
    services: {
      clock,
      cuePlayer: createFakeCuePlayer(clock),
      playbackEngine: createFakePlaybackEngine(clock, ENGINE_EVENT_DELAY_MS),
      speechRenderer: createFakeSpeechRenderer(),
      ...services,
    },
  });
  context.stores.purchases.setState({ activeProductIds: new Set(productIds) });
  const playback = createPlaybackController(context);
  startCueScheduler(context);

  const trackIds = tracks.map(({ id }) => id);
  return {
    ...context,
    playback,
    startMusic: () => playback.startPlayback({ playlistId: null, trackIds }),
  };
}

/** Returns each played cue as "phrase@second", rounded to 10 ms. */
export function formatPlayedCues({ services }) {
  return services.cuePlayer
    .getPlayedCues()
    .map(
      ({ clipId, startTimeMs }) => `${clipId.split('-')[0]}@${Math.round(startTimeMs / 10) / 100}`,
    )
    .join(' ');
}
