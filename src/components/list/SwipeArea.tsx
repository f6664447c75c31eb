import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '@/design/layout';
import { cancelPressUnderDrag } from '@/platform/dragClick';

const START_DISTANCE = 16;
const COMMIT_DISTANCE = 96;

interface SwipedRow {
  onSwipe: () => void;
  /** Gets the distance to move by, and null once the row is back in place. */
  follow: (offset: SharedValue<number> | null) => void;
}

/** How a row says that the finger came down on it. */
export const TouchRowContext = createContext<(row: SwipedRow) => void>(() => undefined);

function createSwipe(offset: SharedValue<number>): { pan: PanGesture; touchRow: (row: SwipedRow) => void } {
  let touched: SwipedRow | null = null;
  let dragged: SwipedRow | null = null;

  function letGo(): void {
    dragged?.follow(null);
    dragged = null;
  }
  function takeHold(): void {
    letGo();
    cancelPressUnderDrag();
    dragged = touched;
    dragged?.follow(offset);
  }
  const commit = (): void => dragged?.onSwipe();
  const forgetTouch = (): void => void (touched = null);

  const pan = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onStart(() => scheduleOnRN(takeHold))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= COMMIT_DISTANCE) scheduleOnRN(commit);
      offset.set(withTiming(0, { duration: 180 }, (isBack) => isBack && scheduleOnRN(letGo)));
    })
    .onFinalize(() => scheduleOnRN(forgetTouch));
  return { pan, touchRow: (row) => void (touched = row) };
}

/** One gesture for a whole list, so that a row costs nothing more until it is swiped. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  const offset = useSharedValue(0);
  const [{ pan, touchRow }] = useState(() => createSwipe(offset));
  return (
    <TouchRowContext value={touchRow}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View style={layout.fill}>{children}</View>
      </GestureDetector>
    </TouchRowContext>
  );
}
