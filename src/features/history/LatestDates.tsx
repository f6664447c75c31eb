import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SOFT_FILLS } from '@/components/Pill';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import type { SettledDate } from '@/domain/history/onTimeRecord';
import { statusOf } from '@/domain/payments/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { paymentStatusName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { STATUS_LOOKS } from '../payments/statusLook';

const [SHORTEST, TALLEST] = [20, 56];

/** One bar for each date, oldest first: its mark says how it was paid, and its height how much. */
export function LatestDates({ newestFirst }: { newestFirst: SettledDate[] }): ReactElement {
  const dates = newestFirst.map((date) => ({ ...date, settles: true })).reverse();
  const locale = useLocale();
  const { t, format } = locale;
  const { colors } = useTheme();
  const today = useToday();
  const largestIn = (currency: string): number =>
    Math.max(1, ...dates.map((date) => (date.currency === currency ? date.amount : 0)));
  const spoken = dates.map((date) =>
    t('common.nameAndValue', {
      name: format.dayWithYear(date.dueDate),
      value: paymentStatusName(locale, date),
    }),
  );
  const ends = new Set([dates[0], dates[dates.length - 1]].flatMap((date) => date?.dueDate ?? []));

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.join('\n')}
      testID="latest-dates"
      style={layout.tightStack}
    >
      <View style={styles.bars}>
        {dates.map((date) => {
          const { tone, icon } = STATUS_LOOKS[statusOf(date)];
          const height = SHORTEST + ((TALLEST - SHORTEST) * date.amount) / largestIn(date.currency);
          return (
            <View
              key={date.dueDate}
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
