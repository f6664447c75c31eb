import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/design/tokens';
import { useHousehold } from '@/state/bills';
import { WeekendOffer } from '../bills/WeekendOffer';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { BackupNudge } from '../transfer/BackupNudge';

/** What the app has to suggest, which is usually nothing. */
export const Offers = memo(function Offers(): ReactElement {
  const payments = useHousehold(({ paidThisMonth }) => paidThisMonth);
  return (
    <View style={styles.cards}>
      {/* The gap after this is the space above the first offer, so with no offer there is none. */}
      <View />
      <WeekendOffer payments={payments} />
      <ReminderOffer />
      <BackupNudge />
    </View>
  );
});

const styles = StyleSheet.create({ cards: { gap: SPACE.sm } });
