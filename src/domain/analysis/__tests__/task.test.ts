import { createTaskRunner } from '@/domain/analysis/task';

let nowMs;
let events;

/** Each step takes 4 ms. */
function* runSteps(stepCount) {
  for (let step = 0; step < stepCount; step++) {
    nowMs += 4;
    events.push('step');
    yield;
  }
  return stepCount;
}

beforeEach(() => {
  nowMs = 0;
  events = [];
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

afterEach(() => {
  jest.restoreAllMocks();
  delete globalThis.requestIdleCallback;
});

describe('createTaskRunner', () => {
  it('resolves to the value of the task', async () => {
    expect(await createTaskRunner()(runSteps(3))).toBe(3);
  });

  it('lets a timer run once the slice is used up', async () => {
    setTimeout(() => events.push('timer'), 0);

    await createTaskRunner()(runSteps(3));

    expect(events).toEqual(['step', 'step', 'timer', 'step']);
  });

  it('counts consecutive tasks towards one slice', async () => {
    const runTask = createTaskRunner();
    setTimeout(() => events.push('timer'), 0);

    await runTask(runSteps(1));
    await runTask(runSteps(2));

    expect(events).toEqual(['step', 'step', 'timer', 'step']);
  });

  it('resumes from an idle callback where the runtime has them', async () => {
    globalThis.requestIdleCallback = (callback) => {
      events.push('idle');
      callback();
    };

    await createTaskRunner()(runSteps(3));

    expect(events).toEqual(['step', 'step', 'idle', 'step']);
  });

  it('rejects without another step after an abort', async () => {
    const abortController = new AbortController();
    setTimeout(() => abortController.abort(), 0);

    await expect(createTaskRunner(abortController.signal)(runSteps(9))).rejects.toThrow('aborted');

    expect(events).toEqual(['step', 'step']);
  });
});
