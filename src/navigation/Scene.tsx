import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** On phones, react-native-screens detaches and freezes the screens that are out of sight. */
export const SCENE_OPTIONS: NativeStackNavigationOptions = { freezeOnBlur: true };

export { Fragment as Scene } from 'react';
