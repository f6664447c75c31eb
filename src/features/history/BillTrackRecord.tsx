import type { ReactElement } from 'react';
import { openSheet } from '@/components/overlay/sheets';
import { countOverdue } from '@/domain/bills/agenda';
import { openDates } from '@/domain/bills/schedule';
import { figureOf } from '@/domain/history/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useBill } from '@/state/bills';
import { usePaymentPages } from '@/state/historyPages';
import { PaymentSheet } from '../payments/PaymentSheet';
import { FigureCard, RecordLink } from './FigureCard';
import { OnTimeFigure, spokenFigure } from './OnTimeFigure';

/** One bill's figure, leading to its record. It shares its read with the list of the bill's payments. */
export function BillTrackRecord({ billId }: { billId: string }): ReactElement | null {
  const locale = useLocale();
  const today = useToday();
  const bill = useBill(billId);
  const figure = figureOf(usePaymentPages({ billId }).data?.tallies ?? []);
  if (!bill || figure.paidCount === 0) return null;

  const payOldest = (): void => {
    const [owed] = openDates(bill, { max: 1 });
    if (owed) openSheet(<PaymentSheet bill={bill} owed={owed} />);
  };

  return (
    <FigureCard
      overdueCount={countOverdue([bill], today)}
      onShowOverdue={payOldest}
      isCompact
      testID="bill-unpaid"
    >
      <RecordLink label={spokenFigure(locale, figure)} billId={billId} testID="open-bill-record">
        <OnTimeFigure figure={figure} isCompact testID="bill-on-time" />
      </RecordLink>
    </FigureCard>
  );
}
