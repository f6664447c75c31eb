import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import type { BillTrail } from '@/domain/history/onTimeRecord';
import { useLocale } from '@/i18n/LocaleProvider';
import { LatestDates } from './LatestDates';

export function BillTrailCard({
  latestDates,
  amountChange,
  hasFees,
}: BillTrail & { hasFees: boolean }): ReactElement | null {
  const { t, format } = useLocale();
  if (latestDates.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('onTime.latestDates')} />
      <Card>
        <LatestDates newestFirst={latestDates} />
        {latestDates.length > 1 && (
          <Text variant="caption" color="secondary" testID="amount-change">
            {amountChange
              ? t('onTime.amountChanged', {
                  before: format.money(amountChange.before),
                  after: format.money(amountChange.after),
                  date: format.dayWithYear(amountChange.since),
                })
              : t('onTime.amountSteady')}
          </Text>
        )}
        {hasFees && (
          <Text variant="caption" color="secondary">
            {t('onTime.feesLeftOut')}
          </Text>
        )}
      </Card>
    </>
  );
}
