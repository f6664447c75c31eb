import { isPaidAutomatically, type Bill } from '@/domain/bills/bill';
import { earlierOf, type Day } from '@/domain/calendar/day';
import type { Batch } from '@/domain/reminders/limit';
import { reminderDay, reminderId, type Notice, type Reminder } from '@/domain/reminders/reminder';
import { asSpoken, firstUnpaidBefore, owedOn } from '@/domain/reminders/subject';
import { memoize } from '@/domain/shared/memoize';
import { capitalize } from '@/i18n/dateFormat';
import type { Locale } from '@/i18n/locale';
import { relativeDue } from '@/i18n/phrases';
import type { ReminderContent } from '@/platform/notifications/ReminderScheduler';

// Each notification is worded for the day on which it is shown, not the day on which it is scheduled.

/** No phone shows more names than this in one notification. */
const MOST_NAMES = 100;

export interface Wording {
  locale: Locale;
  hideAmounts: boolean;
  bills: ReadonlyMap<string, Bill>;
}

interface Entry {
  bill: Bill;
  dueDate: Day;
  offsetDays: number;
}

const overdueSince = (entry: Entry): Day | undefined =>
  firstUnpaidBefore(entry.bill, earlierOf(entry.dueDate, reminderDay(entry)));

function titleOf({ t }: Locale, name: string, daysLeft: number): string {
  if (daysLeft === 0) return t('notification.dueToday', { name });
  return daysLeft > 0
    ? t('notification.dueIn', { name, count: daysLeft })
    : t('notification.overdue', { name, count: -daysLeft });
}

function single(locale: Locale, hideAmounts: boolean, entry: Entry): ReminderContent {
  const { t, format } = locale;
  const { bill, dueDate, offsetDays } = entry;
  const day = reminderDay(entry);
  const owed = owedOn(bill, dueDate);
  const isAutomatic = isPaidAutomatically(bill, dueDate);
  const money = format.money(owed);
  const amount = owed.paidSoFar === undefined ? money : t('notification.remainder', { amount: money });
  const facts = format.facts(
    ...(hideAmounts ? [] : [amount]),
    format.day(dueDate, day),
    ...(isAutomatic ? [t('notification.autopay')] : []),
  );
  const since = overdueSince(entry);
  const byHand = owed.isEstimate ? 'enterAmount' : 'pay';
  return {
    title: titleOf(locale, bill.name, offsetDays),
    body: since ? `${facts}\n${t('notification.alsoOverdue', { date: format.day(since, day) })}` : facts,
    buttons: isAutomatic ? 'none' : byHand,
  };
}

// Every sync compares the words of all that is pending, and a bill that has not changed is the same object.
const cachedSingle = memoize((locale: Locale) =>
  memoize((hideAmounts: boolean) =>
    memoize((bill: Bill) =>
      memoize((dueDate: Day) =>
        memoize((offsetDays: number) => single(locale, hideAmounts, { bill, dueDate, offsetDays })),
      ),
    ),
  ),
);

function headingOf(locale: Locale, entry: Entry): string {
  const { t, format } = locale;
  const { bill, dueDate, offsetDays } = entry;
  const when = capitalize(
    offsetDays < 0
      ? t('due.daysOverdue', { count: -offsetDays })
      : relativeDue(locale, dueDate, reminderDay(entry)),
  );
  return isPaidAutomatically(bill, dueDate) ? format.facts(when, t('notification.autopay')) : when;
}

/** A line for each due date, the most pressing first: "In 3 days: Rent · Water". */
function merged(locale: Locale, entries: readonly Entry[], count: number): ReminderContent {
  const { t, format } = locale;
  const line = (name: string, listed: readonly Entry[]): string =>
    t('common.nameAndValue', { name, value: format.facts(...listed.map(({ bill }) => bill.name)) });
  const groups = new Map<number, [Entry, ...Entry[]]>();
  for (const entry of entries) {
    // Autopay has a line of its own, after the one for the same date.
    const rank = entry.offsetDays * 2 + Number(isPaidAutomatically(entry.bill, entry.dueDate));
    if (!groups.get(rank)?.push(entry)) groups.set(rank, [entry]);
  }
  const behind = entries.filter(overdueSince);
  const unnamed = count - entries.length;
  const lines = [
    ...[...groups].sort(([a], [b]) => a - b).map(([, group]) => line(headingOf(locale, group[0]), group)),
    ...(behind.length > 0 ? [line(t('notification.earlierOverdue'), behind)] : []),
    ...(unnamed > 0 ? [t('notification.more', { number: unnamed })] : []),
  ];
  return { title: t('notification.merged', { count }), body: lines.join('\n'), buttons: 'none' };
}

/** Its words are made when asked for, so that a long plan is worded between the calls to the system. */
export interface Wanted extends Notice {
  content: () => ReminderContent;
}

export function toWanted({ locale, hideAmounts, bills }: Wording, batch: Batch, asksToOpen = false): Wanted {
  const entryOf = (planned: Reminder): Entry[] => {
    const bill = bills.get(planned.billId);
    return bill ? [{ bill, ...asSpoken(bill, planned) }] : [];
  };
  const [only] = batch.length === 1 ? entryOf(batch[0]) : [];
  const key = only
    ? { billId: only.bill.id, dueDate: only.dueDate, offsetDays: only.offsetDays }
    : { billId: null, dueDate: reminderDay(batch[0]), offsetDays: 0 };

  function content(): ReminderContent {
    const words = only
      ? cachedSingle(locale)(hideAmounts)(only.bill)(only.dueDate)(only.offsetDays)
      : merged(locale, batch.slice(0, MOST_NAMES).flatMap(entryOf), batch.length);
    // First, where a long list cannot push it out of sight.
    return asksToOpen ? { ...words, body: `${locale.t('notification.openApp')}\n${words.body}` } : words;
  }
  return { ...key, notificationId: reminderId(key), fireAt: batch[0].fireAt, content };
}
