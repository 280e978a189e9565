import type { AppContext } from '@/application/AppContext';

export function setTrackAvailability(
  { stores }: AppContext,
  trackId: string,
  isAvailable: boolean,
): void {
  const previousTrackIds = stores.storageStatus.getState().unavailableTrackIds;
  const wasAvailable = !previousTrackIds.has(trackId);
  if (wasAvailable === isAvailable) return;

  const unavailableTrackIds = new Set(previousTrackIds);
  if (isAvailable) unavailableTrackIds.delete(trackId);
  else unavailableTrackIds.add(trackId);
  stores.storageStatus.setState({ unavailableTrackIds });
}
