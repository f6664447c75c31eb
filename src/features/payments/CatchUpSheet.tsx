import { useState, type ReactElement } from 'react';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { MomentField } from '@/components/form/MomentField';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet } from '@/components/overlay/sheets';
import { Fact } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSetting } from '@/state/settings';
import type { Bill } from '@/domain/bill';
import { isDay, type Day } from '@/domain/day';
import { totalsByCurrency } from '@/domain/money';
import { overdueDates } from '@/domain/schedule';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useSingleFlight } from '@/components/useSingleFlight';
import { record } from './paymentActions';

/** Settles a bill's overdue dates at once, up to a chosen one. */
export function CatchUpSheet({ bill }: { bill: Bill }): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const overdue = overdueDates(bill, today);
  const [first = today, last = today] = [overdue[0]?.dueDate, overdue[overdue.length - 1]?.dueDate];
  const [until, setUntil] = useState(last);
  const chosen = isDay(until) ? overdue.filter(({ dueDate }) => dueDate <= until) : [];
  const totals = totalsByCurrency(chosen, useSetting('currency'));
  const [isBusy, run] = useSingleFlight();

  const settleAs = (paidDateOf: (dueDate: Day) => Day | null) => (): void =>
    run(async () => {
      const settlements = chosen.map(({ dueDate }) => ({ dueDate, paidDate: paidDateOf(dueDate) }));
      if (await record(bill, settlements)) closeSheet();
    });
  const state = { busy: isBusy, disabled: chosen.length === 0 };

  return (
    <Sheet title={t('catchUp.title')} isLocked={isBusy}>
      <Text color="secondary">
        {format.facts(bill.name, t('catchUp.since', { date: format.dayWithYear(first) }))}
      </Text>
      <MomentField
        mode="date"
        label={t('catchUp.until')}
        value={until}
        onChange={setUntil}
        min={first}
        max={last}
        error={chosen.length === 0 ? t('problem.dateFrom', { date: format.dayWithYear(first) }) : undefined}
        testID="catch-up-until"
      />
      <Fact name={t('catchUp.count', { count: chosen.length })}>
        <Totals totals={totals} />
      </Fact>
      <Button
        title={t('catchUp.onDueDates')}
        onPress={settleAs((dueDate) => dueDate)}
        testID="catch-up-on-time"
        {...state}
      />
      <Button
        title={t('catchUp.today')}
        kind="outlined"
        onPress={settleAs(() => today)}
        testID="catch-up-today"
        {...state}
      />
      <Button
        title={t('catchUp.skip')}
        kind="outlined"
        onPress={settleAs(() => null)}
        testID="catch-up-skip"
        {...state}
      />
    </Sheet>
  );
}
