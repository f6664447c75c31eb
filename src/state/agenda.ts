import { buildAgenda, type Agenda } from '@/domain/bills/agenda';
import type { Bill } from '@/domain/bills/bill';
import type { Day } from '@/domain/calendar/day';
import { totalsByCurrency, type Money } from '@/domain/money/money';
import { moneyOf } from '@/domain/payments/payment';
import { useToday } from '@/platform/clock';
import { useBills, useHousehold } from './bills';
import { useSetting } from './settings';

let latest: { bills: Bill[]; today: Day; currency: string; agenda: Agenda } | undefined;

/** Several parts of Home show it, and it is worked out once for all of them. */
function agendaFor(bills: Bill[], today: Day, currency: string): Agenda {
  if (latest?.bills !== bills || latest.today !== today || latest.currency !== currency)
    latest = { bills, today, currency, agenda: buildAgenda(bills, today, currency) };
  return latest.agenda;
}

export const useAgenda = (): Agenda => agendaFor(useBills(), useToday(), useSetting('currency'));

/** What was paid this month. */
export function usePaidTotals(): Money[] {
  const paid = useHousehold(({ paidThisMonth }) => paidThisMonth);
  return totalsByCurrency(paid.map(moneyOf), useSetting('currency'));
}
