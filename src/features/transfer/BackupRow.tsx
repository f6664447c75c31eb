import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { SettingRow } from '@/components/list/SettingRow';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { canPickFolder } from '@/platform/files';
import { useSetting } from '@/state/settings';
import { backUp, backUpToFolder } from './exportActions';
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
      {canPickFolder && (
        <Button
          title={t('backup.toFolder')}
          kind="link"
          onPress={() => run((show) => backUpToFolder(show))}
          busy={progress !== null}
          style={styles.link}
          testID="back-up-to-folder"
        />
      )}
      <RowProgress fraction={progress} label={t('backup.title')} />
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-end', marginHorizontal: SPACE.sm } });
