import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useLocale } from '@/i18n/LocaleProvider';
import { pickAndReview } from './pickAndReview';

/** For the empty Home, which is what a new phone shows first. */
export function RestoreButton(): ReactElement {
  const { t } = useLocale();
  return (
    <Button
      title={t('backup.restore')}
      kind="link"
      icon="settings-backup-restore"
      onPress={pickAndReview}
      testID="restore"
    />
  );
}
