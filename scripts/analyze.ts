/** Prints one JSON line for each file: what the app would store, or why it would refuse the file. */
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { systemClock } from '@/services/clock/systemClock';
import { analyzeFile, type FileReport } from './node/analyzeFile';
import { createTemporaryDirectory } from './node/createTemporaryDirectory';
import { createFfmpegAudioDecoder } from './node/ffmpegAudioDecoder';
import { createNodeFileStorage } from './node/nodeFileStorage';

/** Analyses several files at a time, because ffmpeg runs in other processes, and prints in order. */
async function printReports(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('Usage: npm run -s analyze -- FILE...');

  const services = {
    audioDecoder: createFfmpegAudioDecoder(),
    clock: systemClock,
    fileStorage: createNodeFileStorage(createTemporaryDirectory()),
  };
  // npm runs a script in the package's directory, and keeps the caller's in INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const reports: Promise<FileReport>[] = [];

  for (const [index, filePath] of filePaths.entries()) {
    for (const nextPath of filePaths.slice(reports.length, index + availableParallelism())) {
      reports.push(analyzeFile(services, path.resolve(workingDirectory, nextPath)));
    }
    console.log(JSON.stringify({ filePath, ...(await reports[index]) }));
  }
}

printReports(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
