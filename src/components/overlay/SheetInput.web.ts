/** The sheet's own input throws in a browser, which has no keyboard to avoid. */
export { Input as SheetInput } from '../host/Input';
