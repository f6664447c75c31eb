/** Runs work once what has just been rendered is on the screen, unless the returned function is called first. */
export function afterPaint(work: () => void): () => void {
  let isWanted = true;
  requestAnimationFrame(() => setTimeout(() => isWanted && work()));
  return () => void (isWanted = false);
}
