import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { layout, useTabBarHeight } from '@/design/layout';
import { ThemeContext, useTheme } from '@/design/theme';
import { LocaleProvider, useLocale } from '@/i18n/LocaleProvider';
import { useRoomForKeyboard } from '@/platform/keyboard';

interface SceneProps {
  hasTabBar: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/**
 * An error in a screen stays in that screen. Out of sight, it takes a new language or theme when there is time.
 * It is not frozen: with three tabs under `freezeOnBlur`, React 19 retries their renders without end.
 */
export function Scene({ hasTabBar, onBack, children }: SceneProps): ReactElement {
  const isFocused = useIsFocused();
  const [locale, theme] = [useLocale(), useTheme()];
  const [laterLocale, laterTheme] = [useDeferredValue(locale), useDeferredValue(theme)];
  const barHeight = useTabBarHeight();
  const marginBottom = Math.max(hasTabBar ? barHeight : 0, useRoomForKeyboard());
  return (
    <View style={[layout.fill, { marginBottom }]}>
      <LocaleProvider locale={isFocused ? locale : laterLocale}>
        <ThemeContext value={isFocused ? theme : laterTheme}>
          <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
        </ThemeContext>
      </LocaleProvider>
    </View>
  );
}
