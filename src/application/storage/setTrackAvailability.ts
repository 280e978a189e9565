import type { AppContext } from '@/application/AppContext';

export function setTrackAvailability(
  { stores }: AppContext,
  trackId: string,
  isAvailable: boolean,
): void {
  const unavailableTrackIds = new Set(stores.storageStatus.getState().unavailableTrackIds);
  if (isAvailable) unavailableTrackIds.delete(trackId);
  else unavailableTrackIds.add(trackId);
  stores.storageStatus.setState({ unavailableTrackIds });
}
