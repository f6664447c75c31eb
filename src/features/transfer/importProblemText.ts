import type { Cause, ImportProblem } from '@/domain/csv/importError';
import { MAX_IMPORT_MEGABYTES } from '@/domain/csv/limits';
import type { Locale } from '@/i18n/locale';
import { amountProblemText, refusalText } from '@/i18n/phrases';
import { excerpt, isMatchable, meaningName } from './columnNames';

export function causeText(locale: Locale, cause: Cause): string {
  const { t, format } = locale;
  switch (cause.is) {
    case 'amount':
      return amountProblemText(locale, cause.problem, cause.currency);
    case 'tooLong':
      return t('problem.tooLong', { count: cause.max });
    case 'badCount':
      return t('problem.repeatRange', { min: 1, max: cause.max });
    case 'notOneOf':
      return t('importProblem.notOneOf', { words: format.facts(...cause.accepted) });
    case 'refused':
      return refusalText(locale, cause.refusal);
    case 'badRepeat':
      return t('importProblem.badRepeat', {
        named: t('repeat.once.year'),
        counted: t('repeat.every.month', { count: 3 }),
      });
    case 'offDays':
      return t('problem.offRules');
    case 'badDate':
    case 'ambiguousDate':
      return t(`importProblem.${cause.is}`, { example: format.digits('2027-03-31') });
    case 'tooBig':
      return t('importProblem.tooBig', { megabytes: MAX_IMPORT_MEGABYTES });
    case 'paidInFuture':
      return t('refusal.paidInFuture');
    default:
      return t(`importProblem.${cause.is}`);
  }
}

/** Where the problem is, and what would be accepted. */
export function importProblemText(
  locale: Locale,
  { file, row, column, field, value, cause }: ImportProblem,
): { place: string; cause: string } {
  const { t, format } = locale;
  // Where the file has no header for it, the app's own name says which value is meant.
  const ownName = isMatchable(field) ? meaningName(locale, field) : undefined;
  const [name, shown] = [column ? excerpt(column) : ownName, value && excerpt(value)];
  const cell = name && shown ? t('common.nameAndValue', { name, value: shown }) : (name ?? shown);
  const parts = [file, row === undefined ? undefined : t('transfer.row', { number: row }), cell];
  return { place: format.facts(...parts), cause: causeText(locale, cause) };
}
