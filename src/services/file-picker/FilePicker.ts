import type { SourceFile } from '@/services/file-storage/FileStorage';

export type FilePicker = {
  /** Resolves to no files when the user cancels. */
  pickFiles: () => Promise<SourceFile[]>;
};
