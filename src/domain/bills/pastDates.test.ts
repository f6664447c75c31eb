import { expect, test } from 'vitest';
import { doubtsAboutPastDates } from './pastDates';

test.each([
  [0, true, true, false, false],
  [1, false, true, false, false],
  [1, true, true, true, false],
  [2, false, true, false, true],
  [2, true, true, true, true],
  [2, true, false, true, false],
  [2, false, false, false, false],
])(
  '%i past dates, autopay starting: %s, a new start: %s',
  (count, startsAutopay, hasNewStart, mayBePaid, mayNotBeOwed) => {
    expect(doubtsAboutPastDates(count, { startsAutopay, hasNewStart })).toEqual({ mayBePaid, mayNotBeOwed });
  },
);
