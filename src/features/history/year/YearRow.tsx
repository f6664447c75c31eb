import { memo, type ReactElement } from 'react';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice } from '@/components/list/CardSlice';
import { SectionHeading } from '@/components/Section';
import { yearRange } from '@/domain/history/history';
import { divideHalfUp } from '@/domain/money/rounding';
import { useLocale } from '@/i18n/LocaleProvider';
import { useHistoryLinks } from '../useHistoryLinks';
import type { YearItem } from './yearItems';
import { changeInCost, riseInPrice } from './yearWords';

interface YearRowProps {
  item: YearItem;
  year: number;
  isCompared: boolean;
}

export const YearRow = memo(function YearRow({ item, year, isCompared }: YearRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { showPayments } = useHistoryLinks();
  if (item.kind === 'heading') return <SectionHeading title={t(`year.${item.section}`)} />;

  const { bill } = item.kind === 'rise' ? item.rise : item.cost;
  const row = {
    name: bill.name,
    categoryId: bill.categoryId,
    onPress: () => showPayments({ billId: bill.id, range: yearRange(year) }),
  };
  if (item.kind === 'rise') {
    const { before, after } = item.rise;
    const tenths = divideHalfUp(after.amount - before.amount, 1000, before.amount);
    return (
      <CardSlice {...item.place} testID="price-rise">
        <BillRow
          {...row}
          caption={riseInPrice(locale, item.rise)}
          status={
            tenths > 0
              ? { text: t('year.more', { amount: format.basisPoints(tenths * 10) }), color: 'due' }
              : undefined
          }
        />
      </CardSlice>
    );
  }
  const { paid, paidCompared, paidBefore, paymentCount } = item.cost;
  const color = paidCompared.amount > paidBefore.amount ? 'due' : 'secondary';
  return (
    <CardSlice {...item.place} testID="year-cost">
      <BillRow
        {...row}
        money={paid}
        caption={t('year.payments', { count: paymentCount })}
        status={isCompared ? { text: changeInCost(locale, item.cost), color } : undefined}
      />
    </CardSlice>
  );
});
