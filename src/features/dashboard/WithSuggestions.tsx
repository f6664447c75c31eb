import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/design/tokens';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { BackupNudge } from '../transfer/BackupNudge';

/** Home's first card. What the app has to suggest comes after it, and so never before what is due. */
export const WithSuggestions = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.cards}>
    {children}
    <ReminderOffer />
    <BackupNudge />
  </View>
);

const styles = StyleSheet.create({ cards: { gap: SPACE.sm, marginBottom: SPACE.sm } });
