import { confirmLoss } from '@/components/overlay/confirm';
import { showToast } from '@/components/overlay/toast';
import { repository } from '@/data/appRepository';
import type { Bill } from '@/domain/bill';
import { addDays } from '@/domain/day';
import { summarize } from '@/domain/history';
import { dueDates } from '@/domain/schedule';
import { changesDates, startTimeline, type Terms } from '@/domain/timelineChanges';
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
      bill ? repository.editBill(bill.id, draft.details, terms) : repository.addBill(draft.details, terms),
    ));
  if (!done) return false;
  const { t, format } = currentLocale();
  const { nextDueDate, reminderOffsets } = done.result;
  // A bill that is paused or due far ahead is not on the Dashboard, and must not seem to have vanished.
  showToast(
    nextDueDate === null
      ? t('editor.savedPaused')
      : t('editor.saved', { date: format.dayWithYear(nextDueDate) }),
  );
  if (reminderOffsets.length > 0) void askAtFirstBill();
  return true;
}

export async function deleteBill({ id, name }: Bill): Promise<boolean> {
  const { t } = currentLocale();
  const tallies = await repository.tallyPayments({ billId: id }).catch(reportUnreadable);
  if (!tallies) return false;
  const { paidCount, skippedCount } = summarize(tallies, '');
  const count = paidCount + skippedCount;
  const message = count === 0 ? t('editor.deleteText') : t('editor.deleteWithPayments', { count });
  if (!(await confirmLoss(t, t('editor.deleteTitle', { name }), message, t('common.delete')))) return false;
  if (!(await commit(() => repository.deleteBill(id)))) return false;
  showToast(t('editor.deleted'));
  return true;
}
