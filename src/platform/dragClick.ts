/** On phones, a gesture that starts cancels the press beneath it by itself. */
export const cancelPressUnderDrag = (): void => undefined;
