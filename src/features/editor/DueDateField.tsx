import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { movedDateName } from '@/components/billWords';
import { Button } from '@/components/Button';
import { chipRow } from '@/components/form/ChoiceChips';
import { MomentField } from '@/components/form/MomentField';
import { useField } from '@/components/form/useField';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { openSheet } from '@/components/overlay/sheets';
import type { Bill } from '@/domain/bills/bill';
import { openDates, type Occurrence } from '@/domain/bills/schedule';
import { canStartOn } from '@/domain/bills/series';
import { dateUnmovedOn, unmovedDateOf, type DueDate } from '@/domain/bills/timeline';
import { FIRST_DAY, isDay, LAST_DAY, type Day } from '@/domain/calendar/day';
import { firstDateGiving, hasEarlierTerms, nextDateFrom, startOfTerms } from '@/domain/editing/dateFields';
import { DateRefusal, type DateProblem } from '@/domain/ledger/refusal';
import { MoveDateSheet } from '@/features/bills/MoveDateSheet';
import { useLocale } from '@/i18n/LocaleProvider';
import { refusalText } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { fillIn, type EditorProps, type OpenedBill } from './billForm';
import { repeatIn } from './datesForm';
import { isAtEndField, type DraftOutcome } from './draftOutcome';

type FieldName = 'firstDate' | 'nextDate';

/** One of the editor's two dates. */
interface ShownDate {
  name: FieldName;
  /** What the bill has now, before any move. Null for a new bill. */
  stored: Day | null;
  /** What was typed here, or else what follows from the other fields. */
  value: string;
  /** The date as it would fall due. */
  date: DueDate | undefined;
}

/** A bill with no past has only the next date, which is also its first. One with no open date ahead has only the first. */
export function useShownDates(
  opened: OpenedBill | null,
  { dates, bill: changed }: DraftOutcome,
): Record<FieldName, ShownDate | null> {
  const today = useToday();
  const bill = changed ?? opened?.bill;
  const firstOf = (one: Bill): Day => startOfTerms(one, today).firstDueDate;
  const nextOf = (one?: Bill): Day | null => {
    const next = one && nextDateFrom(one, opened?.hasPast ? dates.from || today : FIRST_DAY);
    return next ? unmovedDateOf(next) : null;
  };
  function shown(name: FieldName, stored: Day | null, result: Day): ShownDate {
    const value = dates.typedField === name ? dates.typedDate : result;
    return { name, stored, value, date: bill && isDay(value) ? dateUnmovedOn(bill, value) : undefined };
  }

  const storedNext = nextOf(opened?.bill);
  const nextDate = shown('nextDate', storedNext, nextOf(bill) ?? storedNext ?? today);
  if (!opened?.hasPast) return { firstDate: null, nextDate };
  // A new next date changes nothing earlier.
  const first = firstOf(dates.typedField === 'nextDate' ? opened.bill : (bill ?? opened.bill));
  const hasNext = storedNext !== null && (dates.typedField !== 'firstDate' || nextOf(bill) !== null);
  return { firstDate: shown('firstDate', firstOf(opened.bill), first), nextDate: hasNext ? nextDate : null };
}

interface DueDateFieldProps extends EditorProps {
  outcome: DraftOutcome;
  shown: ShownDate;
}

function useLabel({ opened, outcome, shown }: DueDateFieldProps): string {
  const { t } = useLocale();
  const today = useToday();
  if (!opened?.hasPast) return outcome.dates.repeat === 'once' ? t('field.dueDate') : t('field.firstDueDate');
  if (shown.name === 'nextDate') return t('field.nextDueDate');
  return hasEarlierTerms(opened.bill, today) ? t('editor.sinceDate') : t('field.firstDueDate');
}

const LATER_DATES = 36;

