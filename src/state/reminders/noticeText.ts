import type { Bill } from '@/domain/bill';
import { addDays, type Day } from '@/domain/day';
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

type Named = Subject & { name: string };

interface Draft extends NoticeKey, Omit<ReminderContent, 'body'> {
  lines: string[];
}

function titleOf({ t }: Locale, name: string, daysLeft: number): string {
  if (daysLeft === 0) return t('notification.dueToday', { name });
  return daysLeft > 0
    ? t('notification.dueIn', { name, count: daysLeft })
    : t('notification.overdue', { name, count: -daysLeft });
}

function single({ locale, hideAmounts }: Wording, subject: Named, day: Day): Draft {
  const { t, format } = locale;
  const { key, name, owed, isAutomatic, overdueSince } = subject;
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

/** A line for each due date, the most pressing first: "In 3 days: Rent · Water". */
function merged({ locale }: Wording, subjects: readonly Named[], day: Day, count: number): Draft {
  const { t, format } = locale;
  const namesByHeading = new Map<string, string[]>();
  const list = (heading: string, name: string): unknown =>
    namesByHeading.get(heading)?.push(name) ?? namesByHeading.set(heading, [name]);
  for (const { key, name, isAutomatic } of [...subjects].sort(
    (a, b) => a.key.offsetDays - b.key.offsetDays,
  )) {
    const days = key.offsetDays;
    const when =
      days < 0 ? t('due.daysOverdue', { count: -days }) : relativeDue(locale, addDays(day, days), day);
    list(isAutomatic ? format.facts(capitalize(when), t('notification.autopay')) : capitalize(when), name);
  }
  for (const { name, overdueSince } of subjects)
    if (overdueSince) list(t('notification.earlierOverdue'), name);
  const unnamed = count - subjects.length;
  return {
    billId: null,
    dueDate: day,
    offsetDays: 0,
    title: t('notification.merged', { count }),
    lines: [
      ...[...namesByHeading].map(([name, names]) =>
        t('common.nameAndValue', { name, value: format.facts(...names) }),
      ),
      ...(unnamed > 0 ? [t('notification.more', { number: unnamed })] : []),
    ],
    buttons: 'none',
  };
}

export function wordNotice(wording: Wording, notice: Notice): PendingReminder {
  const subjects = remindersIn(notice)
    .slice(0, MOST_NAMES)
    .flatMap((reminder) => {
      const bill = wording.bills.get(reminder.billId);
      return bill ? [{ ...subjectOf(bill, reminder), name: bill.name }] : [];
    });
  const [only, second] = subjects;
  const { lines, ...draft } =
    only && !second
      ? single(wording, only, notice.day)
      : merged(wording, subjects, notice.day, countOf(notice));
  // First, where a long list cannot push it out of sight.
  const body = notice.isLast ? [wording.locale.t('notification.openApp'), ...lines] : lines;
  return { ...draft, notificationId: reminderId(draft), fireAt: notice.fireAt, body: body.join('\n') };
}
