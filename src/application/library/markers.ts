import type { AppContext } from '@/application/AppContext';
import {
  saveRecord,
  updateRecord,
  type WriteError,
  type WriteResult,
} from '@/application/storage/saveRecords';
import { upsertMarker, type Marker, type MarkerPositionError } from '@/domain/markers/marker';
import { createFailure, type Result } from '@/domain/result';

/** Adds `marker` to the track, or replaces the marker with its ID. */
export function saveMarker(
  context: AppContext,
  trackId: string,
  marker: Marker,
): Result<undefined, MarkerPositionError | 'nameTooLong' | WriteError> {
  const track = context.stores.records.getState().tracks.get(trackId);
  if (track === undefined) return createFailure('recordNotFound');

  const markers = upsertMarker(track.markers, marker);
  return markers.ok ? saveRecord(context, 'tracks', { ...track, markers: markers.value }) : markers;
}

export function deleteMarker(context: AppContext, trackId: string, markerId: string): WriteResult {
  return updateRecord(context, 'tracks', trackId, ({ markers }) => ({
    markers: markers.filter(({ id }) => id !== markerId),
  }));
}
