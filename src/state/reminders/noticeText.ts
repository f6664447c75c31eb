import type { Bill } from '@/domain/bills/bill';
import type { Day } from '@/domain/calendar/day';
import { countOf, remindersIn, type Notice } from '@/domain/reminders/limit';
import { reminderId, type TimedNotice } from '@/domain/reminders/reminder';
import { subjectOf, type Subject } from '@/domain/reminders/subject';
import { capitalize } from '@/i18n/dateFormat';
import type { Locale } from '@/i18n/locale';
import { relativeDue } from '@/i18n/phrases';
import type { ReminderContent } from '@/platform/notifications/ReminderScheduler';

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

interface Draft extends Omit<ReminderContent, 'body'> {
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

// Every sync compares the words of all that is pending, and an unchanged bill has the same subjects.
const lastWorded = new WeakMap<Subject, { draft: Draft } & Omit<Wording, 'bills'>>();

function singleAsBefore(wording: Wording, entry: Entry, day: Day): Draft {
  const { locale, hideAmounts } = wording;
  const last = lastWorded.get(entry.subject);
  if (last?.locale === locale && last.hideAmounts === hideAmounts) return last.draft;
  const draft = single(wording, entry, day);
  lastWorded.set(entry.subject, { draft, locale, hideAmounts });
  return draft;
}

/** Its words are made when asked for, so that a long plan is worded between the calls to the system. */
export interface Wanted extends TimedNotice {
  content: () => ReminderContent;
}

export function toWanted(wording: Wording, notice: Notice): Wanted {
  const { day, fireAt, isLast } = notice;
  const count = countOf(notice);
  const entries = (): Entry[] =>
    remindersIn(notice)
      .slice(0, MOST_NAMES)
      .flatMap((reminder) => {
        const bill = wording.bills.get(reminder.billId);
        return bill ? [{ name: bill.name, subject: subjectOf(bill, reminder) }] : [];
      });
  const [only] = count === 1 ? entries() : [];
  const key = only?.subject.key ?? { billId: null, dueDate: day, offsetDays: 0 };

  function content(): ReminderContent {
    const { title, lines, buttons } = only
      ? singleAsBefore(wording, only, day)
      : merged(wording, entries(), day, count);
    // First, where a long list cannot push it out of sight.
    const body = isLast ? [wording.locale.t('notification.openApp'), ...lines] : lines;
    return { title, body: body.join('\n'), buttons };
  }
  return { ...key, notificationId: reminderId(key), fireAt, content };
}
