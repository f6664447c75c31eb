import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/components/routes';
import { AddButton } from './AddButton';
import { DashboardList } from './DashboardList';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation();
  const bell = (
    <IconButton
      icon="notifications-none"
      color="onBar"
      label={t('reminders.title')}
      onPress={() => navigation.navigate('Reminders')}
      testID="open-reminders"
    />
  );
  return (
    <Screen title={t('app.name')} actions={bell}>
      <DashboardList />
      <AddButton onPress={() => navigation.navigate('BillEditor', {})} />
    </Screen>
  );
}
