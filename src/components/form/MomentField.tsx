import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useTheme } from '@/design/theme';
import { useLocale } from '@/i18n/LocaleProvider';
import { timeZoneStore } from '@/platform/clock';
import { dayClock, TIME_CLOCK, type MomentFieldProps } from './moment';
import { SelectField } from './SelectField';

/** A day or a time of day, in the system's own picker. */
export function MomentField({ mode, value, onChange, min, max, ...field }: MomentFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { t, format, uses24HourClock } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const phoneZone = useStore(timeZoneStore);

  const isDate = mode === 'date';
  const { timeZoneName, toDate, fromDate } = isDate ? dayClock(phoneZone) : TIME_CLOCK;
  const picker = {
    mode,
    timeZoneName,
    value: toDate(value),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromDate(date)),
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
          locale={format.dateLocale}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.brand}
        />
      )}
    </SelectField>
  );
}
