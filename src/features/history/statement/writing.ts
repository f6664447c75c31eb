import type { ReportProgress } from '@/domain/backup/backup';
import type { StatementRow } from '@/domain/history/statement';
import type { Locale } from '@/i18n/locale';

/** How a statement is put into words, as a page or as CSV. */
export interface Writing {
  locale: Locale;
  withNotes: boolean;
  report?: ReportProgress;
}

const ROWS_PER_STEP = 250;

/** Maps the rows a few at a time, so that the progress can be drawn in between. */
export async function writeRows<Written>(
  rows: readonly StatementRow[],
  write: (row: StatementRow) => Written,
  report?: ReportProgress,
): Promise<Written[]> {
  const written: Written[] = [];
  while (written.length < rows.length) {
    written.push(...rows.slice(written.length, written.length + ROWS_PER_STEP).map(write));
    await report?.(written.length / rows.length);
  }
  return written;
}
