// It remembers its own results.
'use no memo';

import { use, type CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeContext } from '@/design/theme';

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
interface Run extends Partial<Record<Direction, Css>> {
  /** It names the start or the end of the line. */
  isMirrored: boolean;
  next?: WeakMap<object, Run>;
}

const NO_STYLES: Run = { isMirrored: false };
const LINE_END = /start|end/i;

function runOf(start: Run, style: unknown): Run {
  if (!style) return start;
  if (Array.isArray(style)) return style.reduce<Run>(runOf, start);
  const next = (start.next ??= new WeakMap());
  let run = next.get(style);
  if (!run) {
    run = { isMirrored: start.isMirrored || LINE_END.test(Object.keys(style).join()) };
    next.set(style, run);
  }
  return run;
}

/** Rows share their styles, so each combination is worked out once. */
export function useCss(style: unknown): Css {
  const run = runOf(NO_STYLES, style);
  // React checks every reader of a context at each change of screen, so only those that need the direction ask.
  const direction = run.isMirrored && use(ThemeContext)?.isRtl ? 'rtl' : 'ltr';
  if (run[direction]) return run[direction];
  const [className, inline] = resolve([style], { writingDirection: direction });
  return (run[direction] = { className, style: inline ?? undefined });
}
