/** Returns a function that runs tasks one at a time, in order. A failed task does not stop later ones. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = lastTask.then(runTask, runTask);
    lastTask = task;
    return task;
  };
}
