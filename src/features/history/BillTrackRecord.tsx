import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { repository } from '@/data/appRepository';
import { summarize, type MonthTally } from '@/domain/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { usePaymentPages } from '@/state/historyPages';
import { useRead } from '@/state/useRead';
import { LATEST_DATES, LatestDates } from './LatestDates';
import { OnTimeFigure } from './OnTimeFigure';
import { PunctualityFacts } from './PunctualityFacts';

/** History's figures for one bill, from the same queries. */
export function BillTrackRecord({ billId }: { billId: string; tallies?: MonthTally[] }): ReactElement {
  const { t, format } = useLocale();
  const summary = summarize(usePaymentPages({ billId }).data?.tallies ?? [], '');
  const { data } = useRead({
    queryKey: ['trackRecord', billId],
    queryFn: async () => ({
      punctuality: await repository.getPunctuality({ billId }),
      latest: await repository.listLatestDates(billId, LATEST_DATES),
      change: await repository.getLatestAmountChange(billId),
    }),
  });
  const change = data?.change;
  return (
    <>
      <SectionHeading title={t('onTime.title')} />
      <Card>
        <OnTimeFigure summary={summary} testID="bill-on-time" />
        {data && <LatestDates payments={data.latest} />}
        {data && <PunctualityFacts {...data.punctuality} />}
        {data && summary.paidCount > 1 && (
          <Text variant="caption" color="secondary" testID="amount-change">
            {change
              ? t('onTime.amountChanged', {
                  before: format.money(change.before),
                  after: format.money(change.after),
                  date: format.dayWithYear(change.since),
                })
              : t('onTime.amountSteady')}
          </Text>
        )}
      </Card>
    </>
  );
}
