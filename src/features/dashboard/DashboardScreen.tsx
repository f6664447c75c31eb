import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { SwipeArea } from '@/components/list/SwipeArea';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/i18n/LocaleProvider';
import { AddButton } from './AddButton';
import { DashboardList } from './DashboardList';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  const { t } = useLocale();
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
      <SwipeArea>
        <DashboardList />
      </SwipeArea>
      <AddButton />
    </Screen>
  );
}
