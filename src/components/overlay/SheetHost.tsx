import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { useStore } from 'zustand';
import { ErrorBoundary } from '../ErrorBoundary';
import { closeSheet, currentSheet } from './sheets';

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const sheet = useStore(currentSheet);
  return (
    <>
      {/* `inert` does for a browser's keyboard what `aria-hidden` does for screen readers. */}
      <View
        collapsable={false}
        aria-hidden={sheet !== null}
        style={layout.fill}
        {...{ inert: sheet !== null }}
      >
        {children}
      </View>
      {sheet && (
        <View key={sheet.id} style={StyleSheet.absoluteFill}>
          <ErrorBoundary onBack={closeSheet}>{sheet.content}</ErrorBoundary>
        </View>
      )}
    </>
  );
}
