/** Returns a function that runs the tasks of each key one at a time, in call order. */
export function createKeyedQueue() {
  const lastTasks = new Map<string, Promise<unknown>>();

  return async function enqueueTask<Result>(
    key: string,
    runTask: () => Promise<Result>,
  ): Promise<Result> {
    const task = (lastTasks.get(key) ?? Promise.resolve()).then(runTask, runTask);
    lastTasks.set(key, task);
    try {
      return await task;
    } finally {
      if (lastTasks.get(key) === task) {
        lastTasks.delete(key);
      }
    }
  };
}
