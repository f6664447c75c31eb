import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Later } from '@/components/Later';
import { openSheet } from '@/components/overlay/sheets';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { countOverdue } from '@/domain/bills/agenda';
import type { Bill } from '@/domain/bills/bill';
import { openDates, overdueWindow } from '@/domain/bills/schedule';
import { isDay } from '@/domain/calendar/day';
import { MoveDateSheet } from '@/features/bills/MoveDateSheet';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import type { EditorProps } from './billForm';
import type { DatesForm } from './datesForm';
import { isAtEndField, useDraftOutcome } from './draftOutcome';
import { DueDateField, useShownDates } from './DueDateField';
import { Hint } from './Hint';
import { NextDates } from './NextDates';
import { RepeatField } from './RepeatField';
import { RepeatOptions } from './RepeatOptions';

/** When the bill is due, and what that comes to. */
export function DateFields(props: EditorProps): ReactElement {
  const { form, opened } = props;
  const { t, format } = useLocale();
  const today = useToday();
  const outcome = useDraftOutcome(props);
  const { dates } = outcome;
  const shownDate = useShownDates(opened, outcome);

  // These fields depend on each other, so an error at one can be put right at another.
  const { getFieldState, trigger } = form;
  useEffect(() => {
    const wrong = (Object.keys(dates) as (keyof DatesForm)[]).filter((name) => getFieldState(name).invalid);
    if (wrong.length > 0) void trigger(wrong);
  }, [dates, getFieldState, trigger]);

  const anchor = [shownDate.nextDate, shownDate.firstDate].find((date) => date && isDay(date.value));
  const endError = isAtEndField(outcome)
    ? t('problem.dateFrom', { date: format.dayWithYear(anchor?.value ?? today) })
    : undefined;
  return (
    <>
      {shownDate.firstDate && <DueDateField {...props} outcome={outcome} shown={shownDate.firstDate} />}
      <View>
        {shownDate.nextDate && <DueDateField {...props} outcome={outcome} shown={shownDate.nextDate} />}
        {opened && <OverdueDates bill={opened.bill} />}
      </View>
      <View style={layout.tightStack}>
        <RepeatField form={form} />
        <Later>
          <RepeatOptions {...props} dates={dates} dueDate={anchor?.value} endError={endError} />
          <NextDates {...outcome} />
        </Later>
      </View>
    </>
  );
}

const OVERDUE_LISTED = 3;

/** Neither date field moves an overdue date alone, so each is named here, with the way to move it. */
function OverdueDates({ bill }: { bill: Bill }): ReactElement | null {
  const { t, format } = useLocale();
  const today = useToday();
  const listed = openDates(bill, { ...overdueWindow(today), max: OVERDUE_LISTED });
  const unlisted = countOverdue([bill], today) - listed.length;
  if (listed.length === 0) return null;
  return (
    <View testID="editor-overdue">
      {listed.map((owed) => (
        <View key={owed.dueDate} style={layout.spread}>
          <Text variant="caption" color="danger" style={layout.shrink}>
            {t('editor.overdueDate', { date: format.day(owed.dueDate, today) })}
          </Text>
          <Button
            title={t('move.open')}
            label={t('move.label', { date: format.day(owed.dueDate, today) })}
            kind="link"
            onPress={() => openSheet(<MoveDateSheet bill={bill} owed={owed} />)}
            testID="move-overdue"
          />
        </View>
      ))}
      {unlisted > 0 && <Hint text={t('editor.moreOverdue', { number: unlisted })} />}
    </View>
  );
}
