/** Where a row stands in its card. */
export interface Place {
  isFirst: boolean;
  isLast: boolean;
}

export const placeOf = (index: number, count: number): Place => ({
  isFirst: index === 0,
  isLast: index === count - 1,
});
