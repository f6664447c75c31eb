import { movedDateName } from '@/components/billWords';
import type { ColorName } from '@/design/tokens';
import { billStatus, isOnce } from '@/domain/bills/present';
import { overdueDates, overdueWindow, owedIn } from '@/domain/bills/schedule';
import { addDays, addMonths, monthOf, type Day } from '@/domain/calendar/day';
import type { BillEdit } from '@/domain/editing/edit';
import type { CountChange, Preview, Span } from '@/domain/editing/preview';
import { Refusal } from '@/domain/ledger/refusal';
import { totalsByCurrency, type Money } from '@/domain/money/money';
import { moneyOf } from '@/domain/payments/payment';
import type { Locale } from '@/i18n/locale';
import { paymentStatusName, refusalText, relativeDue } from '@/i18n/phrases';

export interface PreviewLine {
  text: string;
  amounts?: Money[];
  /** What the person might not expect. */
  isWarning?: boolean;
  color?: ColorName;
}

/** More dates than this are counted rather than listed. */
const MAX_LISTED = 3;

type Lines = (locale: Locale, preview: Preview, today: Day) => (PreviewLine | false | null)[];

const warning = (text: string, amounts?: Money[]): PreviewLine => ({ text, amounts, isWarning: true });

const COUNT_KINDS = ['none', 'fewer', 'more'] as const;

function kindOf({ countBefore, dates }: CountChange): (typeof COUNT_KINDS)[number] | 'twice' {
  if (dates.length < countBefore) return dates.length === 0 ? 'none' : 'fewer';
  return countBefore === 1 && dates.length === 2 ? 'twice' : 'more';
}

const spanAfter = (start: Day, span: Span): Day =>
  span === 'week' ? addDays(start, 7) : addMonths(start, span === 'year' ? 12 : 1);

/** Names every week, month or year that gains or loses a payment. Those that follow each other share a range. */
const countChanges: Lines = ({ t, format }, preview, today) => {
  const { span } = preview;
  function nameOf(start: Day): string {
    if (span === 'week') return t('edit.weekOf', { date: format.day(start, today) });
    return span === 'month' ? format.month(monthOf(start)) : format.year(Number(start.slice(0, 4)));
  }
  function namesOf(starts: Day[]): string {
    const firsts = starts.filter((start, index) => spanAfter(starts[index - 1] ?? start, span) !== start);
    const lasts = starts.filter((start, index) => spanAfter(start, span) !== starts[index + 1]);
    const ranges = firsts.map((first, index) =>
      first === lasts[index]
        ? nameOf(first)
        : t('edit.range', { first: nameOf(first), last: nameOf(lasts[index] ?? first) }),
    );
    return format.facts(...ranges);
  }
  const twice = preview.countChanges.filter((change) => kindOf(change) === 'twice');
  const listed = twice.length <= MAX_LISTED ? twice : [];
  const startsOf = (kind: (typeof COUNT_KINDS)[number]): Day[] =>
    preview.countChanges
      .filter((change) => !listed.includes(change) && kindOf(change).replace('twice', 'more') === kind)
      .map(({ start }) => start);
  return [
    ...listed.map(({ start, dates }) =>
      warning(
        t('edit.twice', {
          month: nameOf(start),
          dates: format.facts(...dates.map((day) => format.day(day, today))),
        }),
      ),
    ),
    ...COUNT_KINDS.map(
      (kind) =>
        startsOf(kind).length > 0 && warning(t(`edit.count.${kind}`, { months: namesOf(startsOf(kind)) })),
    ),
  ];
};

const accounts: Lines = ({ t, format }, { opened, settled, uncounted, keptPaid, moreOverdue }, today) => {
  const datesOf = (days: Day[]): string => format.facts(...days.map((day) => format.day(day, today)));
  const dueDatesOf = (dates: { dueDate: Day }[]): string => datesOf(dates.map(({ dueDate }) => dueDate));
  return [
    opened.length > 0 &&
      warning(t('edit.opened', { dates: dueDatesOf(opened) }), totalsByCurrency(opened, '')),
    settled.length > 0 && warning(t('edit.settled', { dates: datesOf(settled) })),
    ...uncounted.map((payment) =>
      warning(t('edit.uncounted', { date: dueDatesOf([payment]) }), [moneyOf(payment)]),
    ),
    moreOverdue > 0 && warning(t('edit.moreOverdue', { number: moreOverdue })),
    keptPaid.length > 0 && { text: t('edit.keptPaid', { dates: dueDatesOf(keptPaid) }) },
  ];
};

const payments: Lines = (locale, { corrected, recordedCount, removedCount }, today) => {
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
    removedCount > 0 && { text: t('edit.removed', { number: removedCount }) },
  ];
};

const overdueLines: Lines = (locale, { bill }, today) => {
  const { t, format } = locale;
  const { count, amounts } = owedIn(bill, overdueWindow(today));
  if (count > MAX_LISTED)
    return [
      { text: t('edit.overdue', { number: count }), amounts: totalsByCurrency(amounts, ''), color: 'danger' },
    ];
  return overdueDates(bill, today).map((date) => ({
    text: format.facts(format.day(date.dueDate, today), relativeDue(locale, date.dueDate, today)),
    amounts: [date],
    color: 'danger',
  }));
};

const comingLines: Lines = (locale, { bill, coming, leavesDatesOut, lastDate }, today) => {
  const { t, format } = locale;
  const goesOn =
    lastDate === null ? coming.length > 0 : lastDate > (coming[coming.length - 1]?.dueDate ?? lastDate);
  return [
    billStatus(bill, today) === 'paused' && { text: t('edit.whenResumed') },
    ...coming.flatMap((date, index): PreviewLine[] => [
      ...(leavesDatesOut && index === 1 ? [{ text: '…' }] : []),
      { text: movedDateName(locale, date, today), amounts: [date], color: 'text' },
    ]),
    goesOn && lastDate !== null && { text: t('editor.lastDate', { date: format.dayWithYear(lastDate) }) },
    (!goesOn || isOnce(bill, today)) && { text: t('edit.nothingOwed') },
  ];
};

/** A month with two payments or none is often a sign that the date was typed into the wrong field. */
function otherField(
  { t }: Locale,
  { countChanges: changes }: Preview,
  { firstDate, nextDate }: BillEdit,
): PreviewLine[] {
  if (!changes.some(({ dates }) => dates.length !== 1)) return [];
  if (nextDate) return [{ text: t('edit.tryFirstDate', { field: t('field.firstDueDate') }) }];
  return firstDate ? [{ text: t('edit.tryNextDate', { field: t('field.nextDueDate') }) }] : [];
}

/** What an edit would do, in the order in which it happens, after anything to beware of. */
export function previewLines(
  locale: Locale,
  preview: Preview | Refusal,
  edit: BillEdit,
  today: Day,
): PreviewLine[] {
  if (preview instanceof Refusal) return [warning(refusalText(locale, preview))];
  const linesOf = (...parts: Lines[]): PreviewLine[] =>
    parts.flatMap((lines) => lines(locale, preview, today)).flatMap((line) => line || []);
  return [
    ...linesOf(countChanges),
    ...otherField(locale, preview, edit),
    ...linesOf(accounts, payments, overdueLines, comingLines),
  ];
}
