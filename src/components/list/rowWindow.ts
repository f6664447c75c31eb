/** The height of a row that has not been drawn yet. */
export const USUAL_ROW_HEIGHT = 69;

/** The rows from `start` up to but not including `end`. */
export interface RowWindow {
  start: number;
  end: number;
}

/** The rows that reach into the stretch from `top` to `bottom`, both counted from the first row. */
export function rowsBetween(heights: readonly number[], top: number, bottom: number): RowWindow {
  let [start, end, edge] = [0, 0, 0];
  for (const height of heights) {
    if (edge >= bottom) break;
    edge += height;
    end += 1;
    if (edge <= top) start = end;
  }
  return { start, end };
}
