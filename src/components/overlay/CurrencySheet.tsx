import type { ReactElement } from 'react';
import { CURRENCIES } from '@/domain/currency';
import { useLocale } from '@/i18n/LocaleProvider';
import { OptionSheet } from './OptionSheet';

export function CurrencySheet({
  chosen,
  onChoose,
}: {
  chosen: string;
  onChoose: (currency: string) => void;
}): ReactElement {
  const { t, format } = useLocale();
  const options = [...new Set([chosen, ...CURRENCIES])].map((code) => ({
    value: code,
    title: code,
    caption: format.currencyName(code),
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
