import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '@/design/layout';
import { ErrorBoundary } from '../ErrorBoundary';
import { closeSheet, currentSheet } from './sheets';

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const sheet = useStore(currentSheet);
  // A closed sheet vanishes at once, and is taken apart once what it did has been painted.
  const closed = useDeferredValue(sheet);
  const mounted = sheet ?? closed;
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
      {mounted && (
        <View
          key={mounted.id}
          collapsable={false}
          aria-hidden={!sheet}
          style={[StyleSheet.absoluteFill, !sheet && styles.closed]}
        >
          <ErrorBoundary onBack={closeSheet}>{mounted.content}</ErrorBoundary>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // On a phone it keeps its size: the library's answer to a new one could arrive late, and close the next sheet.
  closed: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
});
