import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ThemeContext, useTheme } from '@/design/theme';
import { LocaleProvider, useLocale } from '@/i18n/LocaleProvider';

/**
 * A screen out of sight takes a new language or theme when there is time.
 * It is not frozen: with three tabs under `freezeOnBlur`, React 19 retries their renders without end.
 */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [locale, theme] = [useLocale(), useTheme()];
  const [laterLocale, laterTheme] = [useDeferredValue(locale), useDeferredValue(theme)];
  return (
    <LocaleProvider locale={isFocused ? locale : laterLocale}>
      <ThemeContext value={isFocused ? theme : laterTheme}>{children}</ThemeContext>
    </LocaleProvider>
  );
}
