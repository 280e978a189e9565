/** A computation that can pause at each `yield`, with at most about 3 ms of work between two. */
export type Task<Value = void> = Generator<void, Value, void>;

export type TaskRunner = <Value>(task: Task<Value>) => Promise<Value>;

/** React Native defines these globals but does not declare their types. */
declare const performance: { now: () => number };
declare const requestIdleCallback: ((callback: () => void) => void) | undefined;

/** With the step that exceeds it, a slice stays inside one 16 ms display frame. */
const SLICE_MS = 6;

/**
 * React Native runs an idle callback as soon as no other task is queued, also in the background,
 * whereas a timer waits for the next display frame. Node has timers only.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'function') requestIdleCallback(() => resolve());
    else setTimeout(resolve, 0);
  });
}

/**
 * Returns a function that runs a task in time slices and rejects once `signal` aborts.
 * Consecutive tasks share a slice, so many short tasks do not block the JS thread either.
 */
export function createTaskRunner(signal?: AbortSignal): TaskRunner {
  let sliceStartMs = performance.now();
  return async (task) => {
    while (!signal?.aborted) {
      if (performance.now() - sliceStartMs >= SLICE_MS) {
        await yieldToEventLoop();
        sliceStartMs = performance.now();
      } else {
        const step = task.next();
        if (step.done) return step.value;
      }
    }
    throw new Error('The analysis was aborted');
  };
}

/** Splits the indices from 0 to `length` into batches, and pauses after each. */
export function* runInBatches(
  length: number,
  batchLength: number,
  processBatch: (startIndex: number, endIndex: number) => void,
): Task {
  for (let startIndex = 0; startIndex < length; startIndex += batchLength) {
    processBatch(startIndex, Math.min(length, startIndex + batchLength));
    yield;
  }
}

/** Calls `processIndex` for each index from 0 to `length`, and pauses after each batch. */
export function runForEachIndex(
  length: number,
  batchLength: number,
  processIndex: (index: number) => void,
): Task {
  return runInBatches(length, batchLength, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) processIndex(index);
  });
}
