import { CommonActions, DefaultTheme, NavigationContainer, StackActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { navigationRef, type DashboardRoutes } from '@/components/routes';
import { useTheme } from '@/design/theme';
import { followReminders, type Destinations } from '@/features/reminders/followReminders';
import { clearOldTransfers } from '@/features/transfer/clearOldTransfers';
import { useLocale } from '@/i18n/LocaleProvider';
import { afterPaint } from '@/platform/afterPaint';
import { Tabs } from './Tabs';

function openOnHomeTab<Name extends 'Dashboard' | 'BillDetail'>(
  screen: Name,
  params?: DashboardRoutes[Name],
): void {
  // Only an action on the editor's own stack lets it ask about unsaved changes before it makes way.
  navigationRef.dispatch(
    navigationRef.getCurrentRoute()?.name === 'BillEditor'
      ? StackActions.popTo(screen, params)
      : CommonActions.navigate('DashboardTab', {
          screen,
          params,
          initial: screen === 'Dashboard',
          pop: true,
        }),
  );
}

const DESTINATIONS: Destinations = {
  openBill: (billId, dueDate) => openOnHomeTab('BillDetail', { billId, dueDate }),
  openHome: () => openOnHomeTab('Dashboard'),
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
      <Tabs />
    </NavigationContainer>
  );
}
