import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '@/components/list/SettingRow';
import { openSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { pickFiles } from '@/platform/files';
import { useSingleFlight } from '@/components/useSingleFlight';
import { ImportSheet } from './ImportSheet';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const [, run] = useSingleFlight();
  async function pick(): Promise<void> {
    const files = await pickFiles().catch(() => showToast(t('transfer.unreadable'), { isError: true }));
    if (files?.length) openSheet(<ImportSheet files={files} />);
  }
  return (
    <SettingRow
      icon="file-download"
      title={t('transfer.import')}
      caption={t('transfer.importHint')}
      onPress={() => run(pick)}
      testID="import-csv"
    />
  );
}
