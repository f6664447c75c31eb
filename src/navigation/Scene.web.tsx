import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ThemeContext, useTheme } from '@/design/theme';
import { LocaleProvider, useLocale } from '@/i18n/LocaleProvider';
import type * as Phone from './Scene';

/** The stack would hide the screen beneath with `display: none`, and its list would measure every row again on the way back. */
export const SCENE_OPTIONS: typeof Phone.SCENE_OPTIONS = { presentation: 'transparentModal' };

const SHOWN = { display: 'flex', flex: 1, minHeight: 0, flexDirection: 'column' } as const;
const HIDDEN = { ...SHOWN, contentVisibility: 'hidden' } as const;

/** A screen out of sight is not laid out, cannot take the focus, and takes a new language or theme when there is time. */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [locale, theme] = [useLocale(), useTheme()];
  const [laterLocale, laterTheme] = [useDeferredValue(locale), useDeferredValue(theme)];
  return (
    <div style={isFocused ? SHOWN : HIDDEN}>
      <LocaleProvider locale={isFocused ? locale : laterLocale}>
        <ThemeContext value={isFocused ? theme : laterTheme}>{children}</ThemeContext>
      </LocaleProvider>
    </div>
  );
}
