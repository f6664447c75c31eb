import { useState } from 'react';
import type { ReportProgress } from '@/domain/backup/backup';
import { now } from '@/platform/clock';

const MS_BETWEEN_DRAWS = 150;

export type ShowProgress = (fraction: number) => void;

/** Reports a stage that fills `from` to `to` of the bar, and pauses just often enough for it to be drawn. */
export function stage(
  show: ShowProgress,
  from: number,
  to: number,
  pauseEvery = MS_BETWEEN_DRAWS,
): ReportProgress {
  let shownAt = now();
  return async (done) => {
    if (Math.abs(now() - shownAt) < pauseEvery) return;
    show(from + done * (to - from));
    await new Promise((resolve) => setTimeout(resolve));
    shownAt = now();
  };
}

type Job = (show: ShowProgress) => Promise<unknown>;

/** The fraction is null while no job runs. A control that returns `run`'s promise is disabled until the job ends. */
export function useProgress(): [fraction: number | null, run: (job: Job) => Promise<unknown>] {
  const [fraction, setFraction] = useState<number | null>(null);
  return [fraction, (job) => job(setFraction).finally(() => setFraction(null))];
}
