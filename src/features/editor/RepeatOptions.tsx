import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { chipRow } from '@/components/form/ChoiceChips';
import { DayField } from '@/components/form/DayField';
import { FormText } from '@/components/form/FormText';
import type { Option } from '@/components/overlay/OptionSheet';
import { layout } from '@/design/layout';
import { presentTerms } from '@/domain/bills/present';
import { hasSoundRules, keepsOwnDay, LAST_OF_MONTH, MAX_NTH_WEEKDAY } from '@/domain/bills/repeat';
import { canStartOn, dateFrom, seriesOf } from '@/domain/bills/series';
import { dayOfMonth, firstDayOf, isDay, monthOf, weekdayOf, type Day } from '@/domain/calendar/day';
import { LAST, weekendOfRegion } from '@/domain/calendar/weekend';
import { END_CHOICES, suggestedLastDay } from '@/features/bills/endForm';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { readDeviceLocale } from '@/platform/deviceLocale';
import { Menu } from '../../components/form/Menu';
import { fillIn, type EditorProps } from './billForm';
import { halfMonthDays, repeatIn, rulesInUse, unitOf, type DatesForm } from './datesForm';
import { Hint } from './Hint';
import { NthDayMenus, RuleFields } from './RuleFields';

/** Not a day, but the way to the rules that few bills need. */
const MORE_RULES = 'rules';

/** The day of the month and the end. Their fields show only once they are chosen. */
export function RepeatOptions({
  form,
  opened,
  dates,
  dueDate: shown,
  endError,
}: EditorProps & { dates: DatesForm; dueDate?: Day; endError?: string }): ReactElement | null {
  const { control } = form;
  const { t, format } = useLocale();
  const today = useToday();
  const [wantsRules, setWantsRules] = useState(false);
  const dueDate = shown ?? today;
  const uses = rulesInUse(dates);
  const repeat = repeatIn(dates);
  const paidCount = opened ? opened.bill.paidCount + opened.bill.instalmentsBefore : 0;
  if (dates.repeat === 'once' && repeat.onWeekend === 'stay' && !wantsRules) return null;

  /** A typed date that is off the new rule's day becomes that day of its month, in plain sight. It never leaves its month. */
  function changeRules(fields: Partial<DatesForm>): void {
    const weekend =
      dates.weekend.length > 0 || 'weekend' in fields
        ? {}
        : { weekend: weekendOfRegion(readDeviceLocale().region) };
    const changed = { ...dates, ...weekend, ...fields };
    const rules = { ...repeatIn(changed), months: null };
    const isOff = isDay(changed.typedDate) && hasSoundRules(rules) && !canStartOn(rules, changed.typedDate);
    const typedDate =
      isOff && dateFrom(seriesOf(rules, changed.typedDate), firstDayOf(monthOf(changed.typedDate)));
    fillIn(form, { ...weekend, ...fields, ...(typedDate && { typedDate }) });
  }

  function chooseMonthDay(monthDay: DatesForm['monthDay'] | typeof MORE_RULES): void {
    if (monthDay === MORE_RULES) return setWantsRules(true);
    if (monthDay === dates.monthDay) return;
    const [firstDay, secondDay] = halfMonthDays(dueDate).map(format.number);
    const nth = Math.ceil(dayOfMonth(dueDate) / 7);
    changeRules({
      monthDay,
      ...(monthDay === 'twice' && { firstDay, secondDay }),
      ...(monthDay === 'weekday' && {
        weekday: weekdayOf(dueDate),
        nthWeekday: nth > MAX_NTH_WEEKDAY ? LAST : nth,
      }),
    });
  }

  // A bill of the 31st that shows 28 February keeps its own day, until the 28th is chosen.
  const terms = opened && dates.typedField === '' ? presentTerms(opened.bill, today) : null;
  const ownDay = dayOfMonth(terms && keepsOwnDay(terms) ? terms.firstDueDate : dueDate);
  const named = new Set([dates.monthDay, ...(ownDay === dayOfMonth(dueDate) ? [] : [dayOfMonth(dueDate)])]);
  const onDay = (day: number): string => t('editor.onDay', { day: format.monthDay(day) });
  const monthDays: Option<DatesForm['monthDay'] | typeof MORE_RULES>[] = [
    { value: 'own', title: onDay(ownDay) },
    ...[...named].flatMap((day) =>
      typeof day === 'number' && day !== LAST_OF_MONTH ? { value: day, title: onDay(day) } : [],
    ),
    { value: LAST_OF_MONTH, title: t('editor.lastDay') },
    ...(unitOf(dates) === 'month' ? [{ value: 'twice' as const, title: t('editor.twice') }] : []),
    { value: 'weekday', title: t('rules.weekday') },
    { value: 'workingDay', title: t('rules.workingDay') },
    { value: MORE_RULES, title: t('rules.more') },
  ];
  const hasRules = repeat.onWeekend !== 'stay' || repeat.months !== null;
  // A yearly bill seldom needs a rule, so it gets the menu from Custom, or once it has one.
  const showsDay = uses.day && (dates.repeat !== 'year' || hasRules || !keepsOwnDay(repeat));

  const count = { control, inputMode: 'numeric', style: layout.flexible } as const;
  return (
    <>
      <View style={chipRow}>
        {showsDay && (
          <Menu
            title={t('editor.monthDay')}
            options={monthDays}
            chosen={dates.monthDay === 'twice' && !uses.twice ? 'own' : dates.monthDay}
            onChoose={chooseMonthDay}
            testID="bill-month-day"
          />
        )}
        {uses.day && <NthDayMenus dates={dates} onChange={changeRules} />}
        {dates.repeat !== 'once' && (
          <Menu
            title={t('editor.ends')}
            options={END_CHOICES.map((value) => ({ value, title: t(`editor.end.${value}`) }))}
            chosen={dates.end || 'never'}
            onChoose={(end) =>
              fillIn(form, {
                end,
                ...(end === 'date' && !isDay(dates.endsOn) && { endsOn: suggestedLastDay(dueDate) }),
              })
            }
            testID="bill-end"
          />
        )}
      </View>
      {uses.twice && (
        <>
          <View style={layout.wrap}>
            <FormText {...count} name="firstDay" label={t('editor.firstDay')} testID="bill-first-day" />
            <FormText {...count} name="secondDay" label={t('editor.secondDay')} testID="bill-second-day" />
          </View>
          <Hint text={t('editor.lastDayHint', { day: LAST_OF_MONTH })} />
        </>
      )}
      <RuleFields
        control={control}
        dates={dates}
        showsAll={wantsRules || hasRules}
        onChange={(fields) => {
          setWantsRules(true);
          changeRules(fields);
        }}
      />
      {dates.repeat !== 'once' && dates.end === 'date' && (
        <DayField
          control={control}
          name="endsOn"
          label={t('editor.endsOn')}
          error={endError}
          testID="bill-ends-on"
        />
      )}
      {dates.repeat !== 'once' && dates.end === 'count' && (
        <FormText
          control={control}
          name="instalments"
          inputMode="numeric"
          label={t('editor.instalments')}
          hint={paidCount > 0 ? t('editor.instalmentsPaid', { number: paidCount }) : undefined}
          testID="bill-instalments"
        />
      )}
    </>
  );
}
