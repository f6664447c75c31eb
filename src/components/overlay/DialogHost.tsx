/** Phones draw their own dialogs. */
export const DialogHost = (): React.ReactElement | null => null;
