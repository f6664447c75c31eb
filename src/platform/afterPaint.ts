/** Runs work once what has just been rendered is on the screen. */
export const afterPaint = (work: () => void): void => void requestAnimationFrame(() => setTimeout(work));
