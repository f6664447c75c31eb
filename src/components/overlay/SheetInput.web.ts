/** The sheet's own input throws in a browser, which has no keyboard to avoid. */
export { TextInput as SheetInput } from 'react-native';
