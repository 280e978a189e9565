import { File, Paths } from 'expo-file-system';
import type { BackupFile } from './BackupFile';

const CURRENT_NAME = 'records.json';
const PREVIOUS_NAME = 'records.previous.json';
const PARTIAL_NAME = 'records.partial.json';

function getFile(name: string): File {
  return new File(Paths.document, 'backup', name);
}

export function createDeviceBackupFile(): BackupFile {
  return {
    readText: () =>
      [CURRENT_NAME, PREVIOUS_NAME]
        .map(getFile)
        .find((file) => file.exists)
        ?.textSync() ?? null,
    // A move deletes its destination first, so a complete copy is kept under another name meanwhile.
    writeText: (text) => {
      const partialFile = getFile(PARTIAL_NAME);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(text);

      const currentFile = getFile(CURRENT_NAME);
      if (currentFile.exists) currentFile.moveSync(getFile(PREVIOUS_NAME), { overwrite: true });
      partialFile.moveSync(getFile(CURRENT_NAME));

      const previousFile = getFile(PREVIOUS_NAME);
      if (previousFile.exists) previousFile.delete();
    },
  };
}
