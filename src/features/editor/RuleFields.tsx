// The rules for real due dates: the nth weekday or working day, weekends, and some months only.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { monthName, nthWeekdayName, weekdayName, workingDayName } from '@/components/billWords';
import { Chip } from '@/components/Chip';
import { chipRow, ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { useField } from '@/components/form/useField';
import type { Option } from '@/components/overlay/OptionSheet';
import {
  couldMeetOffWeekend,
  findRuleProblem,
  MAX_NTH_WEEKDAY,
  MAX_NTH_WORKING_DAY,
  WEEKEND_MOVES,
} from '@/domain/bills/repeat';
import { firstToLast, WEEKDAYS, weekendOfRegion } from '@/domain/calendar/weekend';
import { capitalize } from '@/i18n/dateFormat';
import { useLocale } from '@/i18n/LocaleProvider';
import { readDeviceLocale } from '@/platform/deviceLocale';
import { Menu } from '../../components/form/Menu';
import type { BillControl } from './billForm';
import { repeatIn, rulesInUse, type DatesForm } from './datesForm';

interface RuleProps {
  dates: DatesForm;
  onChange: (fields: Partial<DatesForm>) => void;
}

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

const toggled = (chosen: number[], value: number): number[] =>
  chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];

export function NthDayMenus({ dates, onChange }: RuleProps): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const optionsOf = (values: number[], nameOf: (value: number) => string): Option<number>[] =>
    values.map((value) => ({ value, title: capitalize(nameOf(value)) }));

  if (dates.monthDay === 'workingDay')
    return (
      <Menu
        title={t('rules.workingDay')}
        options={optionsOf(firstToLast(MAX_NTH_WORKING_DAY), (nth) => workingDayName(locale, nth))}
        chosen={dates.nthWorkingDay}
        onChoose={(nthWorkingDay) => onChange({ nthWorkingDay })}
        testID="bill-working-day"
      />
    );
  if (dates.monthDay !== 'weekday') return null;
  return (
    <>
      <Menu
        title={t('rules.dayOfWeek')}
        options={optionsOf(WEEKDAYS, (weekday) => weekdayName(locale, weekday, 'long'))}
        chosen={dates.weekday}
        onChoose={(weekday) => onChange({ weekday })}
        testID="bill-weekday"
      />
      <Menu
        title={t('rules.weekday')}
        options={optionsOf(firstToLast(MAX_NTH_WEEKDAY), (nth) =>
          nthWeekdayName(locale, { nth, weekday: dates.weekday }),
        )}
        chosen={dates.nthWeekday}
        onChoose={(nthWeekday) => onChange({ nthWeekday })}
        testID="bill-nth-weekday"
      />
    </>
  );
}

/** The weekend's days show whenever a rule uses them, and the rest only with `showsAll`. */
export function RuleFields({
  control,
  dates,
  showsAll,
  onChange,
}: RuleProps & { control: BillControl; showsAll: boolean }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const uses = rulesInUse(dates);
  const repeat = repeatIn(dates);
  const problem = findRuleProblem(repeat);
  // A rule that makes no sense says so at once, except for months, which start with none chosen.
  const monthsError = useField({ control, name: 'months' }).fieldState.error?.message;
  const weekendError =
    problem && problem !== 'noMonth' && problem !== 'datesCouldMeet' ? t(`problem.${problem}`) : undefined;
  const weekend = dates.weekend.length > 0 ? dates.weekend : weekendOfRegion(readDeviceLocale().region);
  const couldMeet = showsAll && couldMeetOffWeekend({ ...repeat, weekend });

  return (
    <>
      {showsAll && uses.weekendMove && (
        <Field
          label={t('rules.onWeekend')}
          error={problem === 'datesCouldMeet' ? t('problem.datesCouldMeet') : undefined}
          hint={couldMeet ? t('problem.datesCouldMeet') : undefined}
        >
          <ChoiceChips
            label={t('rules.onWeekend')}
            values={WEEKEND_MOVES.filter((move) => !couldMeet || move === 'stay' || move === dates.onWeekend)}
            chosen={dates.onWeekend}
            titleOf={(move) => t(`rules.move.${move}`)}
            onPress={(onWeekend) => onChange({ onWeekend })}
            testID="on-weekend"
          />
        </Field>
      )}
      {uses.weekend && (
        <Field label={t('rules.weekendDays')} error={weekendError} hint={t('rules.noHolidays')}>
          <ChoiceChips
            label={t('rules.weekendDays')}
            values={WEEKDAYS}
            chosen={dates.weekend}
            titleOf={(weekday) => weekdayName(locale, weekday, 'short')}
            onPress={(weekday) => onChange({ weekend: toggled(dates.weekend, weekday) })}
            testID="weekend-day"
          />
        </Field>
      )}
      {showsAll && uses.months && (
        <View style={chipRow}>
          <Chip
            role="checkbox"
            title={t('rules.someMonths')}
            isActive={dates.hasMonths}
            onPress={() => onChange({ hasMonths: !dates.hasMonths })}
            testID="some-months"
          />
        </View>
      )}
      {repeat.months && (
        <Field label={t('rules.months')} error={monthsError}>
          <ChoiceChips
            label={t('rules.months')}
            values={MONTHS}
            chosen={dates.months}
            titleOf={(month) => monthName(locale, month)}
            onPress={(month) => onChange({ months: toggled(dates.months, month) })}
            testID="month"
          />
        </Field>
      )}
    </>
  );
}
