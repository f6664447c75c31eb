import { closeSheet } from '@/components/overlay/sheets';
import { navigationRef } from '@/components/routes';
import type { Day } from '@/domain/calendar/day';
import type { Money } from '@/domain/money/money';
import type { NamedBill } from './paymentActions';

/** Opens the split that this date or payment has already, or else the splitter, filled in. */
export function splitThis(
  { id, name }: NamedBill,
  { amount, currency, dueDate }: Money & { dueDate?: Day },
  paymentId?: string,
): void {
  closeSheet();
  const from = {
    billId: id,
    title: name,
    amount,
    currency,
    dueDate: dueDate ?? null,
    paymentId: paymentId ?? null,
  };
  navigationRef.navigate('SplitterTab', { screen: 'Splitter', params: { from }, pop: true });
}
