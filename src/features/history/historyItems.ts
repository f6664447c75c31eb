import type { Place } from '@/components/list/place';
import { monthOf, type Month } from '@/domain/calendar/day';
import { listedOn, type Payment } from '@/domain/payments/payment';

export type HistoryItem = { key: string } & (
  { kind: 'month'; month: Month } | { kind: 'payment'; payment: Payment; place: Place }
);

export function historyItems(payments: readonly Payment[]): HistoryItem[] {
  const months = payments.map((payment) => monthOf(listedOn(payment)));
  return payments.flatMap((payment, index): HistoryItem[] => {
    const month = monthOf(listedOn(payment));
    const place = { isFirst: months[index - 1] !== month, isLast: months[index + 1] !== month };
    const row = { key: payment.id, kind: 'payment', payment, place } as const;
    return place.isFirst ? [{ key: month, kind: 'month', month }, row] : [row];
  });
}
