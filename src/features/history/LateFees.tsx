import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Totals } from '@/components/Amount';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice } from '@/components/list/CardSlice';
import { placeOf } from '@/components/list/place';
import { SectionHeading } from '@/components/Section';
import type { OnTimeRecord } from '@/domain/history/onTimeRecord';
import { totalsByCurrency } from '@/domain/money/money';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSetting } from '@/state/settings';

interface LateFeesProps extends Pick<OnTimeRecord, 'fees'> {
  onOpen: (billId: string) => void;
}

/** What lateness has cost, in all and by bill. */
export function LateFees({ fees, onOpen }: LateFeesProps): ReactElement | null {
  const { t } = useLocale();
  const totals = totalsByCurrency(fees, useSetting('currency'));
  if (fees.length === 0) return null;
  const rows = totals.flatMap((total) => fees.filter(({ currency }) => currency === total.currency));
  return (
    <>
      <SectionHeading title={t('onTime.fees')}>
        <View testID="late-fees-total">
          <Totals totals={totals} color="danger" />
        </View>
      </SectionHeading>
      {rows.map(({ bill, count, amount, currency }, index) => (
        <CardSlice key={`${currency} ${bill.id}`} {...placeOf(index, rows.length)} testID="late-fees">
          <BillRow
            categoryId={bill.categoryId}
            name={bill.name}
            money={{ amount, currency }}
            caption={t('year.payments', { count })}
            onPress={() => onOpen(bill.id)}
          />
        </CardSlice>
      ))}
    </>
  );
}
