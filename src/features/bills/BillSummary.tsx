import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, Totals } from '@/components/Amount';
import { owedDateNote, repeatParts, scheduleName } from '@/components/billWords';
import { Card } from '@/components/Card';
import { CategoryTile } from '@/components/CategoryTile';
import { IconButton } from '@/components/IconButton';
import { openSheet } from '@/components/overlay/sheets';
import { Pill } from '@/components/Pill';
import { Fact } from '@/components/Section';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { isPaidAutomatically, type Bill } from '@/domain/bills/bill';
import { hasEnd, leftToPay } from '@/domain/bills/cost';
import { billStatus, comingChanges, costsAsUsual, isOnce, usualAmount } from '@/domain/bills/present';
import { firstOverdueDay } from '@/domain/bills/schedule';
import type { Occurrence } from '@/domain/bills/schedule';
import { daysBetween } from '@/domain/calendar/day';
import { PayTo } from '@/features/payments/PayTo';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName, relativeDue } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useSetting } from '@/state/settings';
import { DateAmountSheet } from './DateAmountSheet';

/** The bill, and the one date that its buttons act on. Each thing is said once. */
export function BillSummary({ bill, owed }: { bill: Bill; owed: Occurrence | undefined }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const defaultCurrency = useSetting('currency');
  const usual = usualAmount(bill, today);
  const left = hasEnd(bill) && !isOnce(bill, today) ? leftToPay(bill, today, defaultCurrency) : [];
  const note = owed && owedDateNote(locale, bill, owed, today);
  const status = billStatus(bill, today);
  // The pill above speaks of another date, so this one has to say so itself.
  const overdue = firstOverdueDay(bill, today);
  // A date that autopay will pay says so in its pill.
  const hasOtherAutopay = bill.autopayFrom !== null && owed && !isPaidAutomatically(bill, owed.dueDate);

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <CategoryTile categoryId={bill.categoryId} />
        <View style={layout.fill}>
          <Text role="heading" variant="section" testID="bill-title">
            {format.userText(bill.name)}
          </Text>
          <Text variant="caption" color="secondary" testID="bill-schedule">
            {format.facts(
              categoryName(locale, bill.categoryId),
              scheduleName(locale, bill, today),
              hasOtherAutopay && t('bill.autopay'),
            )}
          </Text>
        </View>
      </View>
      <View style={layout.spread} testID="date-to-pay">
        <View style={[layout.tightRow, styles.amount]}>
          <Amount money={owed ?? usual} variant="figure" testID="amount-owed" />
          {owed && (
            <IconButton
              icon="edit"
              color="brand"
              label={t('dateAmount.title')}
              onPress={() => openSheet(<DateAmountSheet bill={bill} owed={owed} />)}
              testID="edit-date-amount"
            />
          )}
        </View>
        <View style={[layout.wrap, layout.shrink]}>
          {owed && (
            <Pill
              text={relativeDue(locale, owed.dueDate, today)}
              tone={owed.dueDate < today ? 'danger' : 'due'}
            />
          )}
          {note !== undefined && <Pill text={note} tone="brand" />}
          {status === 'paused' && <Pill text={t('bill.paused')} tone="due" />}
          {status === 'finished' && <Pill text={t('bill.finished')} tone="secondary" />}
        </View>
      </View>
      {owed && owed.dueDate !== bill.nextDueDate && (
        <Fact name={t('bill.thisDate')}>
          <Text variant="strong">{format.dayWithYear(owed.dueDate)}</Text>
        </Fact>
      )}
      <Fact name={t('field.nextDueDate')}>
        <Text variant="strong" testID="next-due-date">
          {bill.nextDueDate === null ? '—' : format.dayWithYear(bill.nextDueDate)}
        </Text>
        {overdue && overdue !== owed?.dueDate && (
          <Text variant="caption" color="danger" testID="next-is-overdue">
            {t('due.daysOverdue', { count: daysBetween(overdue, today) })}
          </Text>
        )}
      </Fact>
      {owed && !costsAsUsual(bill, owed, today) && (
        <Fact name={t('bill.usualAmount')}>
          <Amount money={usual} testID="usual-amount" />
        </Fact>
      )}
      {comingChanges(bill, today).map(({ dueDate, period, price, hasNewDates }) => (
        <Fact key={dueDate} name={t('bill.comingChange', { date: format.dayWithYear(dueDate) })}>
          <Text variant="strong" testID="coming-change">
            {format.facts(price && format.money(price), ...(hasNewDates ? repeatParts(locale, period) : []))}
          </Text>
        </Fact>
      ))}
      {left.length > 0 && (
        <Fact name={t('bill.leftToPay')}>
          <Totals totals={left} testID="left-to-pay" />
        </Fact>
      )}
      <PayTo bill={bill} />
      {bill.notes !== '' && (
        <Text selectable color="secondary" testID="bill-notes-shown">
          {bill.notes.split('\n').map(format.userText).join('\n')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  amount: { flexWrap: 'wrap', maxWidth: '100%' },
});
