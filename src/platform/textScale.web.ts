import type * as Phone from './textScale';

const DEFAULT_FONT_SIZE = 16;

// react-native-web always reports 1, so the browser's font size setting is read here.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export const useTextScale: typeof Phone.useTextScale = () => scale;
