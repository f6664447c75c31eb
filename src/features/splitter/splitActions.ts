import { commit, reportUnreadable } from '@/components/commit';
import { confirmLoss } from '@/components/overlay/confirm';
import { showToast } from '@/components/overlay/toast';
import { copyAndSay, shareOrCopy } from '@/components/shareOrCopy';
import type { SplitSource } from '@/components/splitterRoutes';
import { everyDateOf } from '@/domain/bills/periods';
import { dueDateOn } from '@/domain/bills/timeline';
import type { Day } from '@/domain/calendar/day';
import {
  deleteSplit,
  editSplit,
  findSplit,
  preview,
  renamedWithRepayments,
  type Origins,
  type SplitRule,
} from '@/domain/splits/changes';
import { debtsRaised } from '@/domain/splits/debts';
import type { SplitBook } from '@/domain/splits/repayment';
import { tipAndGrand, type Split, type SplitInput } from '@/domain/splits/split';
import { timeZoneStore } from '@/platform/clock';
import { ask } from '@/platform/dialogs';
import { findBill } from '@/state/bills';
import { currentLocale } from '@/state/locale';
import { readSplitBook, readSplitsOfBill, saveSplit } from '@/state/splits';
import { changeWithUndo } from './debtActions';
import { serialsOf, type Original, type SplitDraft } from './SplitDraft';
import { formOfBill } from './splitForm';
import { debtSentence, personName, splitDay, splitTitle } from './splitText';

/** It was saved by 1.1.0, which stored no date, or its date has since been moved or corrected. */
function isOffBillsDates({ billId, dueDate, date }: Split): boolean {
  const [bill, day] = [findBill(billId ?? ''), dueDate ?? date];
  return !(bill && day && dueDateOn(everyDateOf(bill), day));
}

/** Null if the person backs out. */
async function isSplitOfThisDate(split: Split): Promise<boolean | null> {
  const locale = currentLocale();
  const { t, format } = locale;
  const grand = format.money({ amount: tipAndGrand(split).grand, currency: split.currency });
  const day = format.dayWithYear(splitDay(split, timeZoneStore.getState()));
  const answer = await ask({
    title: t('split.maybeSplitBefore'),
    message: format.facts(splitTitle(locale, split), grand, day),
    cancelLabel: t('common.cancel'),
    answers: [
      { value: 'new', label: t('split.new') },
      { value: 'same', label: t('split.openThat') },
    ],
  });
  return answer && answer === 'same';
}

/** Gives the split that this date or payment has already. If it has none, fills the form. */
export async function splitBill(draft: SplitDraft, source: SplitSource): Promise<Split | null> {
  const found = await readSplitsOfBill(source).catch(reportUnreadable);
  if (!found) return null;
  const { same, near, last } = found;
  if (same) {
    showToast(currentLocale().t('split.splitBefore'));
    return same;
  }
  const stray = near.find(isOffBillsDates);
  const isSame = stray !== undefined && (await isSplitOfThisDate(stray));
  if (isSame === false && (await draft.mayReplace())) draft.start(formOfBill(source, last, currentLocale()));
  return (isSame && stray) || null;
}

export async function saveAsNew(draft: SplitDraft, terms: SplitInput, today: Day): Promise<void> {
  const serials = serialsOf(draft.form.getValues());
  // A bill's date or payment stays with the split that was saved for it first.
  const source = draft.original && { dueDate: null, paymentId: null };
  const done = await commit(() => saveSplit({ ...terms, ...source, date: terms.date ?? today }));
  if (!done) return;
  draft.setOriginal({ id: done.result.id, terms, serials });
  showToast(currentLocale().t('split.savedToast'));
}

/** More would not fit a dialog. */
const DEBTS_TO_NAME = 5;

/** Asks only if someone would owe more afterwards. */
async function mayRaiseDebts(before: SplitBook, after: SplitBook, label: string): Promise<boolean> {
  const locale = currentLocale();
  const lines = debtsRaised(before, after).map((debt) =>
    locale.format.facts(debtSentence(locale, debt), debt.group),
  );
  if (lines.length === 0) return true;
  const shown = lines.length > DEBTS_TO_NAME ? [...lines.slice(0, DEBTS_TO_NAME), '…'] : lines;
  const message = [locale.t('split.newDebtText'), ...shown].join('\n');
  return confirmLoss(locale.t, locale.t('split.newDebtTitle'), message, label);
}

/** Asks about each name typed over someone with money paid back. Null if the person backs out. */
async function confirmOrigins(
  book: SplitBook,
  split: Split,
  terms: SplitInput,
  origins: Origins,
): Promise<Origins | null> {
  const locale = currentLocale();
  const { t } = locale;
  const confirmed = [...origins];
  for (const position of renamedWithRepayments(book, split, terms, origins)) {
    const names = {
      name: personName(locale, terms, position),
      before: personName(locale, split, origins[position] ?? 0),
    };
    const answer = await ask({
      title: t('split.samePersonTitle', names),
      message: t('split.samePersonText', names),
      cancelLabel: t('common.cancel'),
      answers: [
        { value: 'someone-else', label: t('split.someoneElse') },
        { value: 'same-person', label: t('split.samePerson') },
      ],
    });
    if (answer === null) return null;
    if (answer === 'someone-else') confirmed[position] = -1;
  }
  return confirmed;
}

export async function saveChanges(
  draft: SplitDraft,
  original: Original,
  terms: SplitInput,
  today: Day,
): Promise<void> {
  const { t } = currentLocale();
  const book = await readSplitBook().catch(reportUnreadable);
  if (!book) return;
  const split = findSplit(book, original.id);
  if (!split) return saveAsNew(draft, terms, today);
  const serials = serialsOf(draft.form.getValues());
  const origins = await confirmOrigins(
    book,
    split,
    terms,
    serials.map((serial) => original.serials.indexOf(serial)),
  );
  if (!origins) return;
  const editInto = (group: string): SplitRule => editSplit(split.id, { ...terms, group }, origins);
  const edit = editInto(terms.group);
  // New shares are meant to change what is owed. Only what the move to another group adds is a surprise.
  const isMoved = terms.group !== split.group;
  if (
    isMoved &&
    !(await mayRaiseDebts(preview(book, editInto(split.group)), preview(book, edit), t('split.saveChanges')))
  )
    return;
  if (
    await changeWithUndo(
      edit,
      () => t('split.updated'),
      () => draft.setOriginal(original),
    )
  )
    draft.setOriginal({ id: split.id, terms, serials });
}

export async function removeSplit(draft: SplitDraft, book: SplitBook, { id }: Split): Promise<void> {
  const { t } = currentLocale();
  if (!(await mayRaiseDebts(book, preview(book, deleteSplit(id)), t('common.delete')))) return;
  const { original } = draft;
  const isInForm = original?.id === id;
  const afterUndo = (): unknown => isInForm && draft.setOriginal(original);
  if ((await changeWithUndo(deleteSplit(id), () => t('split.deleted'), afterUndo)) && isInForm)
    draft.setOriginal(null);
}

function copyToasts(copied: 'copied' | 'copiedInstead'): { copied: string; failed: string } {
  const { t } = currentLocale();
  return { copied: t(`split.${copied}`), failed: t('split.copyFailed') };
}

export const copyMessage = (text: string): Promise<void> => copyAndSay(text, copyToasts('copied'));

export const shareMessage = (text: string): Promise<void> => shareOrCopy(text, copyToasts('copiedInstead'));
