import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import { layout } from '@/design/layout';

export interface LayerProps {
  isShown: boolean;
  children: ReactNode;
}

/** Screens in one place, of which one is in sight. */
export const Layers = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenContainer hasTwoStates style={layout.fill}>
    {children}
  </ScreenContainer>
);

/** Out of sight, its views are detached. */
export const Layer = ({ isShown, children }: LayerProps): ReactElement => (
  <Screen
    activityState={isShown ? 2 : 0}
    accessibilityElementsHidden={!isShown}
    importantForAccessibility={isShown ? 'auto' : 'no-hide-descendants'}
    style={StyleSheet.absoluteFill}
  >
    {children}
  </Screen>
);

/** The system's own stack draws the screens, with its transitions and its back gesture. */
export const stackLayout: NativeStackNavigatorProps['layout'] = undefined;
