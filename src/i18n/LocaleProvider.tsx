import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDeviceLocales } from '@/platform/deviceLocale';
import { onForeground } from '@/platform/foreground';
import { useStore } from '@/platform/store';
import { currentLocale, localeStore, refreshLocale } from './currentLocale';
import type { Locale } from './locale';

const LocaleContext = createContext<Locale | null>(null);

function DeviceFollower(): null {
  useEffect(refreshLocale, [useDeviceLocales()]);
  useEffect(() => onForeground(refreshLocale), []);
  return null;
}

export const LocaleScope = ({ locale, children }: { locale: Locale; children: ReactNode }): ReactElement => (
  <LocaleContext value={locale}>
    <I18nextProvider i18n={locale.i18next}>{children}</I18nextProvider>
  </LocaleContext>
);

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement | null {
  const locale = useStore(localeStore);
  return (
    locale && (
      <LocaleScope locale={locale}>
        <DeviceFollower />
        {children}
      </LocaleScope>
    )
  );
}

/** For parts that format dates or amounts. Those that only need words use react-i18next's `useTranslation`. */
export const useLocale = (): Locale => useContext(LocaleContext) ?? currentLocale();
