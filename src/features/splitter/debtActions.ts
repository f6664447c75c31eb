import { commit } from '@/components/commit';
import { showToast } from '@/components/overlay/toast';
import type { Day } from '@/domain/calendar/day';
import {
  deleteRepayment,
  repayDebt,
  setPayer,
  toggleTick,
  type SplitChange,
  type SplitRule,
} from '@/domain/splits/changes';
import type { Debt } from '@/domain/splits/debts';
import { currentLocale } from '@/state/locale';
import { changeSplits, revertSplitChange } from '@/state/splits';
import { repaymentSentence } from './splitText';

/** Applies a rule, and says what it did in a toast with Undo. Gives nothing if the write failed. */
export async function changeWithUndo(
  rule: SplitRule,
  describe: (change: SplitChange) => string | false,
  afterUndo?: () => unknown,
): Promise<SplitChange | undefined> {
  const change = (await commit(() => changeSplits(rule)))?.result;
  const message = change && describe(change);
  if (message)
    showToast(message, { onUndo: () => void commit(() => revertSplitChange(change).then(afterUndo)) });
  return change;
}

function describeRepayments({ added, removed }: SplitChange): string | false {
  const locale = currentLocale();
  const [made] = added.repayments;
  if (made) return repaymentSentence(locale, made);
  return removed.repayments.length > 0 && locale.t('split.repaymentDeleted');
}

export const repay = (debt: Debt, amount: number, paidOn: Day): Promise<unknown> =>
  changeWithUndo(repayDebt(debt, amount, paidOn), describeRepayments);

export const tick = (splitId: string, position: number): Promise<unknown> =>
  changeWithUndo(toggleTick(splitId, position), describeRepayments);

export const removeRepayment = (id: string): Promise<unknown> =>
  changeWithUndo(deleteRepayment(id), describeRepayments);

/** Offers Undo where it replaces another payer. */
export const choosePayer = (id: string, paidBy: number | null): Promise<unknown> =>
  changeWithUndo(
    setPayer(id, paidBy),
    ({ removed }) =>
      removed.splits.some((split) => split.paidBy !== null) && currentLocale().t('split.payerChanged'),
  );
