import { isPaidAutomatically, type Bill } from '@/domain/bills/bill';
import { earlierOf, type Day } from '@/domain/calendar/day';
import { reminderDay, type Reminder, type ScheduledReminder } from '@/domain/reminders/reminder';
import { firstUnpaidBefore, owedOn } from '@/domain/reminders/subject';
import { groupBy } from '@/domain/shared/groupBy';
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
  dailySummary: boolean;
  bills: ReadonlyMap<string, Bill>;
}

/** A reminder with its bill. */
interface Entry extends Omit<Reminder, 'billId' | 'fireAt'> {
  bill: Bill;
}

const overdueSince = (entry: Entry): Day | undefined =>
  entry.isCancelBy ? undefined : firstUnpaidBefore(entry.bill, earlierOf(entry.dueDate, reminderDay(entry)));

// Tomorrow and yesterday have keys of their own, because Russian's plural form for 1 also serves 21.
function titleOf({ t }: Locale, { bill: { name }, offsetDays, isCancelBy }: Entry): string {
  const kind = isCancelBy ? 'cancel' : 'due';
  if (offsetDays > 1) return t(`notification.${kind}In`, { name, count: offsetDays });
  if (offsetDays >= 0) return t(`notification.${kind}${offsetDays === 0 ? 'Today' : 'Tomorrow'}`, { name });
  if (offsetDays === -1) return t('notification.dueYesterday', { name });
  return t('notification.overdue', { name, count: -offsetDays });
}

function dueWords(locale: Locale, hideAmounts: boolean, entry: Entry): ReminderContent {
  const { t, format } = locale;
  const { bill, dueDate } = entry;
  const day = reminderDay(entry);
  const owed = owedOn(bill, dueDate);
  const isAutomatic = isPaidAutomatically(bill, dueDate);
  const money = format.money(owed);
  const amount = owed.paidSoFar === undefined ? money : t('notification.remainder', { amount: money });
  const facts = format.facts(
    !hideAmounts && amount,
    format.day(dueDate, day),
    isAutomatic && t('notification.autopay'),
  );
  const since = overdueSince(entry);
  const byHand = owed.isEstimate ? 'enterAmount' : 'pay';
  return {
    title: titleOf(locale, entry),
    body: since ? `${facts}\n${t('notification.alsoOverdue', { date: format.day(since, day) })}` : facts,
    buttons: isAutomatic ? 'none' : byHand,
  };
}

// Every sync compares the words of all that is pending, and a bill that has not changed is the same object.
const cachedDueWords = memoize((locale: Locale) =>
  memoize((hideAmounts: boolean) =>
    memoize((bill: Bill) =>
      memoize((dueDate: Day) =>
        memoize((offsetDays: number) => dueWords(locale, hideAmounts, { bill, dueDate, offsetDays })),
      ),
    ),
  ),
);

function wordsOfOne({ locale, hideAmounts }: Wording, entry: Entry): ReminderContent {
  const { bill, dueDate, offsetDays, isCancelBy } = entry;
  if (!isCancelBy) return cachedDueWords(locale)(hideAmounts)(bill)(dueDate)(offsetDays);
  const body = locale.t('notification.cancelText', { date: locale.format.day(dueDate, reminderDay(entry)) });
  return { title: titleOf(locale, entry), body, buttons: 'none', isCancelBy };
}

/** With both a due date and a last day for cancelling, the more pressing leads and the other follows in full. */
function wordsOfBill(wording: Wording, first: Entry, second: Entry | undefined): ReminderContent {
  const words = wordsOfOne(wording, first);
  if (!second) return words;
  const { title, body } = wordsOfOne(wording, second);
  return { ...words, body: [words.body, title, body].join('\n') };
}

