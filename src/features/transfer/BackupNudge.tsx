import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { changeSetting } from '@/components/commit';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { layout } from '@/design/layout';
import { isBackupDue } from '@/domain/backup/nudge';
import { useLocale } from '@/i18n/LocaleProvider';
import { today, useToday } from '@/platform/clock';
import { useHousehold } from '@/state/bills';
import { settingsStore } from '@/state/settings';
import { backUp } from './exportActions';
import { useProgress } from './progress';

function Nudge(): ReactElement {
  const { t } = useLocale();
  const [progress, run] = useProgress();
  return (
    <>
      <Notice
        icon="save-alt"
        title={t('backup.nudgeTitle')}
        text={t('backup.nudgeText')}
        testID="backup-nudge"
      >
        <View style={[layout.tightRow, layout.shrink]}>
          <Button
            title={t('backup.title')}
            kind="link"
            // Named only inside the handler, the zip and CSV code is not evaluated until the tap.
            onPress={() => run((show) => backUp(show))}
            style={layout.shrink}
            testID="nudge-back-up"
          />
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => void changeSetting('backupNudgedOn', today())}
            testID="nudge-dismiss"
          />
        </View>
      </Notice>
      {progress !== null && <ProgressBar fraction={progress} label={t('backup.title')} />}
    </>
  );
}

/** On Home. It draws nothing unless a backup is due. */
export function BackupNudge(): ReactElement | null {
  const [day, settings] = [useToday(), useStore(settingsStore)];
  return useHousehold((household) => isBackupDue(household, settings, day)) ? <Nudge /> : null;
}
