import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/components/routes';
import { billRead } from '../bills/billReads';
import { BillEditor } from './BillEditor';

export function BillEditorScreen({ navigation, route }: ScreenProps<'BillEditor'>): ReactElement {
  const { t } = useTranslation();
  const { billId } = route.params;
  // Read once for this visit: the form must not change under the person's fingers, nor vanish as its bill is deleted.
  const query = useQuery({
    ...billRead(billId),
    queryKey: ['editor', route.key],
    staleTime: 'static',
    gcTime: 0,
    enabled: billId !== undefined,
  });

  if (billId === undefined) return <BillEditor bill={null} />;
  if (query.data) return <BillEditor bill={query.data} />;
  return (
    <Screen title={t('editor.editTitle')} onCancel={navigation.goBack}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
