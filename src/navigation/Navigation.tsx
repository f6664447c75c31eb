import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTheme } from '@/design/theme';
import { BillEditorScreen } from '@/features/editor/BillEditorScreen';
import { followReminders } from '@/features/reminders/appReminders';
import type { OpenBill } from '@/features/reminders/responses';
import { clearOldTransfers } from '@/features/transfer/clearOldTransfers';
import { useLocale } from '@/i18n/LocaleProvider';
import { afterPaint } from '@/platform/afterPaint';
import type { Routes } from '@/components/routes';
import { Screen, Stack } from './stacks';
import { Tabs } from './Tabs';

const navigation = createNavigationContainerRef<Routes>();

/** Where a notification leads. An editor with unsaved changes asks before it makes way. */
const openBill: OpenBill = (billId, dueDate) =>
  navigation.navigate(
    'Tabs',
    {
      screen: 'DashboardTab',
      params: { screen: 'BillDetail', params: { billId, dueDate }, initial: false, pop: true },
    },
    { pop: true },
  );

/** What no screen waits for starts once the first one is painted. */
function startBackgroundWork(): () => void {
  let stop = afterPaint(() => {
    clearOldTransfers();
    stop = followReminders(openBill);
  });
  return () => stop();
}

export function Navigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const { isRtl } = useLocale();
  useEffect(startBackgroundWork, []);

  return (
    <NavigationContainer
      ref={navigation}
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
