import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DOUBLE_TAP_REACH, recentTap } from './tapGuard';

/** An unseen patch over the place just tapped, so that a double tap cannot act on whatever has come under it. */
export function TapShield(): ReactElement | null {
  const place = useStore(recentTap)?.place;
  if (!place) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View
        collapsable={false}
        style={[styles.patch, { start: place.x - DOUBLE_TAP_REACH, top: place.y - DOUBLE_TAP_REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch's place counts from the left in every language.
  frame: { direction: 'ltr', pointerEvents: 'box-none' },
  patch: { position: 'absolute', width: 2 * DOUBLE_TAP_REACH, height: 2 * DOUBLE_TAP_REACH },
});
