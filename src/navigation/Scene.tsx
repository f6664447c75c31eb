import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { layout, useTabBarHeight } from '@/design/layout';
import { useRoomForKeyboard } from '@/platform/keyboard';

interface SceneProps {
  hasTabBar: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every screen. It leaves room for the tab bar or the keyboard, and keeps an error to that screen. */
export function Scene({ hasTabBar, onBack, children }: SceneProps): ReactElement {
  const barHeight = useTabBarHeight();
  const marginBottom = Math.max(hasTabBar ? barHeight : 0, useRoomForKeyboard());
  return (
    <View style={[layout.fill, { marginBottom }]}>
      <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
    </View>
  );
}
