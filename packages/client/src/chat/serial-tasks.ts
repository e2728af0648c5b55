/** Runs asynchronous tasks one at a time, in order. */
export class SerialTasks {
  private tail: Promise<unknown> = Promise.resolve();
  private readonly waitingTasksByKey = new Map<string, Promise<void>>();

  runTask(task: () => Promise<void>): Promise<void> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }

  /** Shares the result of a task with the same `key` that has not started yet. */
  runSharedTask(key: string, task: () => Promise<void>): Promise<void> {
    const result =
      this.waitingTasksByKey.get(key) ??
      this.runTask(() => {
        this.waitingTasksByKey.delete(key);
        return task();
      });
    this.waitingTasksByKey.set(key, result);
    return result;
  }
}
