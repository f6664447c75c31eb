export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

const nothing = (): void => undefined;

/** Runs jobs one at a time, in order. A failed job does not stop the next. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    // Without the job's result, which may be a whole backup and would stay in memory until the next job.
    tail = result.then(nothing, nothing);
    return result;
  };
}
