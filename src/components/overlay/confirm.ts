import type { TFunction } from 'i18next';
import { ask } from '@/platform/dialogs';

/** Asks before something that cannot be undone. */
export async function confirmLoss(
  t: TFunction,
  title: string,
  message: string,
  label: string,
): Promise<boolean> {
  const answers = [{ value: 'confirm', label, destructive: true }];
  return (await ask({ title, message, cancelLabel: t('common.cancel'), answers })) !== null;
}

export const confirmDiscard = (t: TFunction): Promise<boolean> =>
  confirmLoss(t, t('discard.title'), t('discard.text'), t('discard.confirm'));
