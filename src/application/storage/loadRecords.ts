import type { AppContext } from '@/application/AppContext';
import { openStorage } from '@/data/openStorage';

export function loadRecords({ services, stores }: AppContext): void {
  const result = openStorage(services);
  if (!result.ok) {
    stores.storageStatus.setState({ hasNewerFormat: true });
    return;
  }

  const { records, ...status } = result.value;
  stores.records.setState(records);
  stores.storageStatus.setState(status);
}

export function dismissRecoveryReport({ stores }: AppContext): void {
  stores.storageStatus.setState({ restoredRecordCount: 0, invalidRecordCount: 0 });
}
