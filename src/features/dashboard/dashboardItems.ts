import { placeOf, type Place } from '@/components/list/place';
import {
  lastSoonDay,
  listCancelDays,
  listOwed,
  type Agenda,
  type CancelDay,
  type OwedDate,
} from '@/domain/bills/agenda';
import { isPaidAutomatically, type Bill } from '@/domain/bills/bill';
import { upcomingWindow } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { Payment } from '@/domain/payments/payment';
import { memoize } from '@/domain/shared/memoize';
import { compareText, foldForSearch } from '@/domain/text/text';

export type Section = 'overdue' | 'upcoming' | 'later' | 'paid';

export type DashboardItem = { key: string } & (
  | { kind: 'heading'; section: Section }
  | { kind: 'nothingUpcoming' }
  | { kind: 'offers' }
  | { kind: 'urgent' | 'owed'; owed: OwedDate; place: Place }
  | { kind: 'cancelBy'; cancel: CancelDay; place: Place }
  | { kind: 'paid'; payment: Payment; place: Place }
);

interface Sources {
  bills: readonly Bill[];
  agenda: Agenda;
  paid: readonly Payment[];
  today: Day;
}

type Entry = OwedDate | CancelDay;

const dayOf = (entry: Entry): Day => ('dueDate' in entry ? entry.dueDate : entry.day);

const folded = memoize(foldForSearch);

/** Orders the few bills of one day. A collator would make a call into Java for each pair, at every start. */
const compareNames = (a: string, b: string): number => compareText(folded(a), folded(b));

const heading = (section: Section): DashboardItem => ({ key: section, kind: 'heading', section });

/** The bills that can have one of the first `count` open dates. The others' dates need not be worked out. */
function soonestDue(bills: readonly Bill[], count: number): readonly Bill[] {
  const days = bills.map(({ nextDueDate }) => nextDueDate).filter((day) => day !== null);
  const last = days.sort()[count - 1];
  return last ? bills.filter(({ nextDueDate }) => nextDueDate !== null && nextDueDate <= last) : bills;
}

/** The first rows of a group of `count`. The urgent date has a card of its own, which cuts the group's card in two. */
function rowsOf(entries: Entry[], count: number, urgent: OwedDate | undefined): DashboardItem[] {
  const cut = urgent ? entries.indexOf(urgent) : -1;
  return entries.map((entry, index) => {
    if (entry === urgent)
      return { key: 'urgent', kind: 'urgent', owed: urgent, place: placeOf(index, count) };
    const place = index < cut ? placeOf(index, cut) : placeOf(index - cut - 1, count - cut - 1);
    return 'dueDate' in entry
      ? { key: `${entry.bill.id}/${entry.dueDate}`, kind: 'owed', owed: entry, place }
      : { key: `${entry.bill.id}/cancel`, kind: 'cancelBy', cancel: entry, place };
  });
}

/** The list as far as its first `rowCount` rows. Missed dates can run to millions, so the rest are never made. */
export function dashboardItems({ bills, agenda, paid, today }: Sources, rowCount: number): DashboardItem[] {
  const { to } = upcomingWindow(today);
  const owed = listOwed(soonestDue(bills, rowCount), { to, max: rowCount }, compareNames);
  const urgent = owed.find(({ bill, dueDate }) => !isPaidAutomatically(bill, dueDate));
  const cancelDays = listCancelDays(bills, today, to);
  const entries = [...owed, ...cancelDays].sort((a, b) => compareText(dayOf(a), dayOf(b))).slice(0, rowCount);

  const overdue = agenda.overdue.count;
  const upcoming = agenda.upcoming.count + cancelDays.length;
  const soon = agenda.soon.count + cancelDays.filter(({ day }) => day <= lastSoonDay(today)).length;
  const group = (start: number, count: number): DashboardItem[] =>
    rowsOf(entries.slice(start, start + count), count, urgent);

  const items = overdue > 0 ? [heading('overdue'), ...group(0, overdue)] : [];
  if (rowCount <= overdue) return items;
  // What the app has to suggest comes after the first of what is due, and never before it.
  const first = soon || upcoming;
  items.push(heading('upcoming'), ...group(overdue, first));
  if (upcoming === 0) items.push({ key: 'nothing', kind: 'nothingUpcoming' });
  if (rowCount < overdue + first) return items;
  items.push({ key: 'offers', kind: 'offers' });
  const later = group(overdue + first, upcoming - first);
  if (later.length > 0) items.push(heading('later'), ...later);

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
