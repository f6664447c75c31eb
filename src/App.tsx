import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { DialogHost } from '@/components/overlay/DialogHost';
import { SheetHost } from '@/components/overlay/SheetHost';
import { ToastHost } from '@/components/overlay/ToastHost';
import { TapShield } from '@/components/TapShield';
import { layout } from '@/design/layout';
import { ThemeProvider, useTheme } from '@/design/theme';
import { LockGate } from '@/features/lock/LockGate';
import { CannotOpenScreen } from '@/features/startup/CannotOpenScreen';
import { iconFontSettled } from '@/features/startup/startUp';
import { UpgradeScreen } from '@/features/startup/UpgradeScreen';
import { LocaleProvider, useLocale } from '@/i18n/LocaleProvider';
import { Navigation } from '@/navigation/Navigation';
import { followClock } from '@/platform/clock';
import { useDeviceLocales } from '@/platform/deviceLocale';
import { onForeground } from '@/platform/foreground';
import { dressShell, hideSplash } from '@/platform/shell';
import { databaseStore } from '@/state/database';
import { followDeviceLocale, localeStore } from '@/state/locale';
import { queryClient } from '@/state/queryClient';
import { useSetting } from '@/state/settings';

function Shell(): ReactElement {
  const { t, language, isRtl } = useLocale();
  const { colors, isDark } = useTheme();
  const theme = useSetting('theme');
  const { status: state, upgraded } = useStore(databaseStore);
  const direction = isRtl ? 'rtl' : 'ltr';

  useEffect(() => followClock(), []);
  useEffect(
    () => dressShell({ theme, isDark, background: colors.page, language, title: t('app.name') }),
    [theme, isDark, colors, language, t],
  );
  useEffect(() => {
    if (state !== 'opening') hideSplash();
  }, [state]);

  return (
    // The direction is set here rather than through I18nManager, which would need a restart.
    <View
      {...(Platform.OS === 'web'
        ? { dir: direction, style: layout.fill }
        : { style: [layout.fill, { direction }] })}
    >
      <StatusBar style="light" />
      <LockGate>
        <ErrorBoundary>
          <SheetHost>
            {state === 'ready' ? <Navigation /> : state !== 'opening' && <CannotOpenScreen problem={state} />}
            {upgraded !== null && <UpgradeScreen fraction={upgraded} />}
          </SheetHost>
        </ErrorBoundary>
        <ToastHost />
        <DialogHost />
      </LockGate>
    </View>
  );
}

export function App(): ReactNode {
  const locale = useStore(localeStore);
  const hasFont = useStore(iconFontSettled);
  const theme = useSetting('theme');
  const deviceLocales = useDeviceLocales();
  useEffect(followDeviceLocale, [deviceLocales]);
  useEffect(() => onForeground(followDeviceLocale), []);
  return (
    hasFont &&
    locale && (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <QueryClientProvider client={queryClient}>
            <LocaleProvider locale={locale}>
              <ThemeProvider choice={theme}>
                <Shell />
              </ThemeProvider>
            </LocaleProvider>
          </QueryClientProvider>
        </SafeAreaProvider>
        <TapShield />
      </GestureHandlerRootView>
    )
  );
}
