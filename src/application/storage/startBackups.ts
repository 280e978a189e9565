import type { AppContext } from '@/application/AppContext';
import { attemptWrite } from '@/data/attemptWrite';
import { writeBackup } from '@/data/backup';
import { COLLECTION_NAMES, type Records } from '@/domain/records';
import { prepareWrite } from './prepareWrite';

const USER_RECORD_NAMES = [...COLLECTION_NAMES, 'settings'] as const;

/** Writes the backup file when the app goes to the background, unless it is already current. */
export function startBackups(context: AppContext): void {
  const { services, stores } = context;
  let backedUpRecords: Records | undefined;

  services.appLifecycle.subscribe((event) => {
    const records = stores.records.getState();
    const isCurrent = USER_RECORD_NAMES.every((name) => records[name] === backedUpRecords?.[name]);
    if (event !== 'background' || isCurrent) return;
    if (!stores.storageStatus.getState().canReplaceBackup || !prepareWrite(context)) return;

    const result = attemptWrite(() =>
      writeBackup(services.backupFile, services.keyValueStorage, records),
    );
    if (result.ok) backedUpRecords = records;
  });
}
