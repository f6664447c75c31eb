/** A phone never clears an app's data unasked. */
export function keepStorage(): void {}
