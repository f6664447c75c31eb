import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand';

const DOUBLE_TAP_MS = 450;

/** How far the second half of a double tap may land from the first. */
export const DOUBLE_TAP_REACH = 28;

export interface Tap {
  control: unknown;
  /** Null for a keyboard or a screen reader, which press a control and not a place. */
  place: { x: number; y: number } | null;
}

/** The last tap, for as long as it may turn out to be half of a double tap. `TapShield` covers its place. */
export const recentTap = createStore<Tap | null>(() => null);

let expiry: ReturnType<typeof setTimeout> | undefined;

const follows = (first: Tap, { control, place }: Tap): boolean =>
  first.place && place
    ? Math.max(Math.abs(place.x - first.place.x), Math.abs(place.y - first.place.y)) < DOUBLE_TAP_REACH
    : first.control === control;

/** False for a second half that the shield did not stop: it came before the shield was drawn, or has no place. */
export function acceptTap(control: unknown, event?: GestureResponderEvent): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  const tap = { control, place: x || y ? { x, y } : null };
  const first = recentTap.getState();
  if (first && follows(first, tap)) return false;
  recentTap.setState(tap, true);
  clearTimeout(expiry);
  expiry = setTimeout(() => recentTap.setState(null, true), DOUBLE_TAP_MS);
  return true;
}
