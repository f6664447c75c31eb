import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/components/routes';
import { useToday } from '@/platform/clock';
import { useRead } from '@/state/useRead';
import { AddButton } from './AddButton';
import { DashboardList } from './DashboardList';
import { dashboardRead } from './dashboardRead';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation();
  const query = useRead(dashboardRead(useToday()));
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
      <Loaded query={query}>{(data) => <DashboardList {...data} />}</Loaded>
      <AddButton onPress={() => navigation.navigate('BillEditor', {})} />
    </Screen>
  );
}
