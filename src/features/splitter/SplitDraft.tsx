import type { ReactNode } from 'react';

/** Stands around the splitter's screens. */
export const SplitDraftProvider = ({ children }: { children: ReactNode }): ReactNode => children;
