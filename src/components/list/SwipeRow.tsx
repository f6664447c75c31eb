import { useContext, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { now } from '@/platform/clock';
import { Icon, type IconName } from '../Icon';
import { SOFT_FILLS, type Tone } from '../Pill';
import { TouchRowContext } from './SwipeArea';

interface SwipeRowProps {
  /** Identifies what the row shows, since a list reuses a row for other items. */
  id: string;
  icon: IconName;
  tone: Tone;
  onSwipe: () => void;
  children: ReactNode;
}

/**
 * For a list inside a `SwipeArea`. Either direction does the same, so it needs no mirroring.
 * The row must also have a button that does it.
 */
export function SwipeRow(props: SwipeRowProps): ReactElement {
  const { id, onSwipe } = props;
  const touchRow = useContext(TouchRowContext);
  const [offset, follow] = useState<SharedValue<number> | null>(null);
  const shown = useRef({ id, reusedAt: 0 });
  useLayoutEffect(() => {
    if (shown.current.id !== id) shown.current = { id, reusedAt: now() };
  }, [id]);

  /** Returns false, so that the row's buttons still get the touch. */
  function noteTouch(): boolean {
    touchRow({ reusedAt: shown.current.reusedAt, onSwipe, follow });
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={noteTouch}>
      {offset ? <Dragged {...props} offset={offset} /> : props.children}
    </View>
  );
}

function Dragged({
  icon,
  tone,
  offset,
  children,
}: SwipeRowProps & { offset: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={[styles.track, { backgroundColor: colors[SOFT_FILLS[tone]] }]}>
      <View style={[StyleSheet.absoluteFill, styles.underlay]}>
        <Icon name={icon} color={tone} />
        <Icon name={icon} color={tone} />
      </View>
      <Animated.View style={[{ backgroundColor: colors.card }, moved]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  underlay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xl,
  },
});
