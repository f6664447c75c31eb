import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '@/design/layout';
import { now } from '@/platform/clock';
import { cancelPressUnderDrag } from '@/platform/dragClick';

const START_DISTANCE = 16;
const COMMIT_DISTANCE = 96;

interface SwipedRow {
  /** When the list last reused the row for another item, or 0. */
  reusedAt: number;
  onSwipe: () => void;
  /** Gets the distance to move by, and null once the row is back in place. */
  follow: (offset: SharedValue<number> | null) => void;
}

/** How a row says that the finger came down on it. */
export const TouchRowContext = createContext<(row: SwipedRow) => void>(() => undefined);

interface Swipe {
  pan: PanGesture;
  touchRow: (row: SwipedRow) => void;
  /** Returns false, so that the rows' buttons still get the touch. */
  countTouch: () => boolean;
}

/**
 * The gesture runs on the UI thread, and JavaScript may hear of it late. By then the touched row may show another
 * item, or the finger may have come down again. In both cases the swipe does nothing.
 */
function createSwipe(offset: SharedValue<number>): Swipe {
  let fingerDownAt = 0;
  let touches = 0;
  let touched: SwipedRow | null = null;
  let dragged: SwipedRow | null = null;

  function letGo(): void {
    dragged?.follow(null);
    dragged = null;
  }
  function takeHold(): void {
    letGo();
    cancelPressUnderDrag();
    // A time in the future means only that the clock has been put back.
    const wasReused = touched && touched.reusedAt > fingerDownAt && touched.reusedAt <= now();
    if (touches === 1 && !wasReused) dragged = touched;
    dragged?.follow(offset);
  }
  const commit = (): void => dragged?.onSwipe();
  function forgetTouches(): void {
    touches = 0;
    touched = null;
  }
  function countTouch(): boolean {
    touches += 1;
    return false;
  }
  const noteFingerDown = (time: number): void => void (fingerDownAt = time);

  const pan = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    // eslint-disable-next-line no-restricted-syntax -- a worklet cannot call the clock module
    .onBegin(() => scheduleOnRN(noteFingerDown, Date.now()))
    .onStart(() => scheduleOnRN(takeHold))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= COMMIT_DISTANCE) scheduleOnRN(commit);
      offset.set(withTiming(0, { duration: 180 }, (isBack) => isBack && scheduleOnRN(letGo)));
    })
    .onFinalize(() => scheduleOnRN(forgetTouches));
  return { pan, countTouch, touchRow: (row) => void (touched = row) };
}

/** One gesture for a whole list, so that a row costs nothing more until it is swiped. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  const offset = useSharedValue(0);
  const [{ pan, touchRow, countTouch }] = useState(() => createSwipe(offset));
  return (
    <TouchRowContext value={touchRow}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View style={layout.fill} onStartShouldSetResponderCapture={countTouch}>
          {children}
        </View>
      </GestureDetector>
    </TouchRowContext>
  );
}
