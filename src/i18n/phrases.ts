import type { ReminderOffset } from '@/domain/bills/bill';
import { categoryOf } from '@/domain/bills/categories';
import type { Interval } from '@/domain/bills/repeat';
import { daysBetween, type Day } from '@/domain/calendar/day';
import { MAX_BILLS, MAX_PAYMENTS } from '@/domain/ledger/ledger';
import { DateRefusal, Refusal } from '@/domain/ledger/refusal';
import { MAX_AMOUNT, type AmountProblem } from '@/domain/money/amount';
import { decimalsOf } from '@/domain/money/currency';
import { daysLate, statusOf, type Payment } from '@/domain/payments/payment';
import { MAX_SPLITS } from '@/domain/splits/split';
import type { Locale } from './locale';

// Wording that several screens share.

export const categoryName = ({ t }: Locale, id: number): string => t(`category.${categoryOf(id).key}`);

export function relativeDue({ t }: Locale, dueDate: Day, today: Day): string {
  const days = daysBetween(today, dueDate);
  if (days === 0) return t('due.today');
  if (days === 1) return t('due.tomorrow');
  if (days === -1) return t('due.yesterday');
  return days > 0 ? t('due.inDays', { count: days }) : t('due.daysOverdue', { count: -days });
}

export function repeatName({ t }: Locale, { repeatUnit, repeatEvery }: Interval): string {
  if (repeatUnit === 'once') return t('schedule.once');
  if (repeatUnit === 'month' && repeatEvery === 3) return t('repeat.quarterly');
  if (repeatUnit === 'month' && repeatEvery === 6) return t('repeat.halfYearly');
  return repeatEvery === 1
    ? t(`repeat.once.${repeatUnit}`)
    : t(`repeat.every.${repeatUnit}`, { count: repeatEvery });
}

/** Why a rule has refused a change. */
export function refusalText({ t, format }: Locale, refusal: Refusal): string {
  if (!(refusal instanceof DateRefusal))
    return t(`refusal.${refusal.reason}`, { bills: MAX_BILLS, payments: MAX_PAYMENTS, splits: MAX_SPLITS });
  const { problem } = refusal;
  if (problem.kind === 'tooEarly')
    return t('problem.notAfterPrevious', { date: format.dayWithYear(problem.previous) });
  if (problem.kind === 'tooLate')
    return t('problem.notBeforeNext', { date: format.dayWithYear(problem.next) });
  return t(`problem.${problem.kind}`);
}

export function offsetName({ t }: Locale, offsetDays: ReminderOffset): string {
  return offsetDays === 7 ? t('reminders.weekBefore') : t('reminders.daysBefore', { count: offsetDays });
}

export function paymentStatusName(
  { t }: Locale,
  payment: Pick<Payment, 'dueDate' | 'paidDate' | 'settles'>,
): string {
  const status = statusOf(payment);
  return status === 'late' ? t('status.daysLate', { count: daysLate(payment) }) : t(`status.${status}`);
}

/** Someone in a split: by name, or else as "Person 2". */
export const nameOrNumber = ({ t }: Locale, name: string | undefined, position: number): string =>
  name || t('split.person', { number: position + 1 });

export const percentOrDash = ({ format }: Locale, percent: number | null): string =>
  percent === null ? '—' : format.percent(percent);

/** Without a currency, the number is a percentage. */
export function amountProblemText({ t }: Locale, problem: AmountProblem, currency?: string): string {
  if (problem === 'tooLarge') return t('problem.tooLarge', { max: currency ? MAX_AMOUNT : 100 });
  const decimals = currency ? decimalsOf(currency) : 2;
  if (problem === 'notANumber' && decimals === 0) return t('problem.notAWholeNumber');
  if (problem !== 'tooManyDecimals') return t(`problem.${problem}`);
  return decimals === 0 ? t('problem.noDecimals') : t('problem.tooManyDecimals', { count: decimals });
}
