import {
  LAST_OF_MONTH,
  MAX_NTH_WORKING_DAY,
  REPEAT_RANGE,
  REPEAT_UNITS,
  WEEKEND_MOVES,
} from '../bills/repeat';
import type { Period } from '../bills/timeline';
import { defaultsOf, type Fields } from './fields';
import {
  AMOUNT,
  ascending,
  count,
  CURRENCY,
  DAY,
  nthOrLast,
  nullable,
  numbersUpTo,
  oneOf,
  WEEKDAY_OF_MONTH,
  where,
} from './kinds';

const ONE_OR_TWO_DAYS = where(
  ascending(numbersUpTo(LAST_OF_MONTH)),
  ({ length }) => length === 1 || length === 2,
);

/** A bill's current period shares the bill's row of bills.csv, so the two may not use the same header. */
export const PERIOD_FIELDS = {
  firstDueDate: { column: 'first_due_date', kind: DAY },
  repeatUnit: { column: 'repeat_unit', kind: oneOf([...REPEAT_UNITS, 'once']) },
  repeatEvery: { column: 'repeat_every', kind: count(REPEAT_RANGE.min, REPEAT_RANGE.max) },
  daysOfMonth: { column: 'days_of_month', kind: nullable(ONE_OR_TWO_DAYS), default: null },
  amount: { column: 'amount', kind: AMOUNT },
  currency: { column: 'currency', kind: CURRENCY },
  startsOn: { column: 'starts_on', kind: DAY },
  endsOn: { column: 'ends_on', kind: nullable(DAY), default: null },
  weekdayOfMonth: { column: 'weekday_of_month', kind: nullable(WEEKDAY_OF_MONTH), default: null },
  workingDayOfMonth: {
    column: 'working_day_of_month',
    kind: nullable(nthOrLast(MAX_NTH_WORKING_DAY)),
    default: null,
  },
  months: { column: 'months', kind: nullable(ascending(numbersUpTo(12))), default: null },
  onWeekend: { column: 'on_weekend', kind: oneOf(WEEKEND_MOVES), default: 'stay' },
  weekend: { column: 'weekend', kind: ascending(numbersUpTo(7)), default: [] },
  meanFrom: { column: 'mean_from', kind: nullable(DAY), default: null },
} satisfies Fields<Omit<Period, 'isEstimate'>>;

export const PERIOD_DEFAULTS = defaultsOf(PERIOD_FIELDS);
