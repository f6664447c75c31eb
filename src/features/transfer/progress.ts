import { useState } from 'react';
import { useSingleFlight } from '@/components/useSingleFlight';
import type { ReportProgress } from '@/domain/backup/backup';
import { now } from '@/platform/clock';

const MS_BETWEEN_DRAWS = 150;

export type ShowProgress = (fraction: number) => void;

/** Reports a stage that fills `from` to `to` of the bar, and pauses just often enough for it to be drawn. */
export function stage(show: ShowProgress, from: number, to: number): ReportProgress {
  let shownAt = now();
  return async (done) => {
    if (Math.abs(now() - shownAt) < MS_BETWEEN_DRAWS) return;
    show(from + done * (to - from));
    await new Promise((resolve) => setTimeout(resolve));
    shownAt = now();
  };
}

type Job = (show: ShowProgress) => Promise<unknown>;

/** Runs one long job at a time. The fraction is null while there is nothing to show. */
export function useProgress(): [fraction: number | null, run: (job: Job) => void] {
  const [, runAlone] = useSingleFlight();
  const [fraction, setFraction] = useState<number | null>(null);
  return [fraction, (job) => runAlone(() => job(setFraction).finally(() => setFraction(null)))];
}
