import { TEMPORARY_DIRECTORY } from '@/data/filePaths';
import type { FileStorage } from '@/services/file-storage/FileStorage';

/** The temporary files of one import. */
export type StagingArea = {
  createPath: (extension: string) => string;
  /** Never rejects: a file that cannot be deleted now is deleted at the next start. */
  deleteFiles: () => Promise<void>;
};

export function createStagingArea(fileStorage: FileStorage, fileId: string): StagingArea {
  const paths: string[] = [];
  return {
    createPath: (extension) => {
      const path = `${TEMPORARY_DIRECTORY}/${fileId}.${extension}`;
      paths.push(path);
      return path;
    },
    deleteFiles: async () => {
      await Promise.allSettled(paths.splice(0).map((path) => fileStorage.deleteFile(path)));
    },
  };
}
