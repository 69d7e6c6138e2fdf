/** Runs tasks that share a key one at a time, in the order of submission. */
export class KeyedQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();

  /** Takes all `keys` at once, so tasks cannot deadlock. `task` must not take one of them again. */
  async runExclusive<Result>(
    keys: readonly string[],
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = Promise.allSettled(keys.map((key) => this.lastTasks.get(key))).then(task);
    for (const key of keys) this.lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      for (const key of keys) {
        if (this.lastTasks.get(key) === result) this.lastTasks.delete(key);
      }
    }
  }
}
