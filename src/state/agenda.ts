import { buildAgenda, type Agenda } from '@/domain/bills/agenda';
import type { Bill } from '@/domain/bills/bill';
import type { Day } from '@/domain/calendar/day';
import { totalsByCurrency, type Money } from '@/domain/money/money';
import { moneyOf } from '@/domain/payments/payment';
import { memoize } from '@/domain/shared/memoize';
import { useToday } from '@/platform/clock';
import { useBills, useHousehold } from './bills';
import { useSetting } from './settings';

/** Several parts of Home show it, and it is worked out once for all of them. */
const agendaFor = memoize((bills: Bill[]) =>
  memoize((today: Day) => memoize((currency: string) => buildAgenda(bills, today, currency))),
);

export const useAgenda = (): Agenda => agendaFor(useBills())(useToday())(useSetting('currency'));

/** What was paid this month. */
export function usePaidTotals(): Money[] {
  const paid = useHousehold(({ paidThisMonth }) => paidThisMonth);
  return totalsByCurrency(paid.map(moneyOf), useSetting('currency'));
}
