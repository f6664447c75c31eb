import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Locale } from './locale';

const LocaleContext = createContext<Locale | null>(null);

export const LocaleProvider = ({
  locale,
  children,
}: {
  locale: Locale;
  children: ReactNode;
}): ReactElement => (
  <LocaleContext value={locale}>
    <I18nextProvider i18n={locale.i18next}>{children}</I18nextProvider>
  </LocaleContext>
);

/** For parts that format dates or amounts. Those that only need words use react-i18next's `useTranslation`. */
export function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) throw new Error('useLocale needs a LocaleProvider');
  return locale;
}
