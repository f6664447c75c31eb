import type { ReportProgress } from '../backup/backup';
import { planRestore } from '../backup/planRestore';
import { planLists, type ListPlan } from '../listImport/planLists';
import type { Answers } from '../listImport/questions';
import type { ListSource } from '../listImport/readers';
import type { OpenedFiles } from './openImport';

/** All that a plan is made from, but for the person's answers. */
export type ImportSource = OpenedFiles & ListSource;

/** A restore is shown as a list that leaves nothing to review. */
export type ImportPlan = ListPlan;

export const isAnswered = ({ questions }: ImportPlan): boolean =>
  questions.every(({ answer }) => answer !== undefined);

/** What the files would add to what is stored, given the answers so far. */
export async function planImport(
  source: ImportSource,
  answers: Answers,
  report?: ReportProgress,
): Promise<ImportPlan> {
  const plan =
    source.tables.length > 0
      ? await planLists(source, answers, report)
      : {
          ...(await planRestore(source.exports, source.stored, report)),
          layouts: [],
          listed: [],
          leftOut: [],
          questions: [],
        };
  return { ...plan, problems: [...source.problems, ...plan.problems] };
}
