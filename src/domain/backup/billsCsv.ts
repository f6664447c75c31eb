import type { BillRecord } from '../bills/bill';
import { hasSoundRules } from '../bills/repeat';
import {
  endless,
  isPaused,
  keepsDatesInOrder,
  lastPeriod,
  periodOn,
  type Period,
  type Timeline,
} from '../bills/timeline';
import type { BillLedger } from '../ledger/ledger';
import { standingOf } from '../ledger/standing';
import { BILL_FIELDS } from '../records/billFields';
import {
  readField,
  readFields,
  writeFields,
  type Cells,
  type CellSource,
  type CurrencyOn,
} from '../records/fields';
import { PERIOD_FIELDS } from '../records/periodFields';
import { csvLayout } from './csvLayout';
import { readEarlierPeriods, writeEarlierPeriods } from './earlierPeriods';

// A row holds a bill and its current period. That period has no end, and `ends_on` is the bill's.
const { endsOn: _, ...CURRENT_PERIOD_FIELDS } = PERIOD_FIELDS;

export const BILLS_CSV = csvLayout(
  [
    'id',
    'name',
    'amount',
    'currency',
    'category',
    'first_due_date',
    'repeat_unit',
    'repeat_every',
    'reminder_days',
    'notes',
    'status',
    'paused_on',
    'next_due_date',
    'starts_on',
    'earlier_periods',
    'created_at',
    'updated_at',
    'days_of_month',
    'ends_on',
    'instalments',
    'varies',
    'date_amounts',
    'autopay_from',
    'autopay_declined',
  ],
  CURRENT_PERIOD_FIELDS,
  BILL_FIELDS,
);

const currencyOf =
  (timeline: Timeline): CurrencyOn =>
  (day) =>
    (day ? periodOn(timeline, day) : lastPeriod(timeline)).currency;

export const statusCell = (bill: BillRecord): string => (isPaused(bill) ? 'paused' : 'active');

export function writeBill(ledger: BillLedger): Cells {
  const { bill } = ledger;
  const period = lastPeriod(bill);
  return {
    ...writeFields(CURRENT_PERIOD_FIELDS, period, currencyOf(bill)),
    ...writeFields(BILL_FIELDS, bill, currencyOf(bill)),
    status: statusCell(bill),
    next_due_date: standingOf(ledger).nextDueDate ?? '',
    starts_on: period.startsOn === period.firstDueDate ? '' : period.startsOn,
    earlier_periods: writeEarlierPeriods(bill.periods.slice(0, -1)),
  };
}

/** Versions 1.0.0 and 1.1.0 wrote a one-off as a bill that ends on its first date. */
function withOnceAsRepeat(bill: BillRecord): BillRecord {
  const { firstDueDate, daysOfMonth } = lastPeriod(bill);
  if (bill.endsOn !== firstDueDate || daysOfMonth !== null || bill.instalments !== null) return bill;
  const periods = bill.periods.map((period) =>
    period.firstDueDate === firstDueDate
      ? { ...period, repeatUnit: 'once' as const, repeatEvery: 1 }
      : period,
  );
  return { ...bill, periods, endsOn: null };
}

/** `known` and `knownTerms` are taken in place of their cells. */
export function readBill(
  row: CellSource,
  known?: Partial<BillRecord>,
  knownTerms: Partial<Period> = {},
): BillRecord {
  const currency = knownTerms.currency ?? readField(PERIOD_FIELDS.currency, row);
  const firstDueDate = knownTerms.firstDueDate ?? readField(PERIOD_FIELDS.firstDueDate, row);
  const startsOn = readField({ ...PERIOD_FIELDS.startsOn, default: firstDueDate }, row);
  const current = readFields(PERIOD_FIELDS, row, () => currency, { ...knownTerms, startsOn, endsOn: null });
  const periods = [...readEarlierPeriods(row, current), current];
  if (!periods.every(hasSoundRules)) row.fail({ is: 'badList' }, 'repeat_unit');
  const timeline = endless({ periods, movedDates: readField(BILL_FIELDS.movedDates, row) });
  if (!keepsDatesInOrder(timeline)) row.fail({ is: 'badList' }, 'moved_dates');
  const bill = { ...readFields(BILL_FIELDS, row, currencyOf(timeline), known), periods };
  return row.hasColumn('moved_dates') ? bill : withOnceAsRepeat(bill);
}
