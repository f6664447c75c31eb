import { useDeferredValue, type ReactNode } from 'react';

/** For what starts below the fold: it is drawn straight after the screen's first frame rather than in it. */
export const Later = ({ children }: { children: ReactNode }): ReactNode =>
  useDeferredValue(true, false) ? children : null;
