import { unparse } from 'papaparse';
import { BYTE_ORDER_MARK, SAFE_FOR_SPREADSHEETS } from '@/domain/csv/formulaGuard';
import { feeOf, type Statement, type StatementRow } from '@/domain/history/statement';
import { decimalsOf } from '@/domain/money/currency';
import { toDecimalString, type Money } from '@/domain/money/money';
import { daysLate, moneyOf, statusOf } from '@/domain/payments/payment';
import type { Locale } from '@/i18n/locale';
import { categoryName } from '@/i18n/phrases';
import { writeRows, type Writing } from './writing';

type Column = [heading: string, cell: (row: StatementRow) => string | false | null | undefined];

const figure = (money: Money | undefined): string =>
  money?.amount ? toDecimalString(money.amount, decimalsOf(money.currency)) : '';

/** Words are in the app's language. Dates and amounts are plain, so that any spreadsheet can sort and add them. */
function columnsOf(locale: Locale): Column[] {
  const { t } = locale;
  const [automatic, estimate] = [t('payment.automatic'), t('statement.estimate')];
  return [
    [t('field.dueDate'), ({ dueDate }) => dueDate],
    [t('filter.bill'), ({ bill }) => bill.name],
    [t('field.category'), ({ bill }) => categoryName(locale, bill.categoryId)],
    [t('payment.paidDate'), ({ payment }) => payment?.paidDate],
    [t('statement.amountPaid'), ({ payment }) => figure(payment && moneyOf(payment))],
    [t('statement.feesIncluded'), ({ payment }) => figure(payment && feeOf(payment))],
    [t('statement.owed'), ({ owed }) => figure(owed)],
    [t('field.currency'), ({ payment, owed }) => (payment ?? owed).currency],
    [
      t('filter.status'),
      ({ payment }) => (payment ? t(`status.${statusOf(payment)}`) : t('statement.overdue')),
    ],
    [
      t('statement.daysLate'),
      ({ payment }) => payment && statusOf(payment) === 'late' && String(daysLate(payment)),
    ],
    [automatic, ({ payment }) => payment?.isAutomatic && automatic],
    [estimate, ({ payment, owed }) => (payment ?? owed).isEstimate && estimate],
  ];
}

export async function statementAsCsv(
  { rows }: Statement,
  { locale, withNotes, report }: Writing,
): Promise<string> {
  const columns = columnsOf(locale);
  if (withNotes) columns.push([locale.t('statement.note'), ({ payment }) => payment?.note]);
  const lineOf = (cells: string[]): string => `${unparse([cells], SAFE_FOR_SPREADSHEETS)}\r\n`;
  const lines = await writeRows(rows, (row) => lineOf(columns.map(([, cell]) => cell(row) || '')), report);
  return BYTE_ORDER_MARK + lineOf(columns.map(([heading]) => heading)) + lines.join('');
}
