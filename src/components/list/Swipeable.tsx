import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { cancelPressUnderDrag } from '@/platform/dragClick';
import { Icon, type IconName } from '../Icon';
import { SOFT_FILLS, type Tone } from '../Pill';

const START_DISTANCE = 16;
const COMMIT_DISTANCE = 96;

export interface SwipeProps {
  icon: IconName;
  tone: Tone;
  onSwipe: () => void;
  children: ReactNode;
}

/** Either direction does the same, so it needs no mirroring. */
export function Swipeable({ icon, tone, onSwipe, children }: SwipeProps): ReactElement {
  const { colors } = useTheme();
  const [isDragging, setDragging] = useState(false);
  const offset = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-START_DISTANCE, START_DISTANCE])
        .failOffsetY([-START_DISTANCE, START_DISTANCE])
        .onStart(() => {
          scheduleOnRN(cancelPressUnderDrag);
          scheduleOnRN(setDragging, true);
        })
        .onUpdate(({ translationX }) => offset.set(translationX))
        .onEnd(({ translationX }, completed) => {
          if (completed && Math.abs(translationX) >= COMMIT_DISTANCE) scheduleOnRN(onSwipe);
          offset.set(withTiming(0, { duration: 180 }, () => scheduleOnRN(setDragging, false)));
        }),
    [offset, onSwipe],
  );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isDragging && (
          <View
            style={[StyleSheet.absoluteFill, styles.underlay, { backgroundColor: colors[SOFT_FILLS[tone]] }]}
          >
            <Icon name={icon} color={tone} />
            <Icon name={icon} color={tone} />
          </View>
        )}
        <Animated.View style={[{ backgroundColor: colors.card }, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  underlay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xl,
  },
});
