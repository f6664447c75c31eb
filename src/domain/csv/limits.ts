// Each is above what the app can write at MAX_BILLS, MAX_PAYMENTS, MAX_SPLITS and MAX_REPAYMENTS. limits.test.ts holds them to that.

/** Of all the files chosen together, with zips unpacked. */
export const MAX_IMPORT_MEGABYTES = 500;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 2 ** 20;

/** Of all the files too. Blank rows are free, and no other counts for less than MIN_CELLS_PER_ROW. */
export const MAX_CELLS = 9_000_000;
export const MIN_CELLS_PER_ROW = 12;

/** In characters. A cell that lists a bill's periods or dates is held only to the row's limit. */
export const MAX_CELL_LENGTH = 2000;
export const MAX_ROW_LENGTH = 18_000_000;

export const MAX_COLUMNS = 200;
