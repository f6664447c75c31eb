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
import { currentReading, draftStore, mayReplaceDraft, setOriginal, startDraft, type Original } from './draft';
import { formOfBill } from './splitForm';

export async function splitBill(source: SplitSource): Promise<void> {
  if (!(await mayReplaceDraft())) return;
  const last = await readLastSplitOfBill(source.billId).catch(reportUnreadable);
  startDraft(formOfBill(source, last, currentLocale()));
}

/** By the time that a write ends or is undone, the form may have been started again, for another split. */
function tieToThisDraft(): (original: Original | null) => void {
  const { serial } = draftStore.getState();
  return (original) => draftStore.getState().serial === serial && setOriginal(original);
}

export async function saveAsNew(terms: SplitInput): Promise<void> {
  const [tie, { serials }] = [tieToThisDraft(), currentReading()];
  const done = await commit(() => saveSplit(terms));
  if (!done) return;
  tie({ id: done.result.id, terms, serials });
  showToast(currentLocale().t('split.savedToast'));
}

export async function saveChanges(original: Original, terms: SplitInput): Promise<void> {
  const [tie, { serials }] = [tieToThisDraft(), currentReading()];
  const origins = serials.map((serial) => original.serials.indexOf(serial));
  const done = await commit(() => changeSplit(original.id, (split) => withTerms(split, terms, origins)));
  if (!done) return;
  const before = done.result;
  if (!before) return saveAsNew(terms);
  tie({ id: original.id, terms, serials });
  const undo = (): Promise<unknown> => changeSplit(before.id, () => before).then(() => tie(original));
  showToast(currentLocale().t('split.updated'), { onUndo: () => void commit(undo) });
}

export async function removeSplit(split: Split): Promise<void> {
  const [tie, { original }] = [tieToThisDraft(), draftStore.getState()];
  const isInForm = original?.id === split.id;
  if (!(await commit(() => deleteSplit(split.id)))) return;
  if (isInForm) tie(null);
  const undo = (): Promise<unknown> => restoreSplit(split).then(() => isInForm && tie(original));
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
