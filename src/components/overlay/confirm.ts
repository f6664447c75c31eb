import type { TFunction } from 'i18next';
import { ask } from '@/platform/dialogs';
import { whenUnlocked } from '@/state/lock';

/** Asks before something that cannot be undone. */
export async function confirmLoss(
  t: TFunction,
  title: string,
  message: string,
  label: string,
): Promise<boolean> {
  const answers = [{ value: 'confirm', label, destructive: true }];
  const answer = await ask({ title, message, cancelLabel: t('common.cancel'), answers });
  // The system's dialog stays up over the lock, where anyone could answer it.
  return answer !== null && whenUnlocked();
}

export const confirmDiscard = (t: TFunction): Promise<boolean> =>
  confirmLoss(t, t('discard.title'), t('discard.text'), t('discard.confirm'));
