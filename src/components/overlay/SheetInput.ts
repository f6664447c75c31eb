import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { InputComponent } from '../form/TextField';

/** Tells the sheet about the keyboard, so that it moves out of its way. */
export const SheetInput = BottomSheetTextInput as InputComponent;
