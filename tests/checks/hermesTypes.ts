// Only `tsc` reads this file. It fails if tsconfig, or a library's types, let in built-ins that Hermes lacks.

// @ts-expect-error -- it is in ES2024
export type GroupBy = typeof Object.groupBy;
// @ts-expect-error -- it is in ES2024
export type Resize = ArrayBuffer['resize'];
// @ts-expect-error -- it is in ES2025
export type IteratorMap = ArrayIterator<number>['map'];
// @ts-expect-error -- it is later still
export type FromAsync = typeof Array.fromAsync;
