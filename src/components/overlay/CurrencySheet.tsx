import type { ReactElement } from 'react';
import { CURRENCIES } from '@/domain/money/currency';
import { currencySpellings } from '@/i18n/amountWords';
import { useLocale } from '@/i18n/LocaleProvider';
import { OptionSheet } from './OptionSheet';

export function CurrencySheet({
  chosen,
  onChoose,
}: {
  chosen: string;
  onChoose: (currency: string) => void;
}): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const options = [...new Set([chosen, ...CURRENCIES])].map((code) => ({
    value: code,
    title: code,
    // Each name costs a formatter, so only rows that are drawn or searched ask for theirs.
    get caption(): string {
      return format.currencyName(code);
    },
    get keywords(): string {
      return currencySpellings(locale, code).join(' ');
    },
  }));
  return (
    <OptionSheet
      title={t('field.currency')}
      options={options}
      isSearchable
      chosen={chosen}
      onChoose={onChoose}
    />
  );
}
