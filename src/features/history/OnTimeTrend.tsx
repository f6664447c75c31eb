import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { SectionHeading } from '@/components/Section';
import { lastTwelveMonths } from '@/domain/calendar/day';
import { onTimePercent, talliesOf } from '@/domain/history/history';
import type { OnTimeRecord } from '@/domain/history/onTimeRecord';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';

export function OnTimeTrend({ tallies }: { tallies: OnTimeRecord['months'] }): ReactElement | null {
  const { t, format } = useLocale();
  const months = lastTwelveMonths(useToday());
  const points = months.map((month) => {
    const [tally] = talliesOf(tallies, month);
    const percent = tally ? onTimePercent(tally.onTimeCount, tally.paidCount) : null;
    return percent === null ? null : { value: percent, text: format.percent(percent) };
  });
  if (points.every((point) => point === null)) return null;
  return (
    <>
      <SectionHeading title={t('filter.range.last12Months')} />
      <Card>
        <LineChart
          title={t('onTime.title')}
          months={months}
          points={points}
          max={100}
          formatTick={format.percent}
          testID="on-time-trend"
        />
      </Card>
    </>
  );
}
