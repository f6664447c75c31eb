import { commit, commitWithUndo } from '@/components/commit';
import { showToast } from '@/components/overlay/toast';
import { isPaidAutomatically } from '@/domain/bills/bill';
import { billStatus } from '@/domain/bills/present';
import type { BillEdit } from '@/domain/editing/edit';
import { editBill } from '@/domain/editing/editBill';
import type { BillChange } from '@/domain/ledger/ledger';
import { today } from '@/platform/clock';
import { addBill, changeBill, type NewBill } from '@/state/bills';
import { currentLocale } from '@/state/locale';
import { askAtFirstBill } from '../reminders/permission';

/** A bill that is paused, finished or due far ahead is not on Home, and must not seem to have vanished. */
function describeSave([change]: BillChange[]): string {
  const { t, format } = currentLocale();
  const bill = change?.after;
  if (bill && billStatus(bill, today()) === 'paused') return t('editor.savedPaused');
  if (!bill?.nextDueDate) return t('editor.savedFinished');
  const date = format.dayWithYear(bill.nextDueDate);
  if (change && change.added.length > change.removed.length) return t('editor.savedRecorded', { date });
  return isPaidAutomatically(bill, bill.nextDueDate)
    ? t('editor.savedAutopay', { date })
    : t('editor.saved', { date });
}

export async function storeNewBill(bill: NewBill, onStored: () => void): Promise<void> {
  const done = await commit(() => addBill(bill, onStored));
  if (!done) return;
  showToast(describeSave(done.result));
  if (bill.reminderOffsets.length > 0) void askAtFirstBill();
}

export async function storeEdit(id: string, edit: BillEdit): Promise<boolean> {
  const isStored = await commitWithUndo(() => changeBill(id, editBill(edit)), describeSave);
  if (isStored && edit.details?.reminderOffsets?.length) void askAtFirstBill();
  return isStored;
}
