import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/design/tokens';
import { useHousehold } from '@/state/bills';
import { WeekendOffer } from '../bills/WeekendOffer';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { BackupNudge } from '../transfer/BackupNudge';

/** Home's first card. What the app has to suggest comes after it, and so never before what is due. */
export function WithSuggestions({ children }: { children: ReactNode }): ReactElement {
  const payments = useHousehold(({ paidThisMonth }) => paidThisMonth);
  return (
    <View style={styles.cards}>
      {children}
      <WeekendOffer payments={payments} />
      <ReminderOffer />
      <BackupNudge />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.sm, marginBottom: SPACE.sm } });
