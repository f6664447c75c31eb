import { ask } from '@/platform/dialogs';
import { currentLocale } from '@/state/locale';

/** What becomes of the dates before today. */
export type EarlierDates = 'overdue' | 'paid' | 'notOwed';

async function askIfPaid(count: number): Promise<boolean | null> {
  const { t } = currentLocale();
  const answer = await ask({
    title: t('catchUp.count', { count }),
    message: t('editor.autopayText'),
    cancelLabel: t('common.cancel'),
    answers: [
      { value: 'unpaid', label: t('editor.autopayLeave') },
      { value: 'paid', label: t('editor.autopayRecord') },
    ],
  });
  return answer && answer === 'paid';
}

async function askIfOwed(count: number): Promise<boolean | null> {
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
  return answer && answer === 'track';
}

/** Autopay asks about any open date before today, and a new first date about several. Null when the person backs out. */
export async function askAboutEarlierDates(
  count: number,
  { startsAutopay, hasNewStart }: { startsAutopay: boolean; hasNewStart: boolean },
): Promise<EarlierDates | null> {
  const isPaid = startsAutopay && count > 0 && (await askIfPaid(count));
  if (isPaid === null) return null;
  if (isPaid) return 'paid';
  const isOwed = !hasNewStart || count <= 1 || (await askIfOwed(count));
  return isOwed === null ? null : isOwed ? 'overdue' : 'notOwed';
}
