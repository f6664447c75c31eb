import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { chipRow } from '@/components/form/ChoiceChips';
import { FormText } from '@/components/form/FormText';
import { OptionSheet, type Option } from '@/components/overlay/OptionSheet';
import { openSheet } from '@/components/overlay/sheets';
import { layout } from '@/design/layout';
import { LAST_OF_MONTH } from '@/domain/bills/repeat';
import {
  clampedDay,
  dayOfMonth,
  isDay,
  LAST_DAY,
  earlierOf,
  monthNumberOf,
  type Day,
} from '@/domain/calendar/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import type { EditorProps } from './billForm';
import { END_CHOICES, halfMonthDays, unitOf, type DatesForm } from './datesForm';
import { DayField } from './DayField';
import { Hint } from './Hint';

interface MenuProps<Value> {
  title: string;
  options: Option<Value>[];
  chosen: Value;
  onChoose: (value: Value) => void;
  testID: string;
}

/** A choice that is seldom changed: a chip that says what it is now, and opens the others. */
function Menu<Value extends string | number>({ testID, ...sheet }: MenuProps<Value>): ReactElement {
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

const aYearOn = (day: Day): Day => earlierOf(clampedDay(monthNumberOf(day) + 12, dayOfMonth(day)), LAST_DAY);

/** The days of the month and the end. Their fields show only once they are chosen. */
export function RepeatOptions({
  form: { control, setValue },
  dates,
  opened,
}: EditorProps & { dates: DatesForm }): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const monthDay = useController({ control, name: 'dates.monthDay' }).field;
  const end = useController({ control, name: 'dates.end' }).field;
  const dueDate = isDay(dates.dueDate) ? dates.dueDate : today;
  const isMonthly = unitOf(dates) === 'month';
  const paidCount = opened?.bill.paidCount ?? 0;

  const onDay = (day: number): string => t('editor.onDay', { day: format.monthDay(day) });
  const meant =
    typeof dates.monthDay === 'number' && dates.monthDay !== LAST_OF_MONTH ? [dates.monthDay] : [];
  const monthDays: Option<DatesForm['monthDay']>[] = [
    { value: 'own', title: onDay(dayOfMonth(dueDate)) },
    ...meant.map((value) => ({ value, title: onDay(value) })),
    { value: LAST_OF_MONTH, title: t('editor.lastDay') },
    { value: 'twice', title: t('editor.twice') },
  ];

  function chooseMonthDay(choice: DatesForm['monthDay']): void {
    if (choice === dates.monthDay) return;
    if (choice === LAST_OF_MONTH) setValue('dates.dueDate', clampedDay(monthNumberOf(dueDate), choice));
    if (choice === 'twice') {
      const [first, second] = halfMonthDays(dueDate);
      setValue('dates.firstDay', format.number(first));
      setValue('dates.secondDay', format.number(second));
    }
    monthDay.onChange(choice);
  }

  function chooseEnd(choice: DatesForm['end']): void {
    // A phone's picker cannot open on no date.
    if (choice === 'date' && !isDay(dates.endsOn)) setValue('dates.endsOn', aYearOn(dueDate));
    end.onChange(choice);
  }

  const count = { control, inputMode: 'numeric', style: layout.flexible } as const;
  return (
    <>
      <View style={chipRow}>
        {isMonthly && (
          <Menu
            title={t('editor.monthDay')}
            options={monthDays}
            chosen={dates.monthDay}
            onChoose={chooseMonthDay}
            testID="bill-month-day"
          />
        )}
        <Menu
          title={t('editor.ends')}
          options={END_CHOICES.map((value) => ({ value, title: t(`editor.end.${value}`) }))}
          chosen={dates.end}
          onChoose={chooseEnd}
          testID="bill-end"
        />
      </View>
      {isMonthly && dates.monthDay === 'twice' && (
        <>
          <View style={layout.wrap}>
            <FormText {...count} name="dates.firstDay" label={t('editor.firstDay')} testID="bill-first-day" />
            <FormText
              {...count}
              name="dates.secondDay"
              label={t('editor.secondDay')}
              testID="bill-second-day"
            />
          </View>
          <Hint text={t('editor.lastDayHint', { day: LAST_OF_MONTH })} />
        </>
      )}
      {dates.end === 'date' && (
        <DayField control={control} name="dates.endsOn" label={t('editor.endsOn')} testID="bill-ends-on" />
      )}
      {dates.end === 'count' && (
        <FormText
          control={control}
          name="dates.instalments"
          inputMode="numeric"
          label={t('editor.instalments')}
          hint={paidCount > 0 ? t('editor.instalmentsPaid', { number: paidCount }) : undefined}
          testID="bill-instalments"
        />
      )}
    </>
  );
}
