import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACE } from '@/design/tokens';

/** The bar under a settings row, while its job runs. */
export const RowProgress = ({
  fraction,
  label,
}: {
  fraction: number | null;
  label: string;
}): ReactElement | null =>
  fraction === null ? null : (
    <Box style={styles.inset}>
      <ProgressBar fraction={fraction} label={label} />
    </Box>
  );

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm } });
