import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/** In a browser, a tab out of sight would otherwise keep rendering, and keep its place in the keyboard's order. */
export const TabScene = ({ children }: { children: ReactNode }): ReactElement => (
  <Freeze freeze={!useIsFocused()}>{children}</Freeze>
);
