// How the file's copy of a bill differs from the stored one. Autopay's untouched records are left out throughout,
// since the app makes them by itself whenever it runs.
import type { BillRecord } from '../bills/bill';
import type { BillLedger } from '../ledger/ledger';
import { isUntouchedAutomatic, type Payment } from '../payments/payment';
import { BILL_FIELDS } from '../records/billFields';
import { isSameValue } from '../shared/sameValue';

export const SIDES = ['stored', 'file'] as const;
export type Side = (typeof SIDES)[number];

export interface Comparison {
  /** Each side's payments that the other lacks, or has with other values. */
  unmatched: Record<Side, Payment[]>;
  /** Undefined when nothing tells which was changed last. */
  later: Side | undefined;
  /** Each has payments that the other lacks, as when two phones were used. */
  hasForked: boolean;
  /** The two together, where their terms agree and no date would be paid twice. */
  both: BillLedger | undefined;
}

const { createdAt: _created, updatedAt: _updated, ...TERM_FIELDS } = BILL_FIELDS;
const TERMS = [...Object.keys(TERM_FIELDS), 'periods'] as (keyof BillRecord)[];

const ownPayments = ({ payments }: BillLedger): Payment[] =>
  payments.filter((payment) => !isUntouchedAutomatic(payment));

/** Not its id: two phones that record the same payment give it one each. */
const factsOf = ({ dueDate, paidDate, amountPaid, lateFee, currency, settles, note }: Payment): string =>
  [dueDate, paidDate, amountPaid, lateFee, currency, settles, note].join();

function withoutMatches(payments: Payment[], others: Payment[]): Payment[] {
  const left = new Map<string, number>();
  for (const facts of others.map(factsOf)) left.set(facts, (left.get(facts) ?? 0) + 1);
  return payments.filter((payment) => {
    const facts = factsOf(payment);
    const count = left.get(facts) ?? 0;
    left.set(facts, count - 1);
    return count <= 0;
  });
}

function withoutIds(payments: Payment[], others: Payment[]): Payment[] {
  const ids = new Set(others.map(({ id }) => id));
  return payments.filter(({ id }) => !ids.has(id));
}

/** The time of the last change, and then of the last payment, which settles a tie. Later ones sort later. */
function lastChange(ledger: BillLedger): string {
  const paidAt = ownPayments(ledger).reduce(
    (last, { createdAt }) => (createdAt > last ? createdAt : last),
    '',
  );
  return [paidAt > ledger.bill.updatedAt ? paidAt : ledger.bill.updatedAt, paidAt].join();
}

/** Of the times at which each was last changed. */
export function laterSide(stored: string, file: string): Side | undefined {
  if (stored === file) return undefined;
  return stored > file ? 'stored' : 'file';
}

/** `base` with payments from the other side, which take the place of autopay's own on their dates. */
function merged(base: BillLedger, extra: Payment[]): BillLedger | undefined {
  const dates = new Set(extra.map(({ dueDate }) => dueDate));
  const kept = base.payments.filter(
    (payment) => !(isUntouchedAutomatic(payment) && dates.has(payment.dueDate)),
  );
  const sharingDate = kept.filter(({ dueDate }) => dates.has(dueDate));
  const paysTwice = extra.some((a) =>
    sharingDate.some((b) => a.dueDate === b.dueDate && (a.settles || b.settles)),
  );
  return paysTwice ? undefined : { bill: base.bill, payments: [...kept, ...extra] };
}

/** Undefined when they say the same. */
export function compareLedgers(stored: BillLedger, file: BillLedger): Comparison | undefined {
  const termsDiffer = TERMS.some((key) => !isSameValue(stored.bill[key], file.bill[key]));
  const [here, there] = [ownPayments(stored), ownPayments(file)];
  const unmatched = { stored: withoutMatches(here, there), file: withoutMatches(there, here) };
  if (!termsDiffer && unmatched.stored.length + unmatched.file.length === 0) return undefined;

  const [onlyHere, onlyThere] = [withoutIds(unmatched.stored, there), withoutIds(unmatched.file, here)];
  const hasForked = onlyHere.length > 0 && onlyThere.length > 0;
  const later = laterSide(lastChange(stored), lastChange(file));
  const [base, extra] = later === 'file' ? [file, onlyHere] : [stored, onlyThere];
  const both = hasForked && !termsDiffer ? merged(base, extra) : undefined;
  return { unmatched, later, hasForked, both };
}

/** The file's automatic payments for dates that have nothing here, such as those from before autopay was switched off. */
export function missingAutomatic(stored: BillLedger, file: BillLedger): Payment[] {
  if (stored.bill.updatedAt > file.bill.updatedAt) return [];
  const taken = new Set([...stored.payments.map(({ dueDate }) => dueDate), ...stored.bill.autopayDeclined]);
  return file.payments.filter((payment) => isUntouchedAutomatic(payment) && !taken.has(payment.dueDate));
}
