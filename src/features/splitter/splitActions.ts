import { commit, reportUnreadable } from '@/components/commit';
import { showToast } from '@/components/overlay/toast';
import { copyAndSay, shareOrCopy } from '@/components/shareOrCopy';
import type { SplitSource } from '@/components/splitterRoutes';
import { withPayer, withTerms, type Debt } from '@/domain/splits/debts';
import type { Split, SplitInput } from '@/domain/splits/split';
import { currentLocale } from '@/state/locale';
import {
  changeSplit,
  deleteSplit,
  readLastSplitOfBill,
  restoreSplit,
  saveSplit,
  setDebtPaid,
} from '@/state/splits';
import { serialsOf, type Original, type SplitDraft } from './SplitDraft';
import { formOfBill } from './splitForm';

export async function splitBill(draft: SplitDraft, source: SplitSource): Promise<void> {
  if (!(await draft.mayReplace())) return;
  const last = await readLastSplitOfBill(source.billId).catch(reportUnreadable);
  draft.start(formOfBill(source, last, currentLocale()));
}

export async function saveAsNew(draft: SplitDraft, terms: SplitInput): Promise<void> {
  const serials = serialsOf(draft.form.getValues());
  const done = await commit(() => saveSplit(terms));
  if (!done) return;
  draft.setOriginal({ id: done.result.id, terms, serials });
  showToast(currentLocale().t('split.savedToast'));
}

export async function saveChanges(draft: SplitDraft, original: Original, terms: SplitInput): Promise<void> {
  const serials = serialsOf(draft.form.getValues());
  const origins = serials.map((serial) => original.serials.indexOf(serial));
  const done = await commit(() => changeSplit(original.id, (split) => withTerms(split, terms, origins)));
  if (!done) return;
  const before = done.result;
  if (!before) return saveAsNew(draft, terms);
  draft.setOriginal({ id: original.id, terms, serials });
  const undo = (): Promise<unknown> =>
    changeSplit(before.id, () => before).then(() => draft.setOriginal(original));
  showToast(currentLocale().t('split.updated'), { onUndo: () => void commit(undo) });
}

export async function removeSplit(draft: SplitDraft, split: Split): Promise<void> {
  const { original } = draft;
  const isInForm = original?.id === split.id;
  if (!(await commit(() => deleteSplit(split.id)))) return;
  if (isInForm) draft.setOriginal(null);
  const undo = (): Promise<unknown> =>
    restoreSplit(split).then(() => isInForm && draft.setOriginal(original));
  showToast(currentLocale().t('split.deleted'), { onUndo: () => void commit(undo) });
}

/** Offers Undo where the new payer, or none, takes a tick away. */
export async function choosePayer(id: string, paidBy: number | null): Promise<void> {
  const before = (await commit(() => changeSplit(id, (split) => withPayer(split, paidBy))))?.result;
  if (before?.people.some(({ hasPaidBack }, position) => hasPaidBack && (paidBy ?? position) === position)) {
    const undo = (): Promise<unknown> => changeSplit(id, () => before);
    showToast(currentLocale().t('split.payerChanged'), { onUndo: () => void commit(undo) });
  }
}

export async function settleDebt(debt: Debt, confirmation: string): Promise<void> {
  if (await commit(() => setDebtPaid(debt, true)))
    showToast(confirmation, { onUndo: () => void commit(() => setDebtPaid(debt, false)) });
}

function copyToasts(copied: 'copied' | 'copiedInstead'): { copied: string; failed: string } {
  const { t } = currentLocale();
  return { copied: t(`split.${copied}`), failed: t('split.copyFailed') };
}

export const copyMessage = (text: string): Promise<void> => copyAndSay(text, copyToasts('copied'));

export const shareMessage = (text: string): Promise<void> => shareOrCopy(text, copyToasts('copiedInstead'));
