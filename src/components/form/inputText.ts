import type { TextInputProps, TextStyle } from 'react-native';
import { useTheme } from '@/design/theme';
import { useLocale } from '@/i18n/LocaleProvider';

/** What every text input shares. Unlike other text, an input reads "left" as the left on phones too. */
export function useInputText(): { props: TextInputProps; style: TextStyle } {
  const { colors, type } = useTheme();
  const { isRtl } = useLocale();
  return {
    props: { allowFontScaling: false, placeholderTextColor: colors.faint, cursorColor: colors.brand },
    style: { fontSize: type.body.fontSize, color: colors.text, textAlign: isRtl ? 'right' : 'left' },
  };
}
