import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Later } from '@/components/Later';
import { Text } from '@/components/Text';
import { SPACE } from '@/design/tokens';
import { monthsRange } from '@/domain/history/history';
import type { CategorySpending } from '@/domain/history/spending';
import { apportion } from '@/domain/money/rounding';
import { useLocale } from '@/i18n/LocaleProvider';
import { useHistoryLinks } from '../history/useHistoryLinks';
import { CategoryBar } from './CategoryBar';

const BARS_IN_SIGHT = 4;

interface CategoryBreakdownProps {
  categories: CategorySpending[];
  /** Nothing was ever paid in another, so History needs no filter for it. */
  isOnlyCurrency: boolean;
}

/** One month in one currency. A category opens its payments in History. */
export function CategoryBreakdown({ categories, isOnlyCurrency }: CategoryBreakdownProps): ReactElement {
  const { t } = useLocale();
  const { showPayments } = useHistoryLinks();
  if (categories.length === 0) {
    return (
      <Card>
        <Text color="secondary" centered>
          {t('charts.nothingPaid')}
        </Text>
      </Card>
    );
  }
  // Rounded together, so that they add up to 100.
  const percents = apportion(
    100,
    categories.map(({ amount }) => amount),
  );
  const bars = categories.map((spending, index) => (
    <CategoryBar
      key={spending.categoryId}
      spending={spending}
      percent={percents[index] ?? 0}
      onPress={() =>
        showPayments({
          categoryId: spending.categoryId,
          range: monthsRange(spending.month),
          currency: isOnlyCurrency ? undefined : spending.currency,
        })
      }
    />
  ));
  return (
    <Card flush style={styles.card}>
      {bars.slice(0, BARS_IN_SIGHT)}
      <Later>{bars.slice(BARS_IN_SIGHT)}</Later>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACE.xs } });