export function DueDateField(props: DueDateFieldProps): ReactElement {
  const { form, opened, outcome, shown } = props;
  const { name, stored, value, date } = shown;
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const label = useLabel(props);
  const isTyped = outcome.dates.typedField === name;
  const { fieldState } = useField({ control: form.control, name: 'typedDate' });
  // With no date typed it is the repeat that is refused, and the next date says so. The end has its own field.
  const speaksForRepeat = outcome.dates.typedField === '' && name === 'nextDate';
  const refusal = (isTyped || speaksForRepeat) && !isAtEndField(outcome) ? outcome.refusal : null;
  const error =
    (isTyped && fieldState.error?.message) || (refusal ? refusalText(locale, refusal) : undefined);

  function type(typedDate: string): void {
    if (typedDate === value) return;
    fillIn(form, typedDate === stored ? { typedField: '', typedDate: '' } : { typedField: name, typedDate });
  }

  function chooseLaterDate(bill: Bill): void {
    const options = openDates(bill, { from: today, max: LATER_DATES }).map(({ dueDate }, index) => ({
      value: index === 0 ? '' : dueDate,
      title: format.dayWithYear(dueDate),
    }));
    const choose = (from: string): void => fillIn(form, { from, typedField: '', typedDate: '' });
    openSheet(
      <OptionSheet title={t('edit.from')} options={options} chosen={outcome.dates.from} onChoose={choose} />,
    );
  }

  const canStartLater = name === 'nextDate' && opened?.hasPast && outcome.dates.repeat !== 'once';
  return (
    <View>
      <MomentField
        mode="date"
        label={label}
        value={value}
        onChange={type}
        min={FIRST_DAY}
        max={LAST_DAY}
        error={error}
        hint={date?.movedFrom && t('editor.fallsOn', { date: movedDateName(locale, date, today) })}
        testID={name === 'firstDate' ? 'bill-first-date' : 'bill-due-date'}
      />
      <View style={chipRow}>
        {isTyped && refusal instanceof DateRefusal && <Remedies {...props} problem={refusal.problem} />}
        {canStartLater && !error && (
          <Button
            title={t('editor.laterDate')}
            kind="link"
            onPress={() => chooseLaterDate(opened.bill)}
            testID="bill-later-date"
          />
        )}
      </View>
    </View>
  );
}

/** The ways out of a refused date, each one tap. */
function Remedies({
  form,
  opened,
  outcome: { dates },
  shown,
  problem,
}: DueDateFieldProps & { problem: DateProblem }): ReactNode {
  const { t, format } = useLocale();
  const today = useToday();
  const typed = shown.value;
  const repeat = repeatIn(dates);
  const next =
    opened && shown.name === 'nextDate' ? nextDateFrom(opened.bill, dates.from || today) : undefined;

  if (problem.kind === 'tooEarly') {
    const first = opened && next && firstDateGiving(opened.bill, repeat, next, typed, today);
    return (
      first && (
        <Button
          title={t('editor.useFirstDate', { date: format.day(first, today) })}
          kind="link"
          onPress={() => fillIn(form, { typedField: 'firstDate', typedDate: first })}
          testID="use-first-date"
        />
      )
    );
  }
  if (problem.kind !== 'offRules') return null;

  function followTypedDate(): void {
    const month = Number(typed.slice(5, 7));
    const isOnItsDay = canStartOn({ ...repeat, months: null }, typed);
    fillIn(form, {
      ...(!isOnItsDay && { monthDay: 'own' }),
      ...(repeat.months && { months: [...new Set([...dates.months, month])] }),
    });
  }
  function moveOneDate(bill: Bill, owed: Occurrence): void {
    fillIn(form, { typedField: '', typedDate: '' });
    openSheet(<MoveDateSheet bill={bill} owed={owed} suggested={typed} />);
  }
  return (
    <>
      <Button
        title={t('editor.followDate')}
        kind="link"
        onPress={followTypedDate}
        testID="follow-typed-date"
      />
      {opened && next && (
        <Button
          title={t('editor.moveOneDate')}
          kind="link"
          onPress={() => moveOneDate(opened.bill, next)}
          testID="move-one-date"
        />
      )}
    </>
  );
}
