import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/design/theme';
import { useStore } from 'zustand';
import { firstScreenShown } from '../firstScreen';
import { Swipeable, type SwipeProps } from './Swipeable';

/** The row must also have a button that does the same. The first screen is painted before the gesture libraries load. */
export function SwipeRow(props: SwipeProps): ReactElement {
  const { colors } = useTheme();
  return useStore(firstScreenShown) ? (
    <Swipeable {...props} />
  ) : (
    <View style={{ backgroundColor: colors.card }}>{props.children}</View>
  );
}
