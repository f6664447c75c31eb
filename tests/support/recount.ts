import fc from 'fast-check';
import type { Bill } from '@/domain/bills/bill';
import { overdueDates } from '@/domain/bills/schedule';
import { addDays } from '@/domain/calendar/day';
import { STATUS_FILTERS, type PaymentFilter } from '@/domain/history/history';
import type { RecordScope } from '@/domain/history/onTimeRecord';
import { searchTermsOf } from '@/domain/history/search';
import type { Ledger } from './ledger';
import { FOLDED, mixedHousehold, TODAY } from './mixedHousehold';

// A plain recount of a household's stored rows, which shares no code with the queries.

/** Each search with the words that it looks for. */
const SEARCHES: Record<string, string[]> = {
  ELEC: ['elec'],
  é: ['e'],
  '%': ['%'],
  _: ['_'],
  strasse: ['strasse'],
  елк: ['елк'],
  'REF. ab': ['ref.', 'ab'],
  'ab-12  Rent': ['ab-12', 'rent'],
  '509': ['509'],
  'rent 500': ['rent', '500'],
  '700': ['700'],
  " ' OR 1=1": ["'", 'or', '1=1'],
  '  ': [],
};

const amountsOf = (text: string) =>
  /^\d+$/.test(text)
    ? [
        { amount: Number(text) * 100, currency: 'USD' },
        { amount: Number(text), currency: 'JPY' },
      ]
    : [];

const day = fc.nat(950).map((days) => addDays(TODAY, 20 - days));
const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 2, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
const anyChoice = fc.record({
  bill: sometimes(fc.nat(16)),
  categoryId: sometimes(fc.constantFrom(1, 2, 3)),
  range: sometimes(fc.tuple(day, day).map((days) => ({ from: days.sort()[0], to: days[1] }))),
  status: sometimes(fc.constantFrom(...STATUS_FILTERS)),
  currency: sometimes(fc.constantFrom('USD', 'JPY')),
  typed: sometimes(fc.constantFrom(...Object.keys(SEARCHES))),
});

export interface Row {
  id: string;
  bill: Bill;
  due: string;
  paid: string | null;
  amount: number;
  fee: number;
  currency: string;
  settles: number;
  automatic: number;
  estimate: number;
  note: string;
}

type Choice = RecordScope & Pick<PaymentFilter, 'status' | 'currency'> & { typed?: string };

export interface World {
  ledger: Ledger;
  bills: Bill[];
  rows: Row[];
  choices: Choice[];
}

export function inEveryHousehold(check: (world: World) => Promise<void>): Promise<void> {
  const choices = fc.array(anyChoice, { minLength: 15, maxLength: 15 });
  const property = fc.asyncProperty(fc.noShrink(fc.integer()), choices, async (seed, choices) => {
    const ledger = await mixedHousehold(seed);
    const bills = await ledger.listBills();
    const [{ columns, values }] = ledger.sqlite
      .exec(`SELECT id, bill_id AS bill, due_date AS due, paid_date AS paid,
      amount_paid AS amount, late_fee AS fee, currency, settles, is_automatic AS automatic, is_estimate AS estimate, note FROM payments`);
    const rows = values
      .map((cells) => Object.fromEntries(columns.map((name, index) => [name, cells[index]])))
      .map((row) => ({ ...row, bill: bills.find(({ id }) => id === row.bill) }) as Row);
    const chosen = choices.map(({ bill, ...rest }) => ({
      ...rest,
      search: searchTermsOf(rest.typed ?? '', amountsOf),
      billId: bill === undefined ? undefined : (bills[bill]?.id ?? 'gone'),
    }));
    await check({ ledger, bills, rows, choices: [{}, ...chosen] });
  });
  return fc.assert(property, { numRuns: 10, endOnFailure: true });
}

export const sum = (rows: Row[]) => rows.reduce((total, { amount }) => total + amount, 0);
export const listed = (row: Row) => row.paid ?? row.due;
export const counts = (row: Row) => row.paid !== null && row.settles === 1;
export const isLate = (row: Row) => counts(row) && row.paid! > row.due;
export const within = (day: string, range?: { from: string; to: string }) =>
  !range || (day >= range.from && day <= range.to);
export const finds = (row: Pick<Row, 'bill'> & Partial<Row>, typed = '  ') =>
  SEARCHES[typed].every(
    (word) =>
      FOLDED[row.bill.name].includes(word) ||
      FOLDED[row.note ?? ''].includes(word) ||
      row.amount === Number(word) * (row.currency === 'USD' ? 100 : 1),
  );
export const feesOf = (rows: Row[]) =>
  rows.filter(({ fee }) => fee > 0).map((row) => ({ ...row, amount: row.fee, estimate: 0 }));
export const daysLateOf = (row: Row) => (Date.parse(row.paid!) - Date.parse(row.due)) / 86_400_000;
export const byDueDate = (rows: Row[]) => rows.toSorted((a, b) => (a.due < b.due ? -1 : 1));
export const totalOfDate = (rows: Row[], { bill, due }: Row) =>
  rows
    .filter((row) => row.bill === bill && row.due === due)
    .reduce((total, row) => total + row.amount - row.fee, 0);

export const HAS_STATUS = {
  onTime: (row: Row) => counts(row) && !isLate(row),
  late: isLate,
  partial: (row: Row) => row.settles === 0,
  skipped: (row: Row) => row.paid === null,
  automatic: (row: Row) => row.automatic === 1,
  byHand: (row: Row) => row.paid !== null && row.automatic === 0,
};

export const moneyIn = (currency: string, rows: Row[]) => {
  const own = rows.filter((row) => row.currency === currency);
  return { amount: sum(own), currency, ...(own.some((row) => row.estimate) && { isEstimate: true }) };
};

export function percentOf(rows: Row[]) {
  const [paid, onTime] = [rows.filter(counts).length, rows.filter(HAS_STATUS.onTime).length];
  return paid === 0 ? null : Math.floor((200 * onTime + paid) / (2 * paid));
}

export function figureOf(rows: Row[]) {
  const byHand = percentOf(rows.filter(HAS_STATUS.byHand));
  return {
    paidCount: rows.filter(counts).length,
    onTimeCount: rows.filter(HAS_STATUS.onTime).length,
    percent: percentOf(rows),
    byHandPercent: byHand === percentOf(rows) ? null : byHand,
  };
}

export const billsIn = ({ bills, rows }: World, { billId, categoryId, typed }: Choice) =>
  bills.filter(
    (bill) =>
      (!billId || billId === bill.id) &&
      (!categoryId || categoryId === bill.categoryId) &&
      (finds({ bill }, typed) || rows.some((row) => row.bill === bill && finds(row, typed))),
  );

/** Whatever the range. */
export const missedIn = (world: World, choice: Choice) =>
  billsIn(world, choice).flatMap((bill) => overdueDates(bill, TODAY).map((date) => ({ ...date, bill })));

export const totalsOf = (rows: Row[]) =>
  [moneyIn('USD', rows), moneyIn('JPY', rows)].filter(({ amount }) => amount > 0);
