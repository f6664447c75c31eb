import { doubtsAboutPastDates, PAST_DATES_ANSWERS, type PastDatesCase } from '@/domain/bills/pastDates';
import { pastDatesWording } from '@/i18n/pastDatesWording';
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
  const locale = currentLocale();
  const { title, text, titleOf } = pastDatesWording(locale, count);
  const answer = await ask({
    title,
    message: text,
    cancelLabel: locale.t('common.cancel'),
    answers: PAST_DATES_ANSWERS.map((value) => ({ value, label: titleOf(value) })),
  });
  return answer && answer === 'track';
}

/** Asks only what is in doubt. Null when the person backs out. */
export async function askAboutEarlierDates(
  count: number,
  change: PastDatesCase,
): Promise<EarlierDates | null> {
  const { mayBePaid, mayNotBeOwed } = doubtsAboutPastDates(count, change);
  const isPaid = mayBePaid && (await askIfPaid(count));
  if (isPaid === null) return null;
  if (isPaid) return 'paid';
  const isOwed = !mayNotBeOwed || (await askIfOwed(count));
  return isOwed === null ? null : isOwed ? 'overdue' : 'notOwed';
}
