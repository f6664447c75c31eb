import type { ReactElement } from 'react';
import { SettingRow } from '@/components/list/SettingRow';
import { useLocale } from '@/i18n/LocaleProvider';
import { pickAndReview } from './pickAndReview';

export function ImportRow(): ReactElement {
  const { t } = useLocale();
  return (
    <SettingRow
      icon="settings-backup-restore"
      title={t('transfer.import')}
      caption={t('transfer.importHint')}
      onPress={pickAndReview}
      testID="import-csv"
    />
  );
}
