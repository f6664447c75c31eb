import { reportUnreadable } from '@/components/commit';
import { openSheet } from '@/components/overlay/sheets';
import { overdueWindow, owedIn } from '@/domain/bills/schedule';
import { countDueDates, startTimeline } from '@/domain/bills/timeline';
import { changesDates, changesWhatIsOwed, type BillEdit } from '@/domain/editing/edit';
import { needsAnswer } from '@/domain/editing/editBill';
import { previewEdit } from '@/domain/editing/preview';
import { billOf, type BillLedger } from '@/domain/ledger/ledger';
import { today } from '@/platform/clock';
import { findBill, readLedger } from '@/state/bills';
import { changesBetween, newBillOf, termsOf, type BillDraft } from './billDraft';
import type { OpenedBill } from './billForm';
import { askAboutEarlierDates } from './earlierDates';
import { EditQuestion } from './question/EditQuestion';
import { storeEdit, storeNewBill } from './storeBill';

const SIMPLY = { kind: 'simply' } as const;

async function saveNewBill(draft: BillDraft): Promise<boolean> {
  const day = today();
  const bill = newBillOf(draft, day);
  const count = Math.min(countDueDates(bill, overdueWindow(day)), bill.instalments ?? Infinity);
  const earlier = await askAboutEarlierDates(count, { startsAutopay: draft.autopay, hasNewStart: true });
  if (earlier === null) return false;
  const terms = { ...termsOf(draft.dates, draft.price), startsToday: earlier === 'notOwed' };
  const autopayFrom = earlier === 'paid' ? terms.dueDate : bill.autopayFrom;
  return storeNewBill({ ...bill, ...startTimeline(terms, day), autopayFrom });
}

/** False also while the question is open, which then stores the edit itself. */
async function saveWithPayments(ledger: BillLedger, typed: BillEdit, onStored: () => void): Promise<boolean> {
  const day = today();
  const asks = needsAnswer(ledger, typed, day);
  const bill = (!asks && previewEdit(ledger, typed, SIMPLY, day)?.bill) || billOf(ledger);
  const hasNewStart = !asks && changesDates(typed);
  const earlier = await askAboutEarlierDates(owedIn(bill, overdueWindow(day)).count, {
    startsAutopay: typed.autopay === 'fromToday' || (hasNewStart && bill.autopayFrom !== null),
    hasNewStart,
  });
  if (earlier === null) return false;
  const edit: BillEdit = earlier === 'paid' ? { ...typed, autopay: 'withOpenDates' } : typed;
  if (!asks) return storeEdit(bill.id, edit, { ...SIMPLY, startsToday: earlier === 'notOwed' });
  openSheet(<EditQuestion opened={ledger} edit={edit} onStored={onStored} />);
  return false;
}

async function saveEdit(
  { bill, draft: opened }: OpenedBill,
  draft: BillDraft,
  onStored: () => void,
): Promise<boolean> {
  const edit = changesBetween(opened, draft);
  if (Object.keys(edit).length === 0) return true;
  const mayAsk = changesWhatIsOwed(edit) || edit.autopay === 'fromToday';
  // The write is what reports a bill that has been deleted meanwhile.
  if (!mayAsk || !findBill(bill.id)) return storeEdit(bill.id, edit, SIMPLY);
  const ledger = await readLedger(bill.id).catch(reportUnreadable);
  return ledger !== null && saveWithPayments(ledger, edit, onStored);
}

/** Asks what needs asking and stores the bill. `onStored` is not called if the person backs out or the write fails. */
export async function saveBill(
  opened: OpenedBill | null,
  draft: BillDraft,
  onStored: () => void,
): Promise<void> {
  if (await (opened ? saveEdit(opened, draft, onStored) : saveNewBill(draft))) onStored();
}
