import { placeOf, type Place } from '@/components/list/place';
import { listOwed, type Agenda, type OwedDate } from '@/domain/bills/agenda';
import type { Bill } from '@/domain/bills/bill';
import { upcomingWindow } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { Payment } from '@/domain/payments/payment';

export type Section = 'overdue' | 'upcoming' | 'paid';

export type DashboardItem = { key: string } & (
  | { kind: 'heading'; section: Section }
  | { kind: 'nothingUpcoming' }
  | { kind: 'urgent'; owed: OwedDate }
  | { kind: 'owed'; owed: OwedDate; place: Place }
  | { kind: 'paid'; payment: Payment; place: Place }
);

interface Sources {
  bills: readonly Bill[];
  agenda: Agenda;
  paid: readonly Payment[];
  today: Day;
  compareNames: (a: string, b: string) => number;
}

const heading = (section: Section): DashboardItem => ({ key: section, kind: 'heading', section });

/** The bills that can have one of the first `count` open dates. The others' dates need not be worked out. */
function soonestDue(bills: readonly Bill[], count: number): readonly Bill[] {
  const days = bills.map(({ nextDueDate }) => nextDueDate).filter((day) => day !== null);
  const last = days.sort()[count - 1];
  return last ? bills.filter(({ nextDueDate }) => nextDueDate !== null && nextDueDate <= last) : bills;
}

/** The list as far as its first `rowCount` rows. Missed dates can run to millions, so the rest are never made. */
export function dashboardItems(
  { bills, agenda, paid, today, compareNames }: Sources,
  rowCount: number,
): DashboardItem[] {
  const [overdue, upcoming] = [agenda.overdue.count, agenda.upcoming.count];
  const owed = listOwed(
    soonestDue(bills, rowCount),
    { to: upcomingWindow(today).to, max: rowCount },
    compareNames,
  );
  // The most urgent date is lifted out of its section's card.
  const rowsOf = (start: number, count: number): DashboardItem[] =>
    owed.slice(start, start + count).map((date, index) => {
      const lifted = start === 0 ? 1 : 0;
      if (index < lifted) return { key: 'urgent', kind: 'urgent', owed: date };
      const key = `${date.bill.id}/${date.dueDate}`;
      return { key, kind: 'owed', owed: date, place: placeOf(index - lifted, count - lifted) };
    });

  const items = overdue > 0 ? [heading('overdue'), ...rowsOf(0, overdue)] : [];
  if (rowCount <= overdue) return items;
  items.push(heading('upcoming'), ...rowsOf(overdue, upcoming));
  if (upcoming === 0) items.push({ key: 'nothing', kind: 'nothingUpcoming' });
  const paidRows = paid.slice(0, Math.max(0, rowCount - overdue - upcoming));
  if (paidRows.length > 0) items.push(heading('paid'));
  return items.concat(
    paidRows.map((payment, index) => ({
      key: payment.id,
      kind: 'paid',
      payment,
      place: placeOf(index, paid.length),
    })),
  );
}
