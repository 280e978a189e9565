import type { AppContext } from '@/application/AppContext';
import type { SourceFile } from '@/services/file-storage/FileStorage';
import type { MusicLibraryItem } from '@/services/music-library/MusicLibrary';
import { isImportFinished, type ImportItem } from '@/stores/importState';
import { setItemProgress, updateItems } from './importItems';
import { createPlaylistTarget } from './playlistTarget';
import { runImportJob, type DuplicateAnswer, type ImportJob } from './runImportJob';
import { releaseFile, type ImportSource } from './stageSource';
import { createStagingArea } from './stagingArea';

export type ImportQueue = {
  enqueueFiles: (files: readonly SourceFile[], playlistId?: string) => void;
  enqueueLibraryItems: (items: readonly MusicLibraryItem[], playlistId?: string) => void;
  /** `applyToAll` also answers for every other unfinished item, but not for later batches. */
  resolveDuplicate: (
    itemId: string,
    answer: DuplicateAnswer,
    options?: { applyToAll: boolean },
  ) => void;
  /** Cancels every unfinished item. Tracks that are already imported stay. */
  cancelImports: () => void;
  clearFinishedItems: () => void;
  /** Resolves when every item so far is finished or waits for an answer. */
  waitUntilIdle: () => Promise<void>;
};

function createQueuedItem({ id, source }: ImportJob): ImportItem {
  const name = source.type === 'files' ? source.file.name : source.item.title;
  return { id, name, status: 'queued' };
}

/** Imports one file at a time, which bounds the memory. Starts once `filesRecovered` resolves. */
export function createImportQueue(context: AppContext, filesRecovered: Promise<void>): ImportQueue {
  const { services, stores } = context;
  const queuedJobs: ImportJob[] = [];
  const unansweredJobs = new Set<ImportJob>();
  let runningJob: ImportJob | undefined;
  let abortController = new AbortController();
  let lastTask = filesRecovered;

  function appendTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task);
  }

  async function runJob(job: ImportJob): Promise<void> {
    setItemProgress(context, [job], { status: 'analysing' });
    const progress = await runImportJob(context, job);
    if (progress.status === 'duplicate') unansweredJobs.add(job);
    setItemProgress(context, [job], progress);
    if (isImportFinished(progress)) await job.stagingArea.deleteFiles();
  }

  async function runQueuedJobs(): Promise<void> {
    for (runningJob = queuedJobs.shift(); runningJob; runningJob = queuedJobs.shift()) {
      await runJob(runningJob);
    }
  }

  async function discardJob({ source, staged, stagingArea }: ImportJob): Promise<void> {
    if (staged !== null) await stagingArea.deleteFiles();
    else if (source.type === 'files') await releaseFile(services, source.file);
  }

  function enqueueSources(sources: ImportSource[], playlistId: string | undefined): void {
    const playlistTarget =
      playlistId === undefined ? null : createPlaylistTarget(context, playlistId);
    const jobs = sources.map((source): ImportJob => {
      const id = services.createId();
      return {
        id,
        source,
        playlistTarget,
        stagingArea: createStagingArea(services.fileStorage, id),
        signal: abortController.signal,
        staged: null,
        duplicateAnswer: null,
      };
    });
    queuedJobs.push(...jobs);
    updateItems(context, (items) => [...items, ...jobs.map(createQueuedItem)]);
    appendTask(runQueuedJobs);
  }

  const resolveDuplicate: ImportQueue['resolveDuplicate'] = (itemId, answer, options) => {
    const askingJob = [...unansweredJobs].find(({ id }) => id === itemId);
    if (askingJob === undefined) return;

    const resumedJobs = options?.applyToAll ? [...unansweredJobs] : [askingJob];
    const otherJobs = options?.applyToAll ? queuedJobs.concat(runningJob ?? []) : [];
    for (const job of [...resumedJobs, ...otherJobs]) {
      job.duplicateAnswer ??= answer;
      unansweredJobs.delete(job);
    }
    queuedJobs.unshift(...resumedJobs);
    setItemProgress(context, resumedJobs, { status: 'queued' });
    appendTask(runQueuedJobs);
  };

  function cancelImports(): void {
    abortController.abort();
    abortController = new AbortController();
    const waitingJobs = [...queuedJobs.splice(0), ...unansweredJobs];
    unansweredJobs.clear();
    for (const job of waitingJobs) appendTask(() => discardJob(job));
    const unfinishedItems = stores.imports
      .getState()
      .items.filter((item) => !isImportFinished(item));
    setItemProgress(context, unfinishedItems, { status: 'cancelled' });
  }

  const queue: ImportQueue = {
    enqueueFiles: (files, playlistId) => {
      const sources = files.map((file): ImportSource => ({ type: 'files', file }));
      enqueueSources(sources, playlistId);
    },
    enqueueLibraryItems: (items, playlistId) => {
      const sources = items.map((item): ImportSource => ({ type: 'musicLibrary', item }));
      enqueueSources(sources, playlistId);
    },
    resolveDuplicate,
    cancelImports,
    clearFinishedItems: () =>
      updateItems(context, (items) => items.filter((item) => !isImportFinished(item))),
    waitUntilIdle: () => lastTask,
  };
  services.incomingFiles.subscribe((files) => queue.enqueueFiles(files));
  return queue;
}
