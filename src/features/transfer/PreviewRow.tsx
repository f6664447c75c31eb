import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/Amount';
import { scheduleName } from '@/components/billWords';
import { CategoryTile } from '@/components/CategoryTile';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import type { Bill } from '@/domain/bills/bill';
import { isFinished, usualAmount } from '@/domain/bills/present';
import { overdueWindow, owedIn } from '@/domain/bills/schedule';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';

/** A bill as the import will store it. */
export function PreviewRow({ bill }: { bill: Bill }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { isCramped } = useTheme();
  const today = useToday();
  const overdue = owedIn(bill, overdueWindow(today)).count;
  const facts = isFinished(bill, today)
    ? [t('bill.finished')]
    : [
        scheduleName(locale, bill, today),
        bill.nextDueDate && t('due.on', { date: format.dayWithYear(bill.nextDueDate) }),
        bill.pausedOn && t('bill.paused'),
        bill.autopayFrom && t('bill.autopay'),
      ];
  return (
    <View accessible style={[layout.row, styles.row]}>
      {!isCramped && <CategoryTile categoryId={bill.categoryId} />}
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text variant="strong" style={layout.flexible}>
            {format.userText(bill.name)}
          </Text>
          <Amount money={usualAmount(bill, today)} />
        </View>
        <Text variant="caption" color="secondary">
          {format.facts(...facts, categoryName(locale, bill.categoryId))}
        </Text>
        {overdue > 0 && (
          <Text variant="captionStrong" color="danger">
            {t('catchUp.count', { count: overdue })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.sm } });
