import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView } from 'react-native';

export interface ScrollerHandle {
  showTop: () => void;
}

interface ScrollerProps {
  /** Off where something around it has made that room already. */
  avoidsKeyboard: boolean;
  ref?: Ref<ScrollerHandle>;
  testID?: string;
  children: ReactNode;
}

export function Scroller({ avoidsKeyboard, ref, testID, children }: ScrollerProps): ReactElement {
  const view = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({ showTop: () => view.current?.scrollTo({ y: 0 }) }));
  return (
    <ScrollView
      ref={view}
      automaticallyAdjustKeyboardInsets={avoidsKeyboard}
      keyboardShouldPersistTaps="handled"
      testID={testID}
    >
      {children}
    </ScrollView>
  );
}
