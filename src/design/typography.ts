import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { TYPE, type TypeName } from './tokens';

interface TypeFace {
  style: TextStyle;
  /** How far it grows with the system's text size. */
  maxScale: number;
  /** These two are as drawn, after that growth, for parts that make room for text. */
  fontSize: number;
  lineHeight: number;
}

export type Typography = Record<TypeName, TypeFace>;

export function createTypography(textScale: number, isRtl: boolean, isTall: boolean): Typography {
  const sized = (fontSize: number): Pick<TypeFace, 'fontSize' | 'lineHeight'> => ({
    fontSize,
    lineHeight: Math.round(fontSize * (isTall ? 1.6 : 1.35)),
  });
  const faces = Object.entries(TYPE).map(([name, { size, weight, maxScale }]) => {
    const drawn = sized(Math.round(size * Math.min(textScale, maxScale)));
    const { style } = StyleSheet.create({
      style: {
        // A phone scales text itself. react-native-web does not, so a browser is given the scaled size.
        ...(Platform.OS === 'web' ? drawn : sized(size)),
        fontWeight: weight,
        // A word longer than the line is broken rather than run over the edge.
        maxWidth: '100%',
        writingDirection: isRtl ? 'rtl' : 'ltr',
        // Phones read "left" as the start of the line, and browsers do not.
        textAlign: isRtl && Platform.OS === 'web' ? 'right' : 'left',
      },
    });
    return [name, { style, maxScale, ...drawn }];
  });
  return Object.fromEntries(faces) as Typography;
}
