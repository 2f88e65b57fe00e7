/**
 * Returns a function that runs `task`, one run at a time. Calls made during a run share a single
 * further run, so each caller gets the result of a run that started after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startQueuedRun(): Promise<Result> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= latestRun.then(startQueuedRun, startQueuedRun);
    latestRun = queuedRun;
    return queuedRun;
  };
}
