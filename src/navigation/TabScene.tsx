/** On phones, react-native-screens detaches and freezes the tabs that are out of sight. */
export { Fragment as TabScene } from 'react';
