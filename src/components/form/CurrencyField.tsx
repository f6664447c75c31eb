import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/design/theme';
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
  const { t } = useTranslation();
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
