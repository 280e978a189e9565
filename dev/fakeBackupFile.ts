import type { BackupFile } from '@/services/backup-file/BackupFile';
import type { KeyValueStorage } from '@/services/key-value-storage/KeyValueStorage';

const BACKUP_KEY = 'backupFile';

export function createFakeBackupFile(storage: KeyValueStorage): BackupFile {
  return {
    readText: () => storage.getString(BACKUP_KEY) ?? null,
    writeText: (text) => storage.setString(BACKUP_KEY, text),
  };
}
