import { byId, partOf, type ReportProgress } from '../backup/backup';
import type { ImportProblem } from '../csv/importError';
import { ListReading, type ListReview } from '../listImport/ListReading';
import type { Answers } from '../listImport/questions';
import type { ListSource } from '../listImport/readers';
import { Draft, type Changes } from '../restore/Draft';
import { FileRecords } from '../restore/FileRecords';
import { gatherExports, planRestore, type Difference } from '../restore/planRestore';
import type { OpenedFiles } from './openImport';

/** All that a plan is made from, but for the person's answers. */
export type ImportSource = OpenedFiles & ListSource;

export interface ImportPlan extends Changes, ListReview {
  differences: Difference[];
  /** The files and rows that cannot be imported. The rest can be without them. */
  problems: ImportProblem[];
}

export const isAnswered = ({ questions, differences }: ImportPlan): boolean =>
  [...questions, ...differences].every(({ answer }) => answer !== undefined);

/** What the files would change, given the answers so far. */
export async function planImport(
  source: ImportSource,
  answers: Answers,
  report?: ReportProgress,
): Promise<ImportPlan> {
  const problems = [...source.problems];
  const draft = new Draft(source.stored);
  const records = new FileRecords(byId(source.stored.bills));
  const lists = new ListReading(source, answers, problems);

  // Exported rows come first, so that typed ones can speak of their bills.
  await gatherExports(source.exports, records, problems, partOf(report, 0, 0.5));
  await lists.gatherExportedRows(records, partOf(report, 0, 0.5));
  const differences = await planRestore(records, draft, answers, partOf(report, 0.5, 0.8));
  const review = await lists.addTypedRows(draft, partOf(report, 0.8, 1));
  return { ...draft.changes(), ...review, differences, problems };
}
