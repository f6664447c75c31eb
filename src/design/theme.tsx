import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import type { Settings } from '@/domain/settings/settings';
import { memoize } from '@/domain/shared/memoize';
import { LANGUAGES } from '@/i18n/languages';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTextScale } from '@/platform/textScale';
import { CONTENT_WIDTH, DARK, LIGHT, SPACE, type ColorName, type Colors } from './tokens';
import { createTypography, type Typography } from './typography';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  isRtl: boolean;
  type: Typography;
  /** Each colour as a text style. */
  inks: Record<ColorName, TextStyle>;
  /** The width inside a screen's gutters. */
  contentWidth: number;
  /** Large text on a narrow screen: rows give up their icons, and stack what was side by side. */
  isCramped: boolean;
}

const inksOf = memoize((colors: Colors) => {
  const inks = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return StyleSheet.create(Object.fromEntries(inks)) as Theme['inks'];
});

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  choice,
  children,
}: {
  choice: Settings['theme'];
  children: ReactNode;
}): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
  const { language, isRtl } = useLocale();
  const isTall = LANGUAGES[language].isTall ?? false;
  const textScale = useTextScale();
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH);

  const type = useMemo(() => createTypography(textScale, isRtl, isTall), [textScale, isRtl, isTall]);
  const theme = useMemo(
    () => ({
      colors: isDark ? DARK : LIGHT,
      isDark,
      isRtl,
      inks: inksOf(isDark ? DARK : LIGHT),
      type,
      contentWidth: width - 2 * SPACE.md,
      isCramped: width / textScale < 290,
    }),
    [isDark, textScale, isRtl, type, width],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider');
  return theme;
}

/** Makes a hook for styles that depend on the colours. They are created once for light and once for dark. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const stylesFor = memoize((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return stylesFor(useTheme().colors);
  };
}
