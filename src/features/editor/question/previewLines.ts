import type { ColorName } from '@/design/tokens';
import { overdueDates } from '@/domain/bills/schedule';
import { currentPeriod, isPaused } from '@/domain/bills/timeline';
import { monthOf, type Day } from '@/domain/calendar/day';
import type { EditPreview } from '@/domain/editing/preview';
import { totalsByCurrency, type Money } from '@/domain/money/money';
import { moneyOf } from '@/domain/payments/payment';
import type { Locale } from '@/i18n/locale';
import { paymentStatusName, relativeDue } from '@/i18n/phrases';

export interface PreviewLine {
  text: string;
  amounts?: Money[];
  /** What the person might not expect. */
  isWarning?: boolean;
  color?: ColorName;
}

/** More dates than this are counted rather than listed. */
const MAX_LISTED = 3;

type Lines = (locale: Locale, preview: EditPreview, today: Day) => (PreviewLine | false | null)[];

const warnings: Lines = ({ t, format }, { dropped, twice, overdue, overdueCountBefore }, today) => {
  const named = (days: Day[]): string[] => days.map((day) => format.day(day, today));
  const [first = '', last = ''] = named([...dropped.slice(0, 1), ...dropped.slice(-1)]);
  const dates =
    dropped.length > MAX_LISTED
      ? t('edit.droppedRange', { first, last, number: dropped.length })
      : format.facts(...named(dropped));
  const moreOverdue = overdue.count - overdueCountBefore;
  return [
    dropped.length > 0 && t('edit.dropped', { dates }),
    twice &&
      t('edit.twice', { month: format.month(monthOf(twice[0])), dates: format.facts(...named(twice)) }),
    moreOverdue > 0 && t('edit.moreOverdue', { number: moreOverdue }),
  ].map((text) => (text ? { text, isWarning: true } : null));
};

const payments: Lines = (locale, { corrected, recordedCount, takenBackCount }, today) => {
  const { t, format } = locale;
  const latest = corrected[corrected.length - 1];
  const settledAs = latest?.state === 'paid' && latest.settles ? [t('status.paid')] : [];
  return [
    corrected.length > 1 && { text: t('edit.corrected', { number: corrected.length - 1 }) },
    latest !== undefined && {
      text: format.facts(format.day(latest.dueDate, today), ...settledAs, paymentStatusName(locale, latest)),
      amounts: latest.state === 'paid' ? [moneyOf(latest)] : [],
      color: 'text',
    },
    recordedCount > 0 && { text: t('edit.recorded', { number: recordedCount }) },
    takenBackCount > 0 && { text: t('edit.takenBack', { number: takenBackCount }) },
  ];
};

const overdueLines: Lines = (locale, { bill, overdue: { count, amounts } }, today) => {
  const { t, format } = locale;
  return count > MAX_LISTED
    ? [
        {
          text: t('edit.overdue', { number: count }),
          amounts: totalsByCurrency(amounts, currentPeriod(bill).currency),
          color: 'danger',
        },
      ]
    : overdueDates(bill, today).map((date) => ({
        text: format.facts(format.day(date.dueDate, today), relativeDue(locale, date.dueDate, today)),
        amounts: [date],
        color: 'danger',
      }));
};

const comingLines: Lines = ({ t, format }, { bill, coming, lastDate }, today) => [
  isPaused(bill) && { text: t('edit.whenResumed') },
  ...coming.map((date): PreviewLine => ({
    text: format.day(date.dueDate, today),
    amounts: [date],
    color: 'text',
  })),
  lastDate !== null && {
    text:
      lastDate > (coming[coming.length - 1]?.dueDate ?? lastDate)
        ? t('editor.lastDate', { date: format.dayWithYear(lastDate) })
        : t('edit.nothingOwed'),
  },
];

const move: Lines = ({ t, format }, { moved }, today) => [
  moved && {
    text: t('edit.moved', { from: format.day(moved.from, today), to: format.day(moved.to, today) }),
  },
];

/** What an answer would do, in the order in which it happens, after anything to beware of. */
export const previewLines = (locale: Locale, preview: EditPreview, today: Day): PreviewLine[] =>
  [warnings, move, payments, overdueLines, comingLines]
    .flatMap((lines) => lines(locale, preview, today))
    .flatMap((line) => line || []);
