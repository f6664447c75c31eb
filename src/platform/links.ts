import { Linking } from 'react-native';

/** Hands an address to the browser. The app itself never loads it. */
export const openLink = (url: string): Promise<void> => Linking.openURL(url);
