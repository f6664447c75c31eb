import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SettingRow } from '@/components/list/SettingRow';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSetting } from '@/state/settings';
import { exportCsv } from './exportActions';
import { useProgress } from './progress';
import { RowProgress } from './RowProgress';

export function ExportRow(): ReactElement {
  const { t, format } = useLocale();
  const lastExportedOn = useSetting('lastExportedOn');
  const [progress, run] = useProgress();
  const [names, setNames] = useState<string[]>([]);
  const share = (only?: string): Promise<unknown> => run((show) => exportCsv(show, only).then(setNames));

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
        onPress={() => share()}
        testID="export-csv"
      />
      <RowProgress fraction={progress} label={t('transfer.export')} />
      {names.length > 0 && (
        <Text variant="caption" color="secondary" style={styles.inset}>
          {t('transfer.shareEach')}
        </Text>
      )}
      {names.map((name) => (
        <View key={name} style={[layout.spread, styles.inset]} testID="exported-file">
          <Text color="secondary">{format.userText(name)}</Text>
          <Button
            title={t('common.share')}
            label={t('transfer.shareLabel', { name })}
            kind="link"
            icon="share"
            onPress={() => share(name)}
            testID={`share-${name}`}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACE.md } });
