import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { spokenFigure } from './figureWords';
import { OnTimeFigure } from './OnTimeFigure';
import { ShareRecordButton } from './ShareRecordButton';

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

  const overdueCount = countOverdue([bill], today);
  return (
    <FigureCard overdueCount={overdueCount} onShowOverdue={payOldest} isCompact testID="bill-unpaid">
      <View style={styles.figure}>
        <RecordLink label={spokenFigure(locale, figure)} billId={billId} testID="open-bill-record">
          <OnTimeFigure figure={figure} overdueCount={overdueCount} isCompact testID="bill-on-time" />
        </RecordLink>
        <ShareRecordButton billId={billId} color="brand" testID="share-bill-record" />
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
});
