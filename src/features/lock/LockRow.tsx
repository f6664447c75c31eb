import type { ReactElement } from 'react';
import { commit } from '@/components/commit';
import { SwitchRow } from '@/components/list/SwitchRow';
import { showToast } from '@/components/overlay/toast';
import { useLocale } from '@/i18n/LocaleProvider';
import { unlock } from '@/state/lock';
import { saveSettings, useSetting } from '@/state/settings';

export function LockRow(): ReactElement {
  const { t } = useLocale();

  /** Either way it asks first: to prove that the lock will open, or that it is the owner who removes it. */
  async function change(appLock: boolean): Promise<void> {
    const result = await unlock();
    if (result === 'refused') return;
    if (result === 'noPasscode' && appLock) return showToast(t('lock.noPasscode'), { isError: true });
    await commit(() => saveSettings({ appLock, ...(appLock && { hideAmounts: true }) }));
  }

  return (
    <SwitchRow
      title={t('lock.title')}
      caption={t('lock.hint')}
      value={useSetting('appLock')}
      onChange={(value) => void change(value)}
      testID="app-lock"
    />
  );
}
