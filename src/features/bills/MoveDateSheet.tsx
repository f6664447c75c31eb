import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { commitWithUndo } from '@/components/commit';
import { DayField } from '@/components/form/DayField';
import { dayRule } from '@/components/form/rules';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet } from '@/components/overlay/sheets';
import { Text } from '@/components/Text';
import type { Bill } from '@/domain/bills/bill';
import type { Occurrence } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import { findMoveProblem, moveDate, roomAround } from '@/domain/editing/moveDate';
import { DateRefusal } from '@/domain/ledger/refusal';
import { useLocale } from '@/i18n/LocaleProvider';
import { refusalText } from '@/i18n/phrases';
import { changeBill } from '@/state/bills';

interface MoveDateSheetProps {
  bill: Bill;
  owed: Occurrence;
  /** The day to start the field on. */
  suggested?: Day;
}

/** For a holiday or an extension: one date moves, and no other. */
export function MoveDateSheet({
  bill,
  owed: { dueDate },
  suggested = dueDate,
}: MoveDateSheetProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const room = roomAround(bill, dueDate);
  const outOfRoom = (day: Day): string | false => {
    const problem = findMoveProblem(room, day);
    return problem !== null && refusalText(locale, new DateRefusal(problem));
  };
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(z.object({ day: dayRule(locale, outOfRoom) })),
    defaultValues: { day: suggested },
  });
  const { isDirty } = useFormState({ control });

  async function store({ day }: { day: Day }): Promise<void> {
    const toast = t('move.done', { from: format.dayWithYear(dueDate), to: format.dayWithYear(day) });
    if (
      day === dueDate ||
      (await commitWithUndo(
        () => changeBill(bill.id, moveDate(dueDate, day)),
        () => toast,
      ))
    )
      closeSheet();
  }

  return (
    <Sheet title={t('move.title')} hasChanges={isDirty}>
      <Text color="secondary">
        {format.facts(bill.name, t('due.on', { date: format.dayWithYear(dueDate) }))}
      </Text>
      <DayField
        control={control}
        name="day"
        label={t('move.to')}
        hint={t('dateAmount.hint')}
        min={room.from}
        max={room.to}
        testID="move-to"
      />
      <Button title={t('common.save')} onPress={handleSubmit(store)} testID="move-save" />
    </Sheet>
  );
}
