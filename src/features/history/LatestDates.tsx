import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SOFT_FILLS } from '@/components/Pill';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { statusOf, type Payment } from '@/domain/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { paymentStatusName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { STATUS_LOOKS } from '../payments/statusLook';

export const LATEST_DATES = 12;
const [SHORTEST, TALLEST] = [20, 56];

/** One bar for each date, oldest first: its mark says how it was paid, and its height how much. */
export function LatestDates({ payments }: { payments: Payment[] }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { colors } = useTheme();
  const today = useToday();
  const largestIn = (currency: string): number =>
    Math.max(1, ...payments.map((payment) => (payment.currency === currency ? payment.amountPaid : 0)));
  const spoken = payments.map((payment) =>
    t('common.nameAndValue', {
      name: format.dayWithYear(payment.dueDate),
      value: paymentStatusName(locale, payment),
    }),
  );
  const ends = new Set(
    [payments[0], payments[payments.length - 1]].flatMap((payment) => payment?.dueDate ?? []),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join('\n')}
      testID="latest-dates"
      style={layout.tightStack}
    >
      <View style={styles.bars}>
        {payments.map((payment) => {
          const { tone, icon } = STATUS_LOOKS[statusOf(payment)];
          const height = SHORTEST + ((TALLEST - SHORTEST) * payment.amountPaid) / largestIn(payment.currency);
          return (
            <View
              key={payment.id}
              style={[styles.bar, { height, backgroundColor: colors[SOFT_FILLS[tone]] }]}
            >
              <Icon name={icon} size={14} color={tone} />
            </View>
          );
        })}
      </View>
      <View style={layout.spread}>
        {[...ends].map((day) => (
          <Text key={day} variant="fixed" color="faint">
            {format.day(day, today)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 3, borderRadius: 6 },
});
