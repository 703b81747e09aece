// A task is a generator that yields its progress, from 0 to 1, wherever it can be paused. The same
// code then runs synchronously on small inputs and in time slices on the app's JavaScript thread.

const SLICE_DURATION_MS = 16;

/** Resolves after pending input and rendering have run. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Runs `task` without pausing and returns its result. */
export function runTask(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Resolves the result of `task`, or undefined if `signal` is aborted first. */
export async function runTaskInSlices(task, { onProgress, signal } = {}) {
  for (;;) {
    await yieldToEventLoop();
    if (signal?.aborted) return undefined;

    const deadline = performance.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadline) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}

/** Runs `task` as a subtask whose progress spans `start` to `end` of its parent's. */
export function* scaleProgress(task, start, end) {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
