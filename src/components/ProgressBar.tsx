import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/design/theme';
import { RADIUS } from '@/design/tokens';

interface BarProps {
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: BarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
    overflow: 'hidden',
    flexDirection: 'row',
  },
  fill: { backgroundColor: colors.brand },
}));
