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
  /** What `countChange` returned when the row came to show what it shows now, or 0. */
  shownSince: number;
  onSwipe: () => void;
  /** Gets the distance to move by, and null once the row is back in place. */
  follow: (offset: SharedValue<number> | null) => void;
}

interface SwipeRows {
  /** A row says that the finger came down on it. */
  touch: (row: SwipedRow) => void;
  /** A row says that the list has reused it for something else. */
  countChange: () => number;
}

export const SwipeRowsContext = createContext<SwipeRows>({ touch: () => undefined, countChange: () => 0 });

interface Swipe {
  pan: PanGesture;
  rows: SwipeRows;
  /** Returns false, so that the rows' buttons still get the touch. */
  countTouch: () => boolean;
}

/**
 * The gesture runs on the UI thread, and JavaScript may hear of it late. By then the touched row may show another
 * item, or the finger may have come down again. In both cases the swipe does nothing.
 */
function createSwipe(
  offset: SharedValue<number>,
  changesOnScreen: SharedValue<number>,
  changesAtTouch: SharedValue<number>,
): Swipe {
  let changes = 0;
  let touches = 0;
  let touched: SwipedRow | null = null;
  let dragged: SwipedRow | null = null;

  function letGo(): void {
    dragged?.follow(null);
    dragged = null;
  }
  function takeHold(changesSeen: number): void {
    letGo();
    cancelPressUnderDrag();
    if (touches === 1 && touched && touched.shownSince <= changesSeen) dragged = touched;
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
  function countChange(): number {
    changes += 1;
    changesOnScreen.set(changes);
    return changes;
  }

  const pan = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onBegin(() => changesAtTouch.set(changesOnScreen.get()))
    .onStart(() => scheduleOnRN(takeHold, changesAtTouch.get()))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= COMMIT_DISTANCE) scheduleOnRN(commit);
      offset.set(withTiming(0, { duration: 180 }, (isBack) => isBack && scheduleOnRN(letGo)));
    })
    .onFinalize(() => scheduleOnRN(forgetTouches));
  return { pan, countTouch, rows: { countChange, touch: (row) => void (touched = row) } };
}

/** One gesture for a whole list, so that a row costs nothing more until it is swiped. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  const offset = useSharedValue(0);
  const changesOnScreen = useSharedValue(0);
  const changesAtTouch = useSharedValue(0);
  const [{ pan, rows, countTouch }] = useState(() => createSwipe(offset, changesOnScreen, changesAtTouch));
  return (
    <SwipeRowsContext value={rows}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View style={layout.fill} onStartShouldSetResponderCapture={countTouch}>
          {children}
        </View>
      </GestureDetector>
    </SwipeRowsContext>
  );
}
