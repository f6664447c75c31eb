import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Input } from '../host/Input';

/** Tells the sheet about the keyboard, so that it moves out of its way. */
export const SheetInput = BottomSheetTextInput as typeof Input;
