import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { SPACE } from '@/design/tokens';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { BackupNudge } from '../transfer/BackupNudge';

/** Home's first card. What the app has to suggest comes after it, and so never before what is due. */
export const WithSuggestions = ({ children }: { children: ReactNode }): ReactElement => (
  <Box style={styles.cards}>
    {children}
    <ReminderOffer />
    <BackupNudge />
  </Box>
);

const styles = StyleSheet.create({ cards: { gap: SPACE.sm, marginBottom: SPACE.sm } });
