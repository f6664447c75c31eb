import type { ReactElement } from 'react';
import { SettingRow } from '@/components/list/SettingRow';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSetting } from '@/state/settings';
import { backUp } from './exportActions';
import { useProgress } from './progress';
import { RowProgress } from './RowProgress';

export function BackupRow(): ReactElement {
  const { t, format } = useLocale();
  const offeredOn = useSetting('lastBackupOfferedOn');
  const [progress, run] = useProgress();
  return (
    <>
      <SettingRow
        icon="save-alt"
        title={t('backup.title')}
        caption={
          offeredOn ? t('backup.lastOffered', { date: format.dayWithYear(offeredOn) }) : t('backup.hint')
        }
        onPress={() => run((show) => backUp(show))}
        testID="back-up"
      />
      <RowProgress fraction={progress} label={t('backup.title')} />
    </>
  );
}
