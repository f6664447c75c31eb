import { Keyboard, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

const keyboardTop = createStore(() => Infinity);

if (Platform.OS === 'android') {
  Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
    keyboardTop.setState(endCoordinates.screenY),
  );
  Keyboard.addListener('keyboardDidHide', () => keyboardTop.setState(Infinity));
}

/** Android draws edge to edge and no longer makes room for the keyboard. Elsewhere a scroll view does, so this is 0. */
export const useRoomForKeyboard = (): number =>
  Math.max(0, useSafeAreaFrame().height - useStore(keyboardTop));
