import { confirmLoss } from '@/components/overlay/confirm';
import { showToast } from '@/components/overlay/toast';
import { amend, billOf } from '@/domain/ledger';
import { addBill, changeBill, deleteBill as deleteStoredBill, readLedger } from '@/state/bills';
import { ORDINARY_BILL, type Bill } from '@/domain/bill';
import { addDays } from '@/domain/day';
import { changesDates, editTimeline } from '@/domain/billEdit';
import { dueDates, startTimeline, type Terms } from '@/domain/timeline';
import { currentLocale } from '@/state/locale';
import { today } from '@/platform/clock';
import { ask } from '@/platform/dialogs';
import { askAtFirstBill } from '../reminders/permission';
import { commit, reportUnreadable } from '@/components/commit';
import type { BillDraft } from './billForm';

/** With several dates already past, the person says whether those are owed. Null when they back out. */
async function withChosenStart(bill: Bill | null, terms: Terms): Promise<Terms | null> {
  if (bill && !changesDates(bill, terms, today())) return terms;
  const count = dueDates(startTimeline(terms, today()), { to: addDays(today(), -1) }).length;
  if (count <= 1) return terms;
  const { t } = currentLocale();
  const answer = await ask({
    title: t('editor.pastTitle', { count }),
    message: t('editor.pastText'),
    cancelLabel: t('common.cancel'),
    answers: [
      { value: 'track', label: t('editor.pastTrack') },
      { value: 'today', label: t('editor.pastStartToday') },
    ],
  });
  return answer && { ...terms, startsToday: answer === 'today' };
}

export async function saveBill(bill: Bill | null, draft: BillDraft): Promise<boolean> {
  const terms = await withChosenStart(bill, draft.terms);
  const done =
    terms &&
    (await commit(() =>
      bill
        ? changeBill(bill.id, (ledger, context) =>
            amend(
              ledger,
              { ...draft.details, ...editTimeline(billOf(ledger), terms, context.today) },
              context,
            ),
          )
        : addBill({ ...draft.details, ...ORDINARY_BILL, ...startTimeline(terms, today()) }),
    ));
  if (!done) return false;
  const { t, format } = currentLocale();
  const nextDueDate = done.result[0]?.after?.nextDueDate ?? null;
  // A bill that is paused or due far ahead is not on the Dashboard, and must not seem to have vanished.
  showToast(
    nextDueDate === null
      ? t('editor.savedPaused')
      : t('editor.saved', { date: format.dayWithYear(nextDueDate) }),
  );
  if (draft.details.reminderOffsets.length > 0) void askAtFirstBill();
  return true;
}

export async function deleteBill({ id, name }: Bill): Promise<boolean> {
  const { t } = currentLocale();
  const ledger = await readLedger(id).catch(reportUnreadable);
  if (!ledger) return false;
  const count = ledger.payments.length;
  const message = count === 0 ? t('editor.deleteText') : t('editor.deleteWithPayments', { count });
  if (!(await confirmLoss(t, t('editor.deleteTitle', { name }), message, t('common.delete')))) return false;
  if (!(await commit(() => deleteStoredBill(id)))) return false;
  showToast(t('editor.deleted'));
  return true;
}
