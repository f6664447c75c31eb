import type { Bill } from '@/domain/bill';
import type { Day } from '@/domain/day';
import { reminderId, type NoticeKey } from '@/domain/reminder';
import { countOf, remindersIn, type Notice } from '@/domain/reminderLimit';
import { subjectOf, type Subject } from '@/domain/reminderSubject';
import { capitalize } from '@/i18n/dateFormat';
import type { Locale } from '@/i18n/locale';
import { relativeDue } from '@/i18n/phrases';
import type { PendingReminder, ReminderContent } from '@/platform/notifications/ReminderScheduler';

// Worded for the day on which it is shown, not the day on which it is scheduled.

/** No phone shows more names than this in one notification. */
const MOST_NAMES = 100;

export interface Wording {
  locale: Locale;
  hideAmounts: boolean;
  bills: ReadonlyMap<string, Bill>;
}

interface Entry {
  name: string;
  subject: Subject;
}

interface Draft extends NoticeKey, Omit<ReminderContent, 'body'> {
  lines: string[];
}

function titleOf({ t }: Locale, name: string, daysLeft: number): string {
  if (daysLeft === 0) return t('notification.dueToday', { name });
  return daysLeft > 0
    ? t('notification.dueIn', { name, count: daysLeft })
    : t('notification.overdue', { name, count: -daysLeft });
}

function single({ locale, hideAmounts }: Wording, { name, subject }: Entry, day: Day): Draft {
  const { t, format } = locale;
  const { key, owed, isAutomatic, overdueSince } = subject;
  const money = format.money(owed);
  const amount = owed.paidSoFar === undefined ? money : t('notification.remainder', { amount: money });
  const facts = [
    ...(hideAmounts ? [] : [amount]),
    format.day(key.dueDate, day),
    ...(isAutomatic ? [t('notification.autopay')] : []),
  ];
  const byHand = owed.isEstimate ? 'enterAmount' : 'pay';
  return {
    ...key,
    title: titleOf(locale, name, key.offsetDays),
    lines: [
      format.facts(...facts),
      ...(overdueSince ? [t('notification.alsoOverdue', { date: format.day(overdueSince, day) })] : []),
    ],
    buttons: isAutomatic ? 'none' : byHand,
  };
}

function headingOf(locale: Locale, { key, isAutomatic }: Subject, day: Day): string {
  const { t, format } = locale;
  const when = capitalize(
    key.offsetDays < 0
      ? t('due.daysOverdue', { count: -key.offsetDays })
      : relativeDue(locale, key.dueDate, day),
  );
  return isAutomatic ? format.facts(when, t('notification.autopay')) : when;
}

/** A line for each due date, the most pressing first: "In 3 days: Rent · Water". */
function merged({ locale }: Wording, entries: readonly Entry[], day: Day, count: number): Draft {
  const { t, format } = locale;
  const line = (name: string, listed: readonly Entry[]): string =>
    t('common.nameAndValue', { name, value: format.facts(...listed.map((entry) => entry.name)) });
  const groups = new Map<number, [Entry, ...Entry[]]>();
  for (const entry of entries) {
    // Autopay has a line of its own, after the one for the same date.
    const rank = entry.subject.key.offsetDays * 2 + Number(entry.subject.isAutomatic);
    if (!groups.get(rank)?.push(entry)) groups.set(rank, [entry]);
  }
  const behind = entries.filter(({ subject }) => subject.overdueSince !== null);
  const unnamed = count - entries.length;
  return {
    billId: null,
    dueDate: day,
    offsetDays: 0,
    title: t('notification.merged', { count }),
    lines: [
      ...[...groups]
        .sort((a, b) => a[0] - b[0])
        .map(([, group]) => line(headingOf(locale, group[0].subject, day), group)),
      ...(behind.length > 0 ? [line(t('notification.earlierOverdue'), behind)] : []),
      ...(unnamed > 0 ? [t('notification.more', { number: unnamed })] : []),
    ],
    buttons: 'none',
  };
}

export function wordNotice(wording: Wording, notice: Notice): PendingReminder {
  const entries = remindersIn(notice)
    .slice(0, MOST_NAMES)
    .flatMap((reminder) => {
      const bill = wording.bills.get(reminder.billId);
      return bill ? [{ name: bill.name, subject: subjectOf(bill, reminder) }] : [];
    });
  const [only, second] = entries;
  const { lines, ...draft } =
    only && !second
      ? single(wording, only, notice.day)
      : merged(wording, entries, notice.day, countOf(notice));
  // First, where a long list cannot push it out of sight.
  const body = notice.isLast ? [wording.locale.t('notification.openApp'), ...lines] : lines;
  return { ...draft, notificationId: reminderId(draft), fireAt: notice.fireAt, body: body.join('\n') };
}
