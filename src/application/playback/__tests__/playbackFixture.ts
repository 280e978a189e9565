import { LIBRARY_RECORDS } from '@/application/__tests__/libraryRecords';
import { createTestApplication } from '@/application/__tests__/createTestContext';
import { getCurrentEntry } from '@/application/playback/selectors';

export function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Requires fake timers. Plays playlist "step" of `LIBRARY_RECORDS` from `entryId`. */
export async function startPlaylist({
  entryId = 'a1',
  unplayableTrackIds = [],
  services = {},
} = {}) {
  const application = createTestApplication({ ...LIBRARY_RECORDS, services });
  const engine = application.services.playbackEngine;
  unplayableTrackIds.forEach((id) =>
    engine.unplayableUris.add(`file:///documents/audio/${id}.mp3`),
  );
  await advanceTime();
  application.playback.startPlayback({ playlistId: 'step', entryId });
  await advanceTime();

  return {
    ...application,
    engine,
    getSession: () => ({
      state: application.stores.playback.getState().state,
      entryId: getCurrentEntry(application)?.entry.id,
    }),
    getToastMessage: () => application.stores.toast.getState().toast?.message,
  };
}
