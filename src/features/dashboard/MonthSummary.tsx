import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { SPACE, TOUCH_TARGET } from '@/design/tokens';
import { monthOf } from '@/domain/calendar/day';
import { isGoodNews, lateBehindFullMarks, onTimePercent } from '@/domain/history/history';
import type { Money } from '@/domain/money/money';
import { useLocale } from '@/i18n/LocaleProvider';
import { percentOrDash } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useAgenda, usePaidTotals } from '@/state/agenda';
import { useHasBills, useHousehold } from '@/state/bills';
import { clearFilters } from '@/state/historyFilters';
import { useSetting } from '@/state/settings';

/** Null with several currencies, which cannot be compared. */
function paidShare(paid: Money[], left: Money[]): number | null {
  const [first] = paid;
  if (!first || [...paid, ...left].some(({ currency }) => currency !== first.currency)) return null;
  return first.amount / (first.amount + (left[0]?.amount ?? 0));
}

function DueCard(): ReactElement {
  const { t, format } = useLocale();
  const currency = useSetting('currency');
  const { thisMonth, overdueThisMonth } = useAgenda();
  const left = thisMonth.totals;
  const paid = usePaidTotals();
  const share = paidShare(paid, left);
  return (
    <Card accessible style={styles.due}>
      <Text variant="caption" color="secondary">
        {t('dashboard.dueThisMonth')}
      </Text>
      <View testID="due-this-month">
        <Totals
          totals={left.length > 0 ? left : [{ amount: 0, currency }]}
          variant="total"
          color={left.length > 0 ? 'due' : 'text'}
        />
      </View>
      {overdueThisMonth.count > 0 && (
        <Text variant="caption" color="secondary" testID="overdue-this-month">
          {t('dashboard.includesOverdue', {
            amount: format.facts(...overdueThisMonth.totals.map(format.money)),
          })}
        </Text>
      )}
      {share !== null && (
        <View style={styles.bar}>
          <ProgressBar fraction={share} label={t('dashboard.paid')} />
        </View>
      )}
      {paid.length > 0 && (
        <Text variant="caption" color="secondary" testID="paid-this-month">
          {t('dashboard.paidSoFar', { amount: format.facts(...paid.map(format.money)) })}
        </Text>
      )}
    </Card>
  );
}

/** The figure counts only what was paid, so it never stands without what was not. */
function OnTimeCard(): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const overdue = useAgenda().overdue.count;
  const percent = useHousehold(({ onTimeCount, paidCount }) => onTimePercent(onTimeCount, paidCount));
  const lateCount = useHousehold(lateBehindFullMarks);
  const figure = percentOrDash(locale, percent);
  const late = lateCount > 0 ? t('onTime.late', { count: lateCount }) : null;

  function openHistory(): void {
    clearFilters();
    navigation.navigate('HistoryTab', { screen: 'History', pop: true });
  }

  return (
    <Card flush style={styles.onTime}>
      <Touchable
        label={t('common.nameAndValue', {
          name: t('status.onTime'),
          value: late ? format.facts(figure, late) : figure,
        })}
        onPress={openHistory}
        style={styles.figure}
      >
        <Text variant="caption" color="secondary">
          {t('status.onTime')}
        </Text>
        <View style={layout.spread}>
          <Text
            testID="on-time-percent"
            variant="total"
            color={isGoodNews(percent, overdue) ? 'brand' : 'text'}
          >
            {figure}
          </Text>
          <Icon name="chevron-right" size={20} color="faint" />
        </View>
        {late && (
          <Text variant="captionStrong" color="danger" testID="on-time-late">
            {late}
          </Text>
        )}
      </Touchable>
      {overdue > 0 && (
        <Touchable
          label={t('catchUp.count', { count: overdue })}
          onPress={() => navigation.navigate('CatchUp')}
          style={[layout.tightRow, styles.unpaid]}
        >
          <Text variant="strong" color="danger" testID="on-time-unpaid">
            {format.number(overdue)}
          </Text>
          <Text variant="caption" color="danger" style={styles.unpaidWord}>
            {t('dashboard.unpaid', { count: overdue })}
          </Text>
          <Icon name="chevron-right" size={20} color="faint" />
        </Touchable>
      )}
    </Card>
  );
}

export function MonthSummary(): ReactElement {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const hasBills = useHasBills();
  return (
    <View>
      <View style={[layout.spread, styles.top]}>
        <Text role="heading" variant="section" style={layout.shrink}>
          {format.month(monthOf(useToday()))}
        </Text>
        {hasBills && (
          <View style={[layout.wrap, styles.links]}>
            <Button
              title={t('bills.title')}
              kind="link"
              onPress={() => navigation.navigate('AllBills')}
              testID="open-all-bills"
            />
            <Button
              title={t('calendar.title')}
              kind="link"
              onPress={() => navigation.navigate('Calendar')}
              testID="open-calendar"
            />
          </View>
        )}
      </View>
      <View style={styles.cards}>
        <DueCard />
        <OnTimeCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: TOUCH_TARGET, marginTop: -SPACE.sm, rowGap: 0, alignContent: 'center' },
  links: { rowGap: 0, maxWidth: '100%' },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  due: { flexGrow: 3, maxWidth: '100%', gap: 2, paddingVertical: SPACE.sm },
  bar: { marginTop: 'auto', paddingTop: SPACE.xxs },
  onTime: { flexGrow: 1, maxWidth: '100%' },
  figure: { flexGrow: 1, gap: 2, padding: SPACE.sm, paddingStart: SPACE.md, paddingBottom: 0, minHeight: 72 },
  unpaid: { paddingStart: SPACE.md, paddingEnd: SPACE.sm, marginTop: -SPACE.xs },
  unpaidWord: { flexGrow: 1, flexShrink: 1 },
});
