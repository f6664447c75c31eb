import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { openSheet } from '@/components/overlay/sheets';
import type { ColorName } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { filtersStore } from '@/state/historyFilters';
import { StatementSheet } from './statement/StatementSheet';

interface ShareRecordButtonProps {
  /** Without one, the statement is of what History is filtered to. */
  billId?: string;
  color: ColorName;
  testID: string;
}

export const ShareRecordButton = ({ billId, ...props }: ShareRecordButtonProps): ReactElement => (
  <IconButton
    icon="share"
    label={useLocale().t('statement.share')}
    onPress={() => openSheet(<StatementSheet filters={billId ? { billId } : filtersStore.getState()} />)}
    {...props}
  />
);
