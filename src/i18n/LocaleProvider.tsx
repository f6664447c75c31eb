import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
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

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement | null {
  const locale = useStore(localeStore);
  return (
    locale && (
      <LocaleContext value={locale}>
        <DeviceFollower />
        {children}
      </LocaleContext>
    )
  );
}

export const useLocale = (): Locale => useContext(LocaleContext) ?? currentLocale();
