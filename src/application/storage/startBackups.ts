import type { AppContext } from '@/application/AppContext';
import { attemptWrite } from '@/data/attemptWrite';
import { writeBackup } from '@/data/backup';
import type { Records } from '@/domain/records';

/** Writes the records to the backup file whenever the app goes to the background with changes. */
export function startBackups({ services, stores }: AppContext): void {
  const { appLifecycle, backupFile, keyValueStorage } = services;
  let backedUpRecords: Records | undefined;

  appLifecycle.subscribe((event) => {
    const records = stores.records.getState();
    if (event !== 'background' || records === backedUpRecords) return;
    if (!stores.storageStatus.getState().canReplaceBackup) return;

    const result = attemptWrite(() => writeBackup(backupFile, keyValueStorage, records));
    if (result.ok) backedUpRecords = records;
  });
}
