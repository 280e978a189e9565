import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `CHROMIUM_PATH`, or the first Chromium or Chrome in `PATH` or macOS's applications. */
export function findChromium(): string {
  const { PATH = '', CHROMIUM_PATH } = process.env as Record<string, string | undefined>;
  const directories = PATH.split(path.delimiter);
  const commandPaths = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `None of ${COMMAND_NAMES.join(', ')} is in PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
