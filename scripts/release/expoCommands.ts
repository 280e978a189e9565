import { execFileSync } from 'node:child_process';
import { copyFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

/** Prebuild may rewrite these, so it gets copies. */
const CONFIG_FILES = ['app.config.ts', 'app.json', 'package.json'];
const INPUT_DIRECTORIES = ['assets', 'modules', 'node_modules', 'plugins', 'src'];

/** React Native ships no Hermes compiler for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform === 'darwin' || process.arch === 'x64';

/** Runs an executable of the `expo` package and returns its output. Throws if it fails. */
export function runExpoCommand(executable: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [`node_modules/expo/bin/${executable}`, ...args], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates the app's ios/ and android/ in the empty `outputDirectory`, not in the work tree. */
export function runPrebuild(outputDirectory: string): void {
  for (const fileName of CONFIG_FILES) {
    copyFileSync(fileName, path.join(outputDirectory, fileName));
  }
  for (const directory of INPUT_DIRECTORIES) {
    symlinkSync(path.resolve(directory), path.join(outputDirectory, directory), 'junction');
  }
  runExpoCommand('cli', ['prebuild', outputDirectory, '--no-install']);
}

/** Writes the production bundles of both platforms, with source maps, to `outputDirectory`. */
export function runExport(outputDirectory: string): void {
  const bytecodeArgs = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpoCommand('cli', [
    'export',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArgs,
  ]);
}
