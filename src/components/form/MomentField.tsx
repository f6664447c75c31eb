import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '@/design/theme';
import { useLocale } from '@/i18n/LocaleProvider';
import { fromPickerDate, toPickerDate, type MomentFieldProps } from './moment';
import { SelectField } from './SelectField';

/** A day or a time of day, in the system's own picker. */
export function MomentField({ mode, value, onChange, min, max, ...field }: MomentFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { t, format, uses24HourClock } = useLocale();
  const [isOpen, setOpen] = useState(false);

  const picker = {
    mode,
    value: toPickerDate(mode, value),
    minimumDate: min ? toPickerDate(mode, min) : undefined,
    maximumDate: max ? toPickerDate(mode, max) : undefined,
    // In UTC the picker and Date agree on the day, even when Date still has the zone before a flight.
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(fromPickerDate(mode, date)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setOpen(!isOpen);
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: uses24HourClock ?? undefined,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
    });
  }

  const isDate = mode === 'date';
  return (
    <SelectField
      {...field}
      text={isDate ? format.dayWithYear(value) : format.time(value)}
      icon={isDate ? 'event' : 'schedule'}
      onPress={open}
    >
      {isOpen && (
        <DateTimePicker
          {...picker}
          display={isDate ? 'inline' : 'spinner'}
          locale={format.locale}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.brand}
        />
      )}
    </SelectField>
  );
}
