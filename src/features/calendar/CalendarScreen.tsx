import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { List } from '@/components/list/List';
import { placeOf, type Place } from '@/components/list/place';
import { SwipeArea } from '@/components/list/SwipeArea';
import { useLiveMessage } from '@/components/LiveText';
import { Loaded } from '@/components/Loaded';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { BarAction } from '@/components/TopBar';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { listCancelDays, listOwed, totalOwed, type CancelDay, type OwedDate } from '@/domain/bills/agenda';
import { marksOf } from '@/domain/bills/monthMarks';
import { addDays, earlierOf, firstDayOf, laterOf, monthOf, type Day } from '@/domain/calendar/day';
import type { Payment } from '@/domain/payments/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useBills } from '@/state/bills';
import { usePaymentsDueIn } from '@/state/payments';
import { useSetting } from '@/state/settings';
import { CancelByRow } from '../bills/CancelByRow';
import { editPayment } from '../payments/openPayment';
import { OwedRow } from '../payments/OwedRow';
import { PaymentRow } from '../payments/PaymentRow';
import { MonthGrid } from './MonthGrid';

type Entry = { key: string } & (
  | { kind: 'owed' | 'earlier'; owed: OwedDate }
  | { kind: 'payment'; payment: Payment }
  | { kind: 'cancelBy'; cancel: CancelDay }
);
type Row = (Entry & { place: Place }) | { key: string; kind: 'heading' };

const EARLIER_AT_ONCE = 20;

const owedEntry =
  (kind: 'owed' | 'earlier') =>
  (owed: OwedDate): Entry => ({ key: `${owed.dueDate} ${owed.bill.id}`, kind, owed });

const inOneCard = (entries: Entry[]): Row[] =>
  entries.map((entry, index) => ({ ...entry, place: placeOf(index, entries.length) }));

/** All that is owed up to and including a day, overdue dates too. */
function OwedBy({ day, today }: { day: Day; today: Day }): ReactElement {
  const { t, format } = useLocale();
  const bills = useBills();
  const currency = useSetting('currency');
  const { totals } = totalOwed(bills, { to: day }, currency);
  const overdue = totalOwed(bills, { to: earlierOf(day, addDays(today, -1)) }, currency).count;
  const title = t('calendar.owedBy', { date: format.day(day, today) });
  const amounts = totals.length > 0 ? totals : [{ amount: 0, currency }];
  useLiveMessage([title, ...amounts.map(format.money)].join(', '));
  return (
    <View accessible aria-live="polite" style={[layout.spread, styles.total]}>
      <View style={layout.shrink}>
        <Text variant="emphasis">{title}</Text>
        {overdue > 0 && (
          <Text variant="caption" color="danger">
            {t('calendar.includesOverdue', { count: overdue })}
          </Text>
        )}
      </View>
      <View testID="calendar-total" style={styles.amounts}>
        <Totals totals={amounts} variant="total" color={totals.length > 0 ? 'due' : 'text'} />
      </View>
    </View>
  );
}

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const bills = useBills();
  // Until a day is tapped it follows today, over midnight too.
  const [tapped, setTapped] = useState<Day>();
  const day = tapped ?? today;
  const month = monthOf(day);
  const query = usePaymentsDueIn(month);
  const payments = query.data ?? [];

  const [earlierShown, setEarlierShown] = useState(EARLIER_AT_ONCE);

  const ofDay = inOneCard([
    ...listOwed(bills, { from: day, to: day }, format.compareNames).map(owedEntry('owed')),
    ...listCancelDays(bills, laterOf(day, today), day).map((cancel): Entry => ({
      key: `cancel ${cancel.bill.id}`,
      kind: 'cancelBy',
      cancel,
    })),
    ...payments
      .filter(({ dueDate }) => dueDate === day)
      .map((payment): Entry => ({ key: payment.id, kind: 'payment', payment })),
  ]);
  // The total takes in the earlier days too, so they are listed under the day's own.
  const earlier = inOneCard(
    listOwed(bills, { to: addDays(day, -1), max: earlierShown }, format.compareNames).map(
      owedEntry('earlier'),
    ),
  );
  const rows: Row[] =
    earlier.length > 0 ? [...ofDay, { key: 'earlier', kind: 'heading' }, ...earlier] : ofDay;

  const onOpen = (billId: string, dueDate?: Day): void =>
    navigation.navigate('BillDetail', { billId, dueDate });

  function renderRow(row: Row): ReactElement {
    if (row.kind === 'heading') return <SectionHeading title={t('calendar.earlier')} />;
    if (row.kind === 'cancelBy')
      return <CancelByRow {...row.cancel} today={today} onOpen={onOpen} {...row.place} />;
    if (row.kind === 'payment')
      return (
        <PaymentRow payment={row.payment} onPress={editPayment} testID="calendar-payment" {...row.place} />
      );
    return (
      <OwedRow
        bill={row.owed.bill}
        dueDate={row.owed.dueDate}
        today={today}
        onOpen={onOpen}
        testID={`calendar-${row.kind}`}
        {...row.place}
      />
    );
  }

  return (
    <Screen
      title={t('calendar.title')}
      onBack={navigation.goBack}
      actions={
        day !== today && (
          <BarAction
            title={t('calendar.today')}
            onPress={() => setTapped(undefined)}
            testID="calendar-today"
          />
        )
      }
    >
      {/* What is owed is in memory, so the month does not wait for its payments. */}
      <Loaded query={{ ...query, data: payments }}>
        {() => (
          <SwipeArea>
            <List
              items={rows}
              onEndReached={() => setEarlierShown(Math.max(earlierShown, earlier.length + EARLIER_AT_ONCE))}
              renderItem={renderRow}
              header={
                <>
                  <MonthGrid
                    chosen={day}
                    today={today}
                    marks={marksOf(month, bills, payments, today)}
                    onChoose={setTapped}
                    onTurn={(next) => setTapped(next === monthOf(today) ? undefined : firstDayOf(next))}
                  />
                  <OwedBy day={day} today={today} />
                  {ofDay.length === 0 && <Text color="secondary">{t('calendar.nothing')}</Text>}
                </>
              }
            />
          </SwipeArea>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  amounts: { alignItems: 'flex-end', maxWidth: '100%' },
});
