import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { TYPE, type TypeName } from './tokens';

export type Typography = Record<TypeName, TextStyle & { fontSize: number; lineHeight: number }>;

/** The app applies the system's text size itself, so that phones and browsers lay text out the same way. */
export function createTypography(textScale: number, isRtl: boolean, isTall: boolean): Typography {
  const styles = Object.entries(TYPE).map(([name, { size, weight, maxScale }]) => {
    const fontSize = Math.round(size * Math.min(textScale, maxScale));
    const style: TextStyle = {
      fontSize,
      fontWeight: weight,
      lineHeight: Math.round(fontSize * (isTall ? 1.6 : 1.35)),
      // A word longer than the line is broken rather than run over the edge.
      maxWidth: '100%',
      writingDirection: isRtl ? 'rtl' : 'ltr',
      // Phones read "left" as the start of the line, and browsers do not.
      textAlign: isRtl && Platform.OS === 'web' ? 'right' : 'left',
    };
    return [name, style];
  });
  return StyleSheet.create(Object.fromEntries(styles)) as Typography;
}
