import type { AppContext } from '@/application/AppContext';
import { AUDIO_DIRECTORY } from '@/data/filePaths';
import { isDuplicateTrack } from '@/domain/import/duplicates';
import type { Track } from '@/domain/tracks/track';
import type { StagedTrack } from './stageFile';

type Duplicate = { track: Track; isAvailable: boolean };

/** Resolves to a stored track that `staged` duplicates, preferring one that cannot be played. */
export async function findDuplicate(
  { services, stores }: AppContext,
  staged: StagedTrack,
): Promise<Duplicate | null> {
  const tracks = [...stores.records.getState().tracks.values()];
  const duplicates = tracks.filter((track) => isDuplicateTrack(track, staged));
  if (duplicates[0] === undefined) return null;

  const audioPaths = await services.fileStorage.listFiles(AUDIO_DIRECTORY);
  const { unavailableTrackIds } = stores.storageStatus.getState();
  const unavailableTrack = duplicates.find(
    ({ id, fileUri }) => unavailableTrackIds.has(id) || !audioPaths.includes(fileUri),
  );
  return { track: unavailableTrack ?? duplicates[0], isAvailable: unavailableTrack === undefined };
}
