import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand';

// The one guard against a second tap. A tap holds its place for the length of a double tap, whatever comes to lie
// there, and holds its control for as long as its action runs.

const DOUBLE_TAP_MS = 450;

/** How far the second half of a double tap may land from the first. */
export const DOUBLE_TAP_REACH = 28;

interface Tap {
  control: object;
  /** Null for a keyboard or a screen reader, which press a control and not a place. */
  place: { x: number; y: number } | null;
}

/** The last tap, while it may still become a double tap. `TapShield` covers its place, for fields and switches. */
export const recentTap = createStore<Tap | null>(() => null);

const busyControls = new WeakSet<object>();
let expiry: ReturnType<typeof setTimeout> | undefined;

const isSecondHalf = (first: Tap, { control, place }: Tap): boolean =>
  first.place && place
    ? Math.max(Math.abs(place.x - first.place.x), Math.abs(place.y - first.place.y)) < DOUBLE_TAP_REACH
    : first.control === control;

/** Runs a control's action unless this is a second tap. Returns the action's promise, if it ran and has one. */
export function guardTap(
  control: object,
  event: GestureResponderEvent | undefined,
  action: () => unknown,
): Promise<unknown> | undefined {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  const tap = { control, place: x || y ? { x, y } : null };
  const first = recentTap.getState();
  if (busyControls.has(control) || (first && isSecondHalf(first, tap))) return undefined;

  recentTap.setState(tap, true);
  clearTimeout(expiry);
  expiry = setTimeout(() => recentTap.setState(null, true), DOUBLE_TAP_MS);

  const result = action();
  if (!(result instanceof Promise)) return undefined;
  busyControls.add(control);
  return result.finally(() => busyControls.delete(control));
}
