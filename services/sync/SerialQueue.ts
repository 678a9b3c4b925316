/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Resolves when the tasks added so far have settled. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
