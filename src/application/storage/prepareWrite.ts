import type { AppContext } from '@/application/AppContext';
import { openStorage } from '@/data/openStorage';

/**
 * Returns whether storage may be written. Pending repairs are retried first, because the next
 * start would otherwise apply them over newer edits.
 */
export function prepareWrite({ services, stores }: AppContext): boolean {
  const { hasNewerFormat, hasPendingRepairs } = stores.storageStatus.getState();
  if (!hasPendingRepairs) return !hasNewerFormat;

  const result = openStorage(services);
  const isRepaired = result.ok && !result.value.hasPendingRepairs;
  if (isRepaired) stores.storageStatus.setState({ hasPendingRepairs: false });
  return isRepaired;
}
