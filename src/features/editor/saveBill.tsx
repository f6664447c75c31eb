// What Save does: it asks what has two readings, and then makes one write.
import { reportUnreadable } from '@/components/commit';
import { openSheet } from '@/components/overlay/sheets';
import { fromToday } from '@/domain/bills/periods';
import { overdueWindow, owedIn } from '@/domain/bills/schedule';
import { countDueDates, nthDueDate } from '@/domain/bills/timeline';
import {
  changesDates,
  changesEnd,
  changesTerms,
  changesWhatIsOwed,
  type BillEdit,
} from '@/domain/editing/edit';
import { autopayAfterEnd, editBill } from '@/domain/editing/editBill';
import { previewOf, reachesThePast } from '@/domain/editing/preview';
import { dryRun } from '@/domain/ledger/finishWrite';
import type { BillLedger } from '@/domain/ledger/ledger';
import { attempt, Refusal } from '@/domain/ledger/refusal';
import { billOf } from '@/domain/ledger/standing';
import { today } from '@/platform/clock';
import { ask } from '@/platform/dialogs';
import { findBill, readLedger } from '@/state/bills';
import { currentLocale } from '@/state/locale';
import { asTyped, changesBetween, dateChanges, newBillOf, type BillDraft } from './billDraft';
import type { OpenedBill } from './billForm';
import { askAboutEarlierDates } from './earlierDates';
import { EditQuestion } from './question/EditQuestion';
import { storeEdit, storeNewBill } from './storeBill';

export interface SaveEvents {
  /** Not called if the person backs out or the write fails. */
  onStored: () => void;
  /** The date's field is already showing why. */
  onDateRefused: () => void;
}

async function saveNewBill(draft: BillDraft, { onStored, onDateRefused }: SaveEvents): Promise<void> {
  const day = today();
  const bill = attempt(() => newBillOf(draft, day));
  if (bill instanceof Refusal) return onDateRefused();
  const count = Math.min(countDueDates(bill, overdueWindow(day)), bill.instalments ?? Infinity);
  const earlier = await askAboutEarlierDates(count, { startsAutopay: draft.autopay, hasNewStart: true });
  if (earlier === null) return;
  const autopayFrom = earlier === 'paid' ? (nthDueDate(bill, 0)?.dueDate ?? day) : bill.autopayFrom;
  await storeNewBill({ ...(earlier === 'notOwed' ? fromToday(bill, day) : bill), autopayFrom }, onStored);
}

/** Whether to remove automatic payments that a new end leaves behind. Null when the person backs out. */
async function askAboutLaterAutopay(count: number): Promise<boolean | null> {
  if (count === 0) return false;
  const { t } = currentLocale();
  const answer = await ask({
    title: t('editor.laterAutopayTitle'),
    message: t('editor.laterAutopayText', { number: count }),
    cancelLabel: t('common.cancel'),
    answers: [
      { value: 'keep', label: t('editor.laterAutopayKeep') },
      { value: 'remove', label: t('editor.laterAutopayRemove') },
    ],
  });
  return answer && answer === 'remove';
}

/** Adds the answers about autopay and past dates. `changed` is the ledger on its new dates. Null when the person backs out. */
async function withAnswers(typed: BillEdit, changed: BillLedger, hasPast: boolean): Promise<BillEdit | null> {
  const bill = billOf(changed);
  const hasNewStart = !hasPast && changesDates(typed);
  const earlier = await askAboutEarlierDates(owedIn(bill, overdueWindow(today())).count, {
    startsAutopay:
      typed.autopay === 'fromToday' || (hasNewStart && bill.autopayFrom !== null && !typed.autopay),
    hasNewStart,
  });
  if (earlier === null) return null;
  const dropsLaterAutopay = await askAboutLaterAutopay(
    changesEnd(typed) ? autopayAfterEnd(changed).length : 0,
  );
  if (dropsLaterAutopay === null) return null;
  const autopay = earlier === 'paid' ? 'withOpenDates' : typed.autopay;
  return { ...typed, autopay, dropsLaterAutopay, startsToday: earlier === 'notOwed' };
}

async function saveEdit(
  { bill, draft: opened, hasPast }: OpenedBill,
  draft: BillDraft,
  events: SaveEvents,
): Promise<void> {
  const typed = changesBetween(opened, draft);
  const store = async (edit: BillEdit): Promise<void> =>
    void ((await storeEdit(bill.id, edit)) && events.onStored());
  const mayAsk = changesWhatIsOwed(typed) || typed.autopay === 'fromToday';
  if (!mayAsk) return typed.details || typed.autopay ? store(typed) : events.onStored();
  // The write is what reports a bill that has been deleted meanwhile.
  if (!findBill(bill.id)) return store(typed);

  const ledger = await readLedger(bill.id).catch(reportUnreadable);
  if (!ledger) return;
  const day = today();
  const newDates = editBill(asTyped(dateChanges(opened.dates, draft.dates)));
  const outcome = attempt(() => dryRun(ledger, newDates, day));
  const isAsked = hasPast && changesTerms(typed);
  if (outcome instanceof Refusal && (!isAsked || typed.firstDate || typed.nextDate))
    return events.onDateRefused();

  const changed = outcome instanceof Refusal ? ledger : outcome;
  const edit = await withAnswers(typed, changed, hasPast);
  if (!edit) return;
  const isShownFirst =
    hasPast && (isAsked || changesDates(edit) || reachesThePast(previewOf(ledger, changed, day)));
  if (!isShownFirst) return store(edit);
  openSheet(<EditQuestion opened={ledger} edit={edit} onStored={events.onStored} />);
}

export const saveBill = (opened: OpenedBill | null, draft: BillDraft, events: SaveEvents): Promise<void> =>
  opened ? saveEdit(opened, draft, events) : saveNewBill(draft, events);
