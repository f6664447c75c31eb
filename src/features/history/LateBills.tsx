import type { ReactElement } from 'react';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice } from '@/components/list/CardSlice';
import { placeOf } from '@/components/list/place';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import type { OnTimeRecord } from '@/domain/history/onTimeRecord';
import { canStillSlip } from '@/domain/reminders/earlierReminder';
import { useLocale } from '@/i18n/LocaleProvider';
import { EarlierReminder } from './EarlierReminder';

const BILLS_SHOWN = 3;

interface LateBillsProps extends Pick<OnTimeRecord, 'lateBills'> {
  isOneBill: boolean;
  /** The name of the days that were counted. */
  when: string;
  onOpen: (billId: string) => void;
}

/** The bills that slip, with a remedy for the first one that a reminder could help. */
export function LateBills({ lateBills, isOneBill, when, onOpen }: LateBillsProps): ReactElement | null {
  const { t } = useLocale();
  const slipping = lateBills.find(({ bill }) => canStillSlip(bill));
  const shown = lateBills.filter((late, index) => index < BILLS_SHOWN || late === slipping);
  if (shown.length === 0) return null;
  return (
    <>
      <SectionHeading title={isOneBill ? t('status.late') : t('onTime.mostOftenLate')}>
        <Text variant="label" color="secondary">
          {when}
        </Text>
      </SectionHeading>
      {shown.map(({ bill, lateCount, paidCount }, index) => (
        <CardSlice key={bill.id} {...placeOf(index, shown.length)} testID="late-bill">
          <BillRow
            categoryId={bill.categoryId}
            name={bill.name}
            caption={t('onTime.lateCounts', { late: lateCount, paid: paidCount })}
            onPress={() => onOpen(bill.id)}
          />
          {bill === slipping?.bill && <EarlierReminder bill={bill} />}
        </CardSlice>
      ))}
    </>
  );
}
