import { useImperativeHandle, useRef } from 'react';
import type * as Phone from './Scroller';

const FRAME = { flex: 1, overflow: 'hidden auto' } as const;

/** It takes the focus, so that a keyboard can scroll it. */
export const Scroller: typeof Phone.Scroller = function Scroller({ ref, testID, children }) {
  const frame = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    showTop: () => frame.current?.scrollTo({ top: 0, behavior: 'smooth' }),
  }));
  return (
    <div ref={frame} className="box" style={FRAME} tabIndex={0} data-testid={testID}>
      {children}
    </div>
  );
};
