import { memo, type ReactElement } from 'react';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice } from '@/components/list/CardSlice';
import type { Place } from '@/components/list/place';
import type { CancelDay } from '@/domain/bills/agenda';
import type { Day } from '@/domain/calendar/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { relativeDue } from '@/i18n/phrases';

interface CancelByRowProps extends CancelDay, Place {
  today: Day;
  onOpen: (billId: string) => void;
}

/** A last day for cancelling, among the dates that are owed. It costs nothing, so it has no amount. */
export const CancelByRow = memo(function CancelByRow({
  bill,
  day,
  today,
  onOpen,
  ...place
}: CancelByRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  return (
    <CardSlice testID="row-cancel-by" {...place}>
      <BillRow
        categoryId={bill.categoryId}
        name={bill.name}
        caption={format.facts(
          t('cancelBy.on', { date: format.day(day, today) }),
          relativeDue(locale, day, today),
        )}
        captionColor="due"
        onPress={() => onOpen(bill.id)}
      />
    </CardSlice>
  );
});
