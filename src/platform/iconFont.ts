import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import { loadAsync } from 'expo-font';

export const ICON_FONT = 'material';

/** Once, before the first screen. The library's own component would check on it, and keep state, for each icon. */
export const loadIconFont = (): Promise<void> => loadAsync(ICON_FONT, font);
