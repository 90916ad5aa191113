/** Runs tasks one at a time, in the order of their submission. A failed task does not stop later ones. */
export class SerialExecutor {
  private lastResult: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastResult.then(task, task);
    this.lastResult = result;
    return result;
  }
}
