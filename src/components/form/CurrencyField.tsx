import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/design/theme';
import { useLocale } from '@/i18n/LocaleProvider';
import { CurrencySheet } from '../overlay/CurrencySheet';
import { openSheet } from '../overlay/sheets';
import { SelectField } from './SelectField';

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
  testID: string;
}

/** Stands beside an amount, in a row that wraps. */
export function CurrencyField({ value, onChange, testID }: CurrencyFieldProps): ReactElement {
  const { t } = useLocale();
  const { isCramped } = useTheme();
  return (
    <SelectField
      label={t('field.currency')}
      text={value}
      icon="arrow-drop-down"
      onPress={() => openSheet(<CurrencySheet chosen={value} onChoose={onChange} />)}
      testID={testID}
      style={isCramped ? styles.ownLine : styles.beside}
    />
  );
}

const styles = StyleSheet.create({ beside: { width: 112 }, ownLine: { width: '100%' } });
