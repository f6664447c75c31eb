import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { useLocaleContext } from 'react-native-web';

type Direction = 'ltr' | 'rtl';

/** react-native-web's StyleSheet is also the function that turns styles into classes and inline rules. */
const resolve = StyleSheet as unknown as (
  styles: unknown,
  options: { writingDirection: Direction },
) => [string, CSSProperties | null];

export interface Css {
  className: string;
  style: CSSProperties | undefined;
}

/** One run of styles, and the longer runs that begin with it. */
interface Run {
  css?: Css;
  next?: WeakMap<object, Run>;
}

const RUNS: Record<Direction, Run> = { ltr: {}, rtl: {} };

function runOf(start: Run, style: unknown): Run {
  if (!style) return start;
  if (Array.isArray(style)) return style.reduce<Run>(runOf, start);
  const next = (start.next ??= new WeakMap());
  let run = next.get(style);
  if (!run) next.set(style, (run = {}));
  return run;
}

/** Rows share their styles, so each combination is worked out once. */
export function useCss(style: unknown): Css {
  const { direction } = useLocaleContext();
  const run = runOf(RUNS[direction], style);
  if (run.css) return run.css;
  const [className, inline] = resolve([style], { writingDirection: direction });
  return (run.css = { className, style: inline ?? undefined });
}
