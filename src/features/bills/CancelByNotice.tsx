import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { layout } from '@/design/layout';
import type { Bill } from '@/domain/bills/bill';
import { nextCancelDay } from '@/domain/bills/cancelBy';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { askAndEnd, keepBill } from './lifecycleActions';

/** A bill's last day for cancelling, with its two answers. */
export function CancelByNotice({ bill }: { bill: Bill }): ReactElement | null {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const day = nextCancelDay(bill, today);
  if (day === null) return null;
  return (
    <Notice
      icon="event-busy"
      tone="due"
      title={t('cancelBy.on', { date: format.day(day, today) })}
      text={t('cancelBy.text')}
      testID="cancel-by"
    >
      <View style={[layout.wrap, layout.shrink]}>
        <Button
          title={t('cancelBy.keep')}
          kind="link"
          onPress={() => keepBill(bill, day)}
          testID="cancel-by-keep"
        />
        <Button title={t('bill.end')} kind="link" onPress={() => askAndEnd(bill)} testID="cancel-by-end" />
      </View>
    </Notice>
  );
}
