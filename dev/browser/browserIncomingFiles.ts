import { createEmitter } from '@/services/emitter';
import type { SourceFile } from '@/services/file-storage/FileStorage';
import type { IncomingFiles } from '@/services/incoming-files/IncomingFiles';
import { createBrowserSource } from './browserFileStorage';

/** Emits the files that are dropped on the page. */
export function createBrowserIncomingFiles(): IncomingFiles {
  const emitter = createEmitter<SourceFile[]>();
  // An element accepts a drop only if it cancels dragover.
  document.addEventListener('dragover', (event) => event.preventDefault());
  document.addEventListener('drop', (event) => {
    const sources = Array.from(event.dataTransfer?.files ?? [], createBrowserSource);
    if (sources.length === 0) return;
    event.preventDefault();
    emitter.emit(sources);
  });
  return { subscribe: emitter.subscribe };
}
