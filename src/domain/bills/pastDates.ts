/** What the person may answer when asked whether dates before today are owed. */
export const PAST_DATES_ANSWERS = ['track', 'today'] as const;
export type PastDatesAnswer = (typeof PAST_DATES_ANSWERS)[number];

export interface PastDatesCase {
  /** Autopay is being switched on, or the bill comes with it. */
  startsAutopay: boolean;
  /** The bill is new, or its dates have been changed. */
  hasNewStart: boolean;
}

/**
 * What has to be asked about `count` unpaid dates before today. One such date is just a late bill, while several may
 * only say when the bill began. On autopay even one is in doubt, since the bank has probably paid it.
 */
export function doubtsAboutPastDates(
  count: number,
  { startsAutopay, hasNewStart }: PastDatesCase,
): { mayBePaid: boolean; mayNotBeOwed: boolean } {
  return { mayBePaid: startsAutopay && count > 0, mayNotBeOwed: hasNewStart && count > 1 };
}
