import { closeSheet } from '@/components/overlay/sheets';
import { navigationRef } from '@/components/routes';
import type { Money } from '@/domain/money/money';
import type { NamedBill } from './paymentActions';

/** Opens the splitter, filled in. */
export function splitThis({ id, name }: NamedBill, { amount, currency }: Money): void {
  closeSheet();
  const from = { billId: id, title: name, amount, currency };
  navigationRef.navigate('SplitterTab', { screen: 'Splitter', params: { from }, pop: true });
}
