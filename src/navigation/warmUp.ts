/* eslint-disable @typescript-eslint/no-require-imports -- an import that is never used is never evaluated */

/** The libraries that take longest to evaluate, and that the first screen does without. */
const LIBRARIES: (() => unknown)[] = [
  () => require('react-hook-form'),
  () => require('zod/mini'),
  () => require('@gorhom/bottom-sheet').default,
  () => require('react-native-svg').Svg,
];

const GAP_MS = 150;

/** Evaluates them one at a time once the app is up, so that the first form or sheet does not wait for them. */
export function warmUp(): () => void {
  const timers = LIBRARIES.map((load, index) => setTimeout(load, (index + 2) * GAP_MS));
  return () => timers.forEach(clearTimeout);
}
