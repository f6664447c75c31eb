import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { layout, useTabBarHeight } from '@/design/layout';
import { useRoomForKeyboard } from '@/platform/keyboard';

interface SceneProps {
  hasTabBar: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every screen. It leaves room for the bars at the bottom or the keyboard, and keeps an error to that screen. */
export function Scene({ hasTabBar, onBack, children }: SceneProps): ReactElement {
  const barHeight = useTabBarHeight();
  const systemBar = useSafeAreaInsets().bottom;
  const marginBottom = Math.max(hasTabBar ? barHeight : systemBar, useRoomForKeyboard());
  return (
    <View style={[layout.fill, { marginBottom }]}>
      <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
    </View>
  );
}
