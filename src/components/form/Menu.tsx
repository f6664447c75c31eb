import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { OptionSheet, type Option } from '@/components/overlay/OptionSheet';
import { openSheet } from '@/components/overlay/sheets';
import { useLocale } from '@/i18n/LocaleProvider';

interface MenuProps<Value> {
  title: string;
  options: Option<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
  testID: string;
}

/** A choice that is seldom changed: a chip that says what it is now, and opens the others. */
export function Menu<Value extends string | number>({ testID, ...sheet }: MenuProps<Value>): ReactElement {
  const { t } = useLocale();
  const value = sheet.options.find((option) => option.value === sheet.chosen)?.title ?? '';
  return (
    <Chip
      title={value}
      label={t('common.nameAndValue', { name: sheet.title, value })}
      endIcon="arrow-drop-down"
      onPress={() => openSheet(<OptionSheet {...sheet} />)}
      testID={testID}
    />
  );
}
