import { createFailure, createSuccess, SUCCESS, type Result } from '@/domain/result';
import { countCharacters, normalizeName } from '@/domain/text/normalizeText';

const MAX_MARKER_COUNT = 20;
export const MAX_MARKER_LABEL_LENGTH = 20;
const MIN_MARKER_SPACING_MS = 1000;

export type Marker = {
  id: string;
  /** Track time, independent of the tempo. */
  positionMs: number;
  /** Can be empty. */
  label: string;
};

export type MarkerPositionError = 'markerLimitReached' | 'belowMinimumSpacing';

export function validateMarkerPosition(
  markers: readonly Marker[],
  positionMs: number,
): Result<undefined, MarkerPositionError> {
  if (markers.length >= MAX_MARKER_COUNT) return createFailure('markerLimitReached');
  if (markers.some((marker) => Math.abs(marker.positionMs - positionMs) < MIN_MARKER_SPACING_MS)) {
    return createFailure('belowMinimumSpacing');
  }
  return SUCCESS;
}

/** Adds `marker`, or replaces the marker with its ID. The result is in order of position. */
export function upsertMarker(
  markers: readonly Marker[],
  marker: Marker,
): Result<Marker[], MarkerPositionError | 'nameTooLong'> {
  const otherMarkers = markers.filter(({ id }) => id !== marker.id);
  const validation = validateMarkerPosition(otherMarkers, marker.positionMs);
  if (!validation.ok) return validation;

  const label = normalizeName(marker.label);
  if (countCharacters(label) > MAX_MARKER_LABEL_LENGTH) return createFailure('nameTooLong');

  const updatedMarkers = [...otherMarkers, { ...marker, label }];
  return createSuccess(
    updatedMarkers.sort((first, second) => first.positionMs - second.positionMs),
  );
}
