/** Lets concurrent calls with the same key share one execution. */
export class PendingCalls<TResult> {
  private readonly promisesByKey = new Map<string, Promise<TResult>>();

  runOnce(key: string, computeResult: () => Promise<TResult>): Promise<TResult> {
    const promise = this.promisesByKey.get(key) ?? computeResult().finally(() => this.promisesByKey.delete(key));
    this.promisesByKey.set(key, promise);
    return promise;
  }
}
