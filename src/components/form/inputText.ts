import { Platform, StyleSheet, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from '@/design/theme';
import { asLine, readsRightToLeft, RIGHT_TO_LEFT_MARK } from '@/i18n/bidi';
import { useLocale } from '@/i18n/LocaleProvider';

/** What every text input shares: its look, and the direction that its text will have once saved. */
export function useInputText(
  value = '',
  onChange?: (text: string) => void,
): { props: TextInputProps; style: StyleProp<TextStyle> } {
  const { colors, inks, type } = useTheme();
  const { isRtl } = useLocale();
  const direction = (value === '' ? isRtl : readsRightToLeft(value, isRtl)) ? 'rtl' : 'ltr';
  return {
    props: {
      maxFontSizeMultiplier: type.body.maxScale,
      // Nothing here is the person's own name or address, which is what a system would offer.
      autoComplete: 'off',
      placeholderTextColor: colors.faint,
      cursorColor: colors.brand,
      value,
      onChangeText: (text) => onChange?.(text.replaceAll(RIGHT_TO_LEFT_MARK, '')),
      ...Platform.select<object>({
        web: { dir: direction },
        // Android cannot be told a direction. It goes by the first letter, so it is shown an invisible one.
        android: { value: asLine(value, readsRightToLeft(value, isRtl)) },
      }),
    },
    style: [
      { fontSize: type.body.style.fontSize },
      inks.text,
      styles[direction],
      isRtl ? styles.atRight : styles.atLeft,
    ],
  };
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  // Unlike other text, an input reads "left" as the left on phones too.
  atLeft: { textAlign: 'left' },
  atRight: { textAlign: 'right' },
});
