import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { MomentField } from '@/components/form/MomentField';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetInput } from '@/components/overlay/SheetInput';
import { closeSheet } from '@/components/overlay/sheets';
import { Fact } from '@/components/Section';
import { Text } from '@/components/Text';
import { totalOwed } from '@/domain/bills/agenda';
import type { Bill } from '@/domain/bills/bill';
import { addDays, earlierOf, isDay } from '@/domain/calendar/day';
import { CATCH_UP_WAYS, type CatchUpWay } from '@/domain/payments/catchUp';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useBill } from '@/state/bills';
import { useSetting } from '@/state/settings';
import { RealAmounts, SkipWarning } from './RealAmounts';
import { useCatchUp } from './useCatchUp';

const TEST_IDS: Record<CatchUpWay, string> = {
  onDueDates: 'catch-up-on-time',
  today: 'catch-up-today',
  skip: 'catch-up-skip',
};

/** Settles one bill's overdue dates at once, up to a chosen one. */
export function CatchUpSheet({ bill: openedWith }: { bill: Bill }): ReactElement {
  // An Undo can still be tapped while the sheet is open.
  const bill = useBill(openedWith.id) ?? openedWith;
  const { t, format } = useLocale();
  const yesterday = addDays(useToday(), -1);
  const first = bill.nextDueDate ?? yesterday;
  const [typed, setTyped] = useState(yesterday);
  const until = isDay(typed) ? earlierOf(typed, yesterday) : addDays(first, -1);
  const { count, totals } = totalOwed([bill], { to: until }, useSetting('currency'));
  const { control, hasTyped, settle } = useCatchUp();
  const { isSubmitting } = useFormState({ control });
  return (
    <Sheet title={t('catchUp.title')} hasChanges={hasTyped} isLocked={isSubmitting}>
      <Text color="secondary">
        {format.facts(bill.name, t('catchUp.since', { date: format.dayWithYear(first) }))}
      </Text>
      <MomentField
        mode="date"
        label={t('catchUp.until')}
        value={typed}
        onChange={setTyped}
        min={first}
        max={yesterday}
        error={count === 0 ? t('problem.dateFrom', { date: format.dayWithYear(first) }) : undefined}
        testID="catch-up-until"
      />
      <Fact name={t('catchUp.count', { count })}>
        <Totals totals={totals} />
      </Fact>
      <RealAmounts control={control} bill={bill} way="today" until={until} Input={SheetInput} />
      <SkipWarning bill={bill} />
      {CATCH_UP_WAYS.map((way) => (
        <Button
          key={way}
          title={t(`catchUp.${way}`)}
          kind={way === 'onDueDates' ? 'filled' : 'outlined'}
          onPress={() => settle([{ bill, way, until }], closeSheet)}
          busy={isSubmitting}
          disabled={count === 0}
          testID={TEST_IDS[way]}
        />
      ))}
    </Sheet>
  );
}
