import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the path of a new directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'fourcount-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  // The default action of SIGINT skips the exit event.
  process.once('SIGINT', () => process.exit(130));
  return directory;
}
