import { useState } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from '@/design/theme';
import { asLine, keepRunsInOrder, readsRightToLeft, withoutMarks } from '@/i18n/bidi';
import { useLocale } from '@/i18n/LocaleProvider';

/** Whether an edit left the caret at the end, and did more than delete there. */
const endsAnew = (before: string, after: string): boolean =>
  after.startsWith(before) || (!before.startsWith(after) && after.slice(-1) !== before.slice(-1));

/**
 * An input is shown its text with direction marks, which never reach the form. Moving a mark would move the caret,
 * and one that came back after Backspace could never be passed, so such an edit stays as the input made it.
 */
function useMarkedText(value: string, isRtl: boolean, onChange?: (text: string) => void): TextInputProps {
  const [asEdited, setAsEdited] = useState<string>();
  // Android cannot be told a direction. It goes by the first letter, so it is shown an invisible one.
  const marked = asLine(keepRunsInOrder(value), Platform.OS === 'android' && readsRightToLeft(value, isRtl));
  const shown = asEdited !== undefined && withoutMarks(asEdited) === value ? asEdited : marked;
  return {
    value: shown,
    onChangeText: (text) => {
      setAsEdited(endsAnew(shown, text) ? undefined : text);
      onChange?.(withoutMarks(text));
    },
    onBlur: () => setAsEdited(undefined),
  };
}

/** What every text input shares: its look, and the direction that its text will have once saved. */
export function useInputText(
  value = '',
  onChange?: (text: string) => void,
): { props: TextInputProps; style: StyleProp<TextStyle> } {
  const { colors, inks, type } = useTheme();
  const { isRtl } = useLocale();
  const text = useMarkedText(value, isRtl, onChange);
  const direction = (value === '' ? isRtl : readsRightToLeft(value, isRtl)) ? 'rtl' : 'ltr';
  return {
    props: {
      maxFontSizeMultiplier: type.body.maxScale,
      // Nothing here is the person's own name or address, which is what a system would offer.
      autoComplete: 'off',
      placeholderTextColor: colors.faint,
      cursorColor: colors.brand,
      ...text,
      ...Platform.select<object>({ web: { dir: direction } }),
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
