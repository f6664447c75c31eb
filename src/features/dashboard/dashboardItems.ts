import { placeOf, type Place } from '@/components/list/CardSlice';
import type { Agenda, OwedDate } from '@/domain/agenda';
import type { ListedPayment } from '@/domain/history';
import { totalsByCurrency, type Money } from '@/domain/money';

export type Section = 'overdue' | 'upcoming' | 'paid';

export type DashboardItem = { key: string } & (
  | { kind: 'heading'; section: Section; totals: Money[] }
  | { kind: 'nothingUpcoming' }
  | { kind: 'urgent'; owed: OwedDate }
  | { kind: 'owed'; owed: OwedDate; place: Place }
  | { kind: 'paid'; payment: ListedPayment; place: Place }
);

export function dashboardItems(
  { overdue, upcoming, overdueTotals }: Agenda,
  paid: ListedPayment[],
  defaultCurrency: string,
): DashboardItem[] {
  const mostUrgent = overdue[0] ?? upcoming[0];
  const heading = (section: Section, totals: Money[]): DashboardItem => ({
    key: section,
    kind: 'heading',
    section,
    totals,
  });

  function rowsOf(dates: OwedDate[]): DashboardItem[] {
    const lifted = dates[0] === mostUrgent ? 1 : 0;
    return dates.map((owed, index) =>
      owed === mostUrgent
        ? { key: 'urgent', kind: 'urgent', owed }
        : {
            key: `${owed.bill.id}/${owed.dueDate}`,
            kind: 'owed',
            owed,
            place: placeOf(index - lifted, dates.length - lifted),
          },
    );
  }

  const paidTotals = totalsByCurrency(
    paid.map(({ amountPaid, currency }) => ({ amount: amountPaid, currency })),
    defaultCurrency,
  );
  return [
    ...(overdue.length > 0 ? [heading('overdue', overdueTotals), ...rowsOf(overdue)] : []),
    heading('upcoming', []),
    ...(upcoming.length > 0 ? rowsOf(upcoming) : [{ key: 'nothing', kind: 'nothingUpcoming' } as const]),
    ...(paid.length > 0 ? [heading('paid', paidTotals)] : []),
    ...paid.map((payment, index): DashboardItem => ({
      key: payment.id,
      kind: 'paid',
      payment,
      place: placeOf(index, paid.length),
    })),
  ];
}
