/** The payments made for one due date, of any bill. */
export interface DueDateTally {
  onTimeCount: number;
  lateCount: number;
  /** Added over the late ones. */
  daysLate: number;
}

export interface Punctuality {
  currentStreak: number;
  bestStreak: number;
  /** Over the late payments only. Null when there are none. */
  averageDaysLate: number | null;
}

/** Takes the dates in order. On a shared date the late payments come last, so the current streak is never flattered. */
export function punctualityOf(dates: readonly DueDateTally[]): Punctuality {
  let [currentStreak, bestStreak, lateCount, daysLate] = [0, 0, 0, 0];
  for (const date of dates) {
    currentStreak += date.onTimeCount;
    bestStreak = Math.max(bestStreak, currentStreak);
    if (date.lateCount > 0) currentStreak = 0;
    lateCount += date.lateCount;
    daysLate += date.daysLate;
  }
  return { currentStreak, bestStreak, averageDaysLate: lateCount === 0 ? null : daysLate / lateCount };
}
