import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '@/design/layout';
import { afterPaint } from '@/platform/afterPaint';
import { ErrorBoundary } from '../ErrorBoundary';
import { closeSheet, currentSheet } from './sheets';

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const sheet = useStore(currentSheet);
  // A closed sheet vanishes at once. Unmounting it is slow, so that waits until what it changed has been painted.
  const [mounted, setMounted] = useState(sheet);
  if (sheet && sheet !== mounted) setMounted(sheet);
  useEffect(() => (sheet ? undefined : afterPaint(() => setMounted(null))), [sheet]);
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
  // A phone keeps its size. A resized sheet can make the library call `onClose` late, which would close the next one.
  closed: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0, pointerEvents: 'none' },
});