function headingOf(locale: Locale, entry: Entry): string {
  const { t, format } = locale;
  const { bill, dueDate, offsetDays, isCancelBy } = entry;
  const when = capitalize(
    offsetDays < -1
      ? t('due.daysOverdue', { count: -offsetDays })
      : relativeDue(locale, dueDate, reminderDay(entry)),
  );
  if (isCancelBy) return format.facts(when, t('cancelBy.title'));
  if (isPaidAutomatically(bill, dueDate)) return format.facts(when, t('notification.autopay'));
  return offsetDays === -1 ? t('notification.wasDueYesterday') : when;
}

/** A line for each date, the most pressing first: "In 3 days: Rent · Water". */
function wordsOfMany(wording: Wording, entries: readonly Entry[], billCount: number): ReminderContent {
  const { locale, dailySummary, hideAmounts } = wording;
  const { t, format } = locale;
  const line = (heading: string, names: string[]): string =>
    t('common.nameAndValue', { name: heading, value: format.facts(...names) });
  const nameOf = ({ bill, dueDate, isCancelBy }: Entry): string =>
    dailySummary && !hideAmounts && !isCancelBy
      ? t('notification.nameWithAmount', { name: bill.name, amount: format.money(owedOn(bill, dueDate)) })
      : bill.name;

  const groups = groupBy(entries, ({ bill, dueDate, offsetDays, isCancelBy }) => {
    // Each date has up to three lines: to pay by hand, to cancel, and autopay.
    const kind = isCancelBy ? 1 : 2 * Number(isPaidAutomatically(bill, dueDate));
    return offsetDays * 3 + kind;
  });
  const behind = entries.filter(overdueSince).map(({ bill }) => bill.name);
  const unnamed = billCount - new Set(entries.map(({ bill }) => bill)).size;
  const lines = [
    ...[...groups]
      .sort(([a], [b]) => a - b)
      .map(([, group]) => line(headingOf(locale, group[0]), group.map(nameOf))),
    ...(behind.length > 0 ? [line(t('notification.earlierOverdue'), behind)] : []),
    ...(unnamed > 0 ? [t('notification.more', { number: unnamed })] : []),
  ];
  return { title: t('notification.merged', { count: billCount }), body: lines.join('\n'), buttons: 'none' };
}

export function wordsOf(wording: Wording, record: ScheduledReminder, asksToOpen = false): ReminderContent {
  const entries = record.covers
    .slice(0, MOST_NAMES)
    .flatMap(({ billId, dueDate, offsetDays, isCancelBy }) => {
      const bill = wording.bills.get(billId);
      return bill ? [{ bill, dueDate, offsetDays, isCancelBy }] : [];
    });
  const [first, second] = entries;
  const words =
    record.billId !== null && first
      ? wordsOfBill(wording, first, second)
      : wordsOfMany(wording, entries, new Set(record.covers.map(({ billId }) => billId)).size);
  if (!asksToOpen) return words;
  // First, where a long list cannot push it out of sight.
  return { ...words, body: `${wording.locale.t('notification.openApp')}\n${words.body}` };
}

/** Writes amounts and dates as they are stored. A date shows its year or not by the year in which it is read. */
const draftingIn = memoize((locale: Locale): Locale => ({
  ...locale,
  format: {
    ...locale.format,
    money: ({ amount, currency, isEstimate }) => `${isEstimate ? '~' : ''}${amount}${currency}`,
    day: (day, today) => `${day}/${today.slice(0, 4)}`,
  },
}));

/**
 * The words of a notification that the system may already hold. Each start goes over them all, and on Android each
 * amount and date is a call into Java, so the held text is kept when it says the same.
 */
export function wordsToHold(
  wording: Wording,
  record: ScheduledReminder,
  asksToOpen: boolean,
  held?: ReminderContent,
): ReminderContent {
  const drafted = wordsOf({ ...wording, locale: draftingIn(wording.locale) }, record, asksToOpen);
  const draft = [wording.locale.format.locale, drafted.title, drafted.body].join('\n');
  const { title, body } = held?.draft === draft ? held : wordsOf(wording, record, asksToOpen);
  return { ...drafted, title, body, draft };
}
