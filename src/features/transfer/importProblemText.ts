import type { ImportProblem } from '@/domain/csv/importError';
import { MAX_IMPORT_MEGABYTES } from '@/domain/csv/planImport';
import { REPEAT_RANGE } from '@/domain/repeat';
import type { Locale } from '@/i18n/locale';
import { amountProblemText } from '@/i18n/phrases';

const VALUE_SHOWN = 60;

function causeText(locale: Locale, cause: ImportProblem['cause']): string {
  const { t } = locale;
  if ('amount' in cause) return amountProblemText(locale, cause.amount, cause.currency);
  if ('file' in cause) return t(`importProblem.${cause.file}`, { megabytes: MAX_IMPORT_MEGABYTES });
  if (cause.row === 'badRepeat') return t('problem.repeatRange', REPEAT_RANGE);
  return cause.row === 'paidInFuture' ? t('refusal.paidInFuture') : t(`importProblem.${cause.row}`);
}

/** Where the problem is, and what it is. */
export function importProblemText(
  locale: Locale,
  { file, row, column, value, cause }: ImportProblem,
): { place: string; cause: string } {
  const { t, format } = locale;
  const cell =
    column && value ? t('common.nameAndValue', { name: column, value: value.slice(0, VALUE_SHOWN) }) : column;
  const parts = [file, row === undefined ? undefined : t('transfer.row', { number: row }), cell];
  return { place: format.facts(...parts.flatMap((part) => part ?? [])), cause: causeText(locale, cause) };
}
