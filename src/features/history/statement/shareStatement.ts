import { closeSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import type { RecordScope } from '@/domain/history/onTimeRecord';
import { buildStatement, MAX_STATEMENT_ROWS, type StatementFormat } from '@/domain/history/statement';
import { today } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import { writeExport, type ExportedFile } from '@/platform/files';
import { writeDocument } from '@/platform/print';
import { countStatementRows, readStatement } from '@/state/historyReads';
import { currentLocale } from '@/state/locale';
import { settingsStore } from '@/state/settings';
import { stage, type ShowProgress } from '../../transfer/progress';
import { statementAsCsv } from './statementCsv';
import { statementAsPage } from './statementPage';

interface StatementChoice {
  scope: RecordScope;
  format: StatementFormat;
  withNotes: boolean;
}

/** How full the bar is once the payments are read, and once the text is written. Printing fills the rest. */
const [READ, WRITTEN] = [0.15, 0.7];

async function writeStatement(
  { scope, format, withNotes }: StatementChoice,
  show: ShowProgress,
): Promise<ExportedFile> {
  const locale = currentLocale();
  const statement = buildStatement(await readStatement(scope), scope, {
    today: today(),
    defaultCurrency: settingsStore.getState().currency,
    compareNames: locale.format.compareNames,
  });
  const { range } = scope;
  const name = `payment-record-${range ? `${range.from}-to-${range.to}` : statement.today}`;
  const writing = { locale, withNotes, report: stage(show, READ, WRITTEN) };
  if (format === 'csv') return writeExport(`${name}.csv`, await statementAsCsv(statement, writing));
  const page = await statementAsPage(statement, writing);
  show(WRITTEN);
  return writeDocument(name, page, locale.format.locale);
}

function reportFailure(error: unknown): void {
  noteError('export', error);
  showToast(currentLocale().t('statement.failed'), { isError: true });
}

/** A failure leaves the sheet open, with its choices. */
export async function shareStatement(choice: StatementChoice, show: ShowProgress): Promise<void> {
  show(0);
  try {
    // The sheet's own count may still be on its way.
    if ((await countStatementRows(choice.scope, today())) > MAX_STATEMENT_ROWS[choice.format]) return;
    const file = await writeStatement(choice, show);
    closeSheet();
    // Nothing waits for the system's share sheet, which may never report that it has closed.
    file.share().catch(reportFailure);
  } catch (error) {
    reportFailure(error);
  }
}
