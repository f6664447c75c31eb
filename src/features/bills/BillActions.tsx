import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { openSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { Pill } from '@/components/Pill';
import { pauseBill, resumeBill } from '@/domain/lifecycle';
import { changeBill } from '@/state/bills';
import { layout } from '@/design/layout';
import { isPaused } from '@/domain/timeline';
import type { Bill } from '@/domain/bill';
import type { Day } from '@/domain/day';
import { openDateOn, openDates, overdueDates } from '@/domain/schedule';
import { useLocale } from '@/i18n/LocaleProvider';
import { relativeDue } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { CatchUpSheet } from '../payments/CatchUpSheet';
import { record } from '../payments/paymentActions';
import { PaymentSheet } from '../payments/PaymentSheet';
import { commit } from '@/components/commit';

interface BillActionsProps {
  bill: Bill;
  /** The date that was tapped. Once it is settled, the earliest open one takes its place. */
  tappedDate?: Day;
  onEdit: () => void;
}

export function BillActions({ bill, tappedDate, onEdit }: BillActionsProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const owed = (tappedDate ? openDateOn(bill, tappedDate) : undefined) ?? openDates(bill, { max: 1 })[0];
  const overdueCount = overdueDates(bill, today).length;
  const paused = isPaused(bill);

  async function togglePause(): Promise<void> {
    if (await commit(() => changeBill(bill.id, paused ? resumeBill : pauseBill)))
      showToast(paused ? t('bill.resumedToast') : t('bill.pausedToast'));
  }

  return (
    <View style={layout.stack}>
      {owed && (
        <>
          <View style={layout.spread} testID="date-to-pay">
            <View style={layout.shrink}>
              <Pill
                text={format.facts(format.day(owed.dueDate, today), relativeDue(locale, owed.dueDate, today))}
                tone={owed.dueDate < today ? 'danger' : 'due'}
              />
            </View>
            <Amount money={owed} />
          </View>
          <Button
            title={t('payment.markPaid')}
            icon="check"
            onPress={() => openSheet(<PaymentSheet bill={bill} owed={owed} />)}
            testID="mark-paid"
          />
        </>
      )}
      <View style={layout.wrap}>
        {owed && (
          <Button
            title={t('bill.skip')}
            label={t('bill.skipLabel', { date: format.day(owed.dueDate, today) })}
            kind="outlined"
            onPress={() => void record(bill, [{ dueDate: owed.dueDate, paidDate: null }])}
            testID="skip"
            style={styles.grow}
          />
        )}
        <Button
          title={t('common.edit')}
          kind="outlined"
          onPress={onEdit}
          testID="edit-bill"
          style={styles.grow}
        />
        <Button
          title={paused ? t('bill.resume') : t('bill.pause')}
          kind="outlined"
          onPress={() => void togglePause()}
          testID="toggle-pause"
          style={styles.grow}
        />
      </View>
      {overdueCount > 1 && (
        <Notice
          icon="history"
          tone="danger"
          title={t('catchUp.count', { count: overdueCount })}
          text={t('catchUp.hint')}
        >
          <Button
            title={t('catchUp.open')}
            kind="link"
            onPress={() => openSheet(<CatchUpSheet bill={bill} />)}
            testID="catch-up"
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
