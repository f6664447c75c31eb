import { useWindowDimensions } from 'react-native';

export const useTextScale = (): number => useWindowDimensions().fontScale;
