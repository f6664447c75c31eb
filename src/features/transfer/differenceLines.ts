import { scheduleName } from '@/components/billWords';
import { isFinished } from '@/domain/bills/present';
import { lastPeriod } from '@/domain/bills/timeline';
import type { Day } from '@/domain/calendar/day';
import { dryRun } from '@/domain/ledger/finishWrite';
import type { BillLedger } from '@/domain/ledger/ledger';
import { billOf } from '@/domain/ledger/standing';
import { comparePayments, moneyOf, type Payment } from '@/domain/payments/payment';
import type { Side } from '@/domain/restore/compareLedgers';
import type { Difference } from '@/domain/restore/planRestore';
import type { Repayment } from '@/domain/splits/repayment';
import { breakDown, type Split } from '@/domain/splits/split';
import type { Locale } from '@/i18n/locale';
import { categoryName, nameOrNumber } from '@/i18n/phrases';
import { excerpt } from './columnNames';
import { firstFew } from './questionWording';

const present = (lines: (string | false | null)[]): string[] => lines.flatMap((line) => line || []);

function billLines(locale: Locale, ledger: BillLedger, today: Day): string[] {
  const { t, format } = locale;
  // As it would stand once autopay has caught up.
  const bill = billOf(dryRun(ledger, (same) => same, today));
  const terms = lastPeriod(bill);
  const named = (name: string, value: string): string => t('common.nameAndValue', { name, value });
  return present([
    named(t('field.name'), bill.name),
    named(t('field.amount'), format.money(terms)),
    scheduleName(locale, bill, today),
    named(t('field.firstDueDate'), format.dayWithYear(terms.firstDueDate)),
    bill.nextDueDate && named(t('field.nextDueDate'), format.dayWithYear(bill.nextDueDate)),
    isFinished(bill, today) && t('bill.finished'),
    bill.pausedOn && t('bill.paused'),
    bill.autopayFrom && t('bill.autopay'),
    bill.varies && t('importField.varies'),
    named(t('field.category'), categoryName(locale, bill.categoryId)),
    bill.notes && named(t('field.notes'), excerpt(bill.notes)),
  ]);
}

function paymentLine({ t, format }: Locale, payment: Payment): string {
  const { dueDate, paidDate, note } = payment;
  const outcome = paidDate
    ? [format.money(moneyOf(payment)), t('payment.paidOn', { date: format.dayWithYear(paidDate) })]
    : [t('status.skipped')];
  return format.facts(t('due.on', { date: format.dayWithYear(dueDate) }), ...outcome, excerpt(note));
}

function splitLines(locale: Locale, split: Split): string[] {
  const { t, format } = locale;
  const totals = breakDown(split).people;
  const shares = split.people.map(({ name }, position) =>
    t('common.nameAndValue', {
      name: nameOrNumber(locale, name, position),
      value: format.money({ amount: totals[position]?.total ?? 0, currency: split.currency }),
    }),
  );
  return present([
    format.userText(split.title),
    split.date && format.dayWithYear(split.date),
    format.userText(split.group),
    ...shares,
  ]);
}

const repaymentLines = ({ format }: Locale, repayment: Repayment): string[] =>
  present([
    format.money(repayment),
    repayment.paidOn && format.dayWithYear(repayment.paidOn),
    format.userText(repayment.group),
  ]);

export function differenceTitle(locale: Locale, difference: Difference): string {
  const { t, format } = locale;
  if (difference.kind === 'bill') return format.userText(difference.stored.bill.name);
  if (difference.kind === 'split') return format.userText(difference.stored.title) || t('tab.splitter');
  const { from, fromPosition, to, toPosition } = difference.stored;
  return format.facts(
    nameOrNumber(locale, from, fromPosition ?? 0),
    nameOrNumber(locale, to, toPosition ?? 0),
  );
}

function allLines(locale: Locale, difference: Difference, side: Side, today: Day): string[] {
  if (difference.kind === 'bill') return billLines(locale, difference[side], today);
  return difference.kind === 'split'
    ? splitLines(locale, difference[side])
    : repaymentLines(locale, difference[side]);
}

/** For each side, what it says that the other does not. */
export function differenceLines(locale: Locale, difference: Difference, today: Day): Record<Side, string[]> {
  const [stored, file] = [
    allLines(locale, difference, 'stored', today),
    allLines(locale, difference, 'file', today),
  ];
  const payments = (side: Side): string[] => {
    const unmatched = difference.kind === 'bill' ? [...difference.unmatched[side]] : [];
    return firstFew(locale, unmatched.sort(comparePayments).reverse(), (payment) =>
      paymentLine(locale, payment),
    );
  };
  return {
    stored: [...stored.filter((line) => !file.includes(line)), ...payments('stored')],
    file: [...file.filter((line) => !stored.includes(line)), ...payments('file')],
  };
}
