type Task = () => Promise<void>;

type CommandQueue = {
  /** A rejection reaches the caller and does not block later commands. */
  enqueueCommand: (command: Task) => Promise<void>;
  /** Does nothing if a status read is already waiting. */
  enqueueStatusRead: () => void;
  /** True while a command is enqueued and has not started. */
  hasWaitingCommand: () => boolean;
};

/** Runs commands and calls of `readStatus` one at a time, in call order. */
export function createCommandQueue(readStatus: Task): CommandQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let waitingCommandCount = 0;
  let isStatusReadWaiting = false;

  function enqueueTask(task: Task): Promise<void> {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  return {
    enqueueCommand: (command) => {
      waitingCommandCount += 1;
      return enqueueTask(() => {
        waitingCommandCount -= 1;
        return command();
      });
    },
    enqueueStatusRead: () => {
      if (isStatusReadWaiting) return;
      isStatusReadWaiting = true;
      void enqueueTask(() => {
        isStatusReadWaiting = false;
        return readStatus();
      });
    },
    hasWaitingCommand: () => waitingCommandCount > 0,
  };
}
