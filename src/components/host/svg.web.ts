// The browser's elements take the same attributes as react-native-svg's, but not its styles or touch handlers.

export const Svg = 'svg';
export const Defs = 'defs';
export const LinearGradient = 'linearGradient';
export const Path = 'path';
export const Rect = 'rect';
export const Stop = 'stop';
