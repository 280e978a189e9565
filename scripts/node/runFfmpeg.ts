import { execFileSync } from 'node:child_process';

/** Runs ffmpeg in `workingDirectory`, replacing existing output. No argument contains a space. */
export function runFfmpeg(workingDirectory: string, argumentText: string): void {
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...argumentText.split(' ')], {
    cwd: workingDirectory,
  });
}
