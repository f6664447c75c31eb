import type { ReportProgress } from '@/domain/backup';

const STEP = 0.02;

/** Reports a stage that fills `from` to `to` of the bar, and pauses just often enough for it to be drawn. */
export function stage(show: (fraction: number) => void, from: number, to: number): ReportProgress {
  let shown = from;
  return async (done) => {
    const fraction = from + done * (to - from);
    if (fraction - shown < STEP) return;
    shown = fraction;
    show(fraction);
    await new Promise((resolve) => setTimeout(resolve));
  };
}
