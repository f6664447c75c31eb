import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { navigationRef, type TabRoutes } from '@/components/routes';
import { useTheme } from '@/design/theme';
import { BillEditorScreen } from '@/features/editor/BillEditorScreen';
import { followReminders, type Destinations } from '@/features/reminders/followReminders';
import { clearOldTransfers } from '@/features/transfer/clearOldTransfers';
import { useLocale } from '@/i18n/LocaleProvider';
import { afterPaint } from '@/platform/afterPaint';
import { Screen, Stack } from './stacks';
import { Tabs } from './Tabs';

/** An editor with unsaved changes asks before it makes way. */
const openOnHomeTab = (params: TabRoutes['DashboardTab']): void =>
  navigationRef.navigate('Tabs', { screen: 'DashboardTab', params }, { pop: true });

const DESTINATIONS: Destinations = {
  openBill: (billId, dueDate) =>
    openOnHomeTab({ screen: 'BillDetail', params: { billId, dueDate }, initial: false, pop: true }),
  openHome: () => openOnHomeTab({ screen: 'Dashboard', pop: true }),
};

/** What no screen waits for starts once the first one is painted. */
function startBackgroundWork(): () => void {
  let stop = afterPaint(() => {
    clearOldTransfers();
    stop = followReminders(DESTINATIONS);
  });
  return () => stop();
}

export function Navigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const { isRtl } = useLocale();
  useEffect(startBackgroundWork, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={isRtl ? 'rtl' : 'ltr'}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
    >
      <Stack>
        <Screen name="Tabs" component={Tabs} />
        <Screen
          name="BillEditor"
          getComponent={() => BillEditorScreen}
          options={{ animation: 'slide_from_bottom', animationDuration: 250 }}
        />
      </Stack>
    </NavigationContainer>
  );
}
