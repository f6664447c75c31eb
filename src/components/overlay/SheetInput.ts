/** Tells the sheet about the keyboard, so that it moves out of its way. */
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
