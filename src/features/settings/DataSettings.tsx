import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/list/CardSlice';
import { SettingRow } from '@/components/list/SettingRow';
import { Notice } from '@/components/Notice';
import { layout } from '@/design/layout';
import { useLocale } from '@/i18n/LocaleProvider';
import { canLock } from '@/platform/lock';
import { LockRow } from '../lock/LockRow';
import { BackupRow } from '../transfer/BackupRow';
import { ExportRow } from '../transfer/ExportRow';
import { ImportRow } from '../transfer/ImportRow';
import { useProgress, type ShowProgress } from '../transfer/progress';
import { RowProgress } from '../transfer/RowProgress';
import { deleteAllData } from './deleteAllData';

function DeleteAllRow(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const [progress, run] = useProgress();

  async function wipe(show: ShowProgress): Promise<void> {
    // Other tabs may have a bill or a split open, so every screen starts afresh.
    if (await deleteAllData(show)) navigation.reset({ routes: [{ name: 'SettingsTab' }] });
  }

  return (
    <>
      <SettingRow
        icon="delete-outline"
        title={t('wipe.title')}
        isDestructive
        onPress={() => run(wipe)}
        testID="delete-all"
      />
      <RowProgress fraction={progress} label={t('wipe.title')} />
    </>
  );
}

export function DataSettings(): ReactElement {
  const { t } = useLocale();
  return (
    <View style={layout.stack}>
      <Notice icon="lock-outline" text={t('settings.dataNote')} />
      {canLock && (
        <Card flush>
          <LockRow />
        </Card>
      )}
      <Card flush>
        <BackupRow />
        <Divider />
        <ExportRow />
        <Divider />
        <ImportRow />
        <Divider />
        <DeleteAllRow />
      </Card>
    </View>
  );
}
