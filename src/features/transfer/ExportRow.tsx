import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SettingRow } from '@/components/list/SettingRow';
import { showToast } from '@/components/overlay/toast';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useSetting } from '@/state/settings';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { today } from '@/platform/clock';
import type { ExportedFile } from '@/platform/files';
import { changeSetting } from '@/components/commit';
import { useSingleFlight } from '@/components/useSingleFlight';
import { exportAll } from './exportAll';

export function ExportRow(): ReactElement {
  const { t, format } = useLocale();
  const lastExportedOn = useSetting('lastExportedOn');
  const [isBusy, run] = useSingleFlight();
  const [progress, setProgress] = useState<number | null>(null);
  const [files, setFiles] = useState<ExportedFile[]>([]);
  const reportFailure = (): void => showToast(t('transfer.exportFailed'), { isError: true });

  async function exportAndShare(): Promise<void> {
    setFiles([]);
    setProgress(0);
    const written = await exportAll(setProgress).finally(() => setProgress(null));
    setFiles(written);
    // A share sheet takes one file, and cannot tell a cancel from a success. So the files stay listed.
    for (const file of written) await file.share();
    await changeSetting('lastExportedOn', today());
  }

  return (
    <>
      <SettingRow
        icon="file-upload"
        title={t('transfer.export')}
        caption={
          lastExportedOn
            ? t('transfer.lastExported', { date: format.dayWithYear(lastExportedOn) })
            : t('transfer.neverExported')
        }
        onPress={() => run(() => exportAndShare().catch(reportFailure))}
        disabled={isBusy}
        testID="export-csv"
      />
      {progress !== null && (
        <View style={[styles.inset, styles.progress]}>
          <ProgressBar fraction={progress} label={t('transfer.export')} />
        </View>
      )}
      {files.map(({ name, share }) => (
        <View key={name} style={[layout.spread, styles.inset]} testID="exported-file">
          <Text color="secondary">{format.userText(name)}</Text>
          <Button
            title={t('common.share')}
            label={t('transfer.shareLabel', { name })}
            kind="link"
            icon="share"
            onPress={() => void share().catch(reportFailure)}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md },
  progress: { paddingBottom: SPACE.sm },
});
