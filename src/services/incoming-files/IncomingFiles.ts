import type { Subscribe } from '@/services/emitter';
import type { SourceFile } from '@/services/file-storage/FileStorage';

/** Files that another app opens in this one. */
export type IncomingFiles = {
  /** Also emits the files that launched the app, once, after the first subscription. */
  subscribe: Subscribe<SourceFile[]>;
};
