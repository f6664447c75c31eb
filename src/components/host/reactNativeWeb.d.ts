// react-native-web ships no types.

declare module 'react-native-web' {
  export function useLocaleContext(): { direction: 'ltr' | 'rtl' };
}
