import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.inset}>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm } });
