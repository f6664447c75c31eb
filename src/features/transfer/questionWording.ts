import { repeatParts } from '@/components/billWords';
import type { ReminderOffset } from '@/domain/bills/bill';
import { repeatOf, type RepeatUnit } from '@/domain/bills/repeat';
import { lastPeriod } from '@/domain/bills/timeline';
import type { Matchable } from '@/domain/listImport/columnScores';
import { NONE, type Question } from '@/domain/listImport/questions';
import { termsOfReading } from '@/domain/listImport/readRemarks';
import { readCycle } from '@/domain/listImport/repeatSpellings';
import { importWords } from '@/i18n/importWords';
import type { Locale } from '@/i18n/locale';
import { pastDatesWording } from '@/i18n/pastDatesWording';
import { offsetName } from '@/i18n/phrases';
import { excerpt, firstValue, headerName, meaningName } from './columnNames';

export interface Wording {
  title: string;
  text?: string;
  titleOf: (option: string) => string;
}

/** The answers that mean the same whatever the question. */
const ANSWERS = {
  yes: 'importAnswer.yes',
  no: 'importAnswer.no',
  next: 'importAnswer.next',
  one: 'importAnswer.one',
  ends: 'importAnswer.ends',
  update: 'importAnswer.update',
  leaveOut: 'importAnswer.leaveOut',
  separate: 'importQuestion.separateBills',
  none: 'importReview.none',
  bill: 'filter.bill',
  income: 'importReview.reason.income',
  active: 'importField.active',
  paid: 'status.paid',
  skipped: 'status.skipped',
  overdue: 'dashboard.overdue',
  unpaid: 'bill.endKeep',
  owed: 'bill.endKeep',
  paused: 'bill.paused',
  finished: 'bill.finished',
  autopay: 'bill.autopay',
  manual: 'filter.byHand',
  endless: 'editor.end.never',
  partial: 'payment.rest.partial',
  settles: 'payment.rest.settles',
} as const;

/** One of those, a first date, an end, a rule for dates, a repeat, or days of reminders. */
function answerName(locale: Locale, option: string): string {
  const { t, format } = locale;
  if (option in ANSWERS) return t(ANSWERS[option as keyof typeof ANSWERS]);
  const { firstDueDate, endsOn, instalments, ...rules } = termsOfReading(option);
  const due =
    firstDueDate &&
    t('common.nameAndValue', { name: t('field.nextDueDate'), value: format.dayWithYear(firstDueDate) });
  const until = endsOn && t('schedule.until', { date: format.dayWithYear(endsOn) });
  if (due ?? until) return format.facts(due, until);
  if (instalments) return t('schedule.instalments', { count: instalments });
  if (rules.months ?? rules.weekdayOfMonth)
    return repeatParts(locale, repeatOf({ repeatUnit: 'month', repeatEvery: 1, ...rules })).at(-1) ?? '';
  const cycle = readCycle(option, importWords);
  if (!cycle)
    return format.facts(
      ...option.split(' ').map((days) => offsetName(locale, Number(days) as ReminderOffset)),
    );
  if (cycle.isTwiceMonthly) return t('editor.twice');
  const repeatUnit = cycle.isOnce ? 'once' : cycle.unit;
  const repeat = repeatOf({ repeatUnit, repeatEvery: cycle.every, daysOfMonth: cycle.days });
  return format.facts(...repeatParts(locale, repeat));
}

export function wordingOf(locale: Locale, question: Question): Wording {
  const { t, format } = locale;
  const titleOf = (option: string): string => answerName(locale, option);
  const word = 'word' in question && question.word !== undefined ? excerpt(question.word) : '';
  const quoted = (value: string): string => t('common.nameAndValue', { name: t('restore.file'), value });
  switch (question.topic) {
    case 'column': {
      const { table, column } = question;
      const nameOf = (at: number): string =>
        format.facts(headerName(locale, table, at), firstValue(table, at));
      return {
        title: t('importQuestion.column', { name: meaningName(locale, column) }),
        text: format.userText(table.file),
        titleOf: (option) => (option === NONE ? titleOf(option) : nameOf(Number(option))),
      };
    }
    case 'unused':
      return {
        title: t('importQuestion.unused', { name: headerName(locale, question.table, question.position) }),
        text: quoted(firstValue(question.table, question.position)),
        titleOf: (option) =>
          option === NONE ? t('importReview.unused') : meaningName(locale, option as Matchable),
      };
    case 'dateOrder':
      return {
        title: t('importQuestion.dateOrder', { example: question.example }),
        titleOf: (option) => format.dayWithYear(question.days.get(option) ?? ''),
      };
    case 'currency':
      return {
        title: word ? t('importQuestion.currency', { sign: word }) : t('importQuestion.unmarked'),
        titleOf: (code) => code,
      };
    case 'repeat':
      return { title: t('importQuestion.repeat'), text: word && quoted(word), titleOf };
    case 'word':
      return { title: t('importQuestion.word', { word }), text: format.userText(question.header), titleOf };
    case 'heading':
      return { title: t('importQuestion.word', { word }), titleOf };
    case 'scale':
      return {
        title: t('importQuestion.word', { word }),
        titleOf: (scale) => `× ${format.number(Number(scale))}`,
      };
    case 'eachPayment':
      return {
        title: t('importQuestion.eachPayment', { name: [...question.names][0] }),
        text: quoted(word),
        titleOf: (amount) => format.money({ amount: Number(amount), currency: question.currency }),
      };
    case 'unit':
      return {
        title: t('importQuestion.unit', { word }),
        titleOf: (unit) =>
          t(unit === 'perYear' ? 'importAnswer.perYear' : `repeat.unit.${unit as RepeatUnit}`),
      };
    case 'update': {
      const terms = lastPeriod(question.stored);
      const text = format.facts(format.money(terms), ...repeatParts(locale, terms));
      return { title: t('importQuestion.update', { name: question.stored.name }), text, titleOf };
    }
    case 'sameBill':
      return { title: t('importQuestion.sameBill', { name: [...question.names][0] }), titleOf };
    case 'negative':
      return {
        title: t('importQuestion.negative'),
        titleOf: (option) =>
          t(option === 'yes' ? 'importQuestion.negativeOnes' : 'importQuestion.positiveOnes'),
      };
    case 'pastDates':
      return pastDatesWording(locale, question.count);
    default:
      return { title: t(`importQuestion.${question.topic}`), titleOf };
  }
}

const SHOWN = 5;

/** The first few, and how many more there are. */
export const firstFew = <Item>(
  { t }: Locale,
  items: readonly Item[],
  nameOf: (item: Item) => string,
): string[] => [
  ...items.slice(0, SHOWN).map(nameOf),
  ...(items.length > SHOWN ? [t('importReview.more', { number: items.length - SHOWN })] : []),
];
