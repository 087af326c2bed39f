export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another. A job's failure is its caller's, and the next job still runs. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}

/** Runs of `task` never overlap, and all calls made during one run share the next. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let queued = false;
  const start = () => {
    queued = false;
    return task();
  };
  return () => {
    if (!queued) last = last.then(start, start);
    queued = true;
    return last;
  };
}
