import type { ScrollView } from 'react-native';

export type ScrollerHandle = ScrollView & { showTop: () => void };
