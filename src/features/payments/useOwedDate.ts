import { owedDateNote } from '@/components/billWords';
import type { Bill } from '@/domain/bills/bill';
import { openDateOn, type Occurrence } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { relativeDue } from '@/i18n/phrases';
import { payInFull, payToday } from './openPayment';

/** A write replaces only its own bill, so paying one date does not draw the other rows again. */
export interface OwedProps {
  bill: Bill;
  dueDate: Day;
  today: Day;
  onOpen: (billId: string, dueDate: Day) => void;
}

interface OwedDateView {
  owed: Occurrence | undefined;
  when: string;
  note: string | undefined;
  isOverdue: boolean;
  payLabel: string;
  pay: () => Promise<boolean>;
  payOnDueDate: () => Promise<boolean>;
  open: () => void;
}

export function useOwedDate({ bill, dueDate, today, onOpen }: OwedProps): OwedDateView {
  const locale = useLocale();
  const date = locale.format.day(dueDate, today);
  const owed = openDateOn(bill, dueDate);
  return {
    owed,
    when: locale.format.facts(date, relativeDue(locale, dueDate, today)),
    note: owed && owedDateNote(locale, bill, owed, today),
    isOverdue: dueDate < today,
    payLabel: locale.t('payment.markPaidLabel', { name: bill.name, date }),
    pay: () => payToday(bill.id, dueDate),
    payOnDueDate: () => payInFull(bill.id, dueDate, dueDate),
    open: () => onOpen(bill.id, dueDate),
  };
}
