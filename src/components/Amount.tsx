import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import type { Money } from '@/domain/money/money';
import { useLocale } from '@/i18n/LocaleProvider';
import { Text, type TextProps } from './Text';

/** As a share of the font size. It is a little more than a bold digit takes. */
const CHARACTER_WIDTH = 0.62;

/** An amount is never cut or broken: one too wide for a card is set smaller. */
export function Amount({
  money,
  variant = 'strong',
  style,
  ...props
}: TextProps & { money: Money }): ReactElement {
  const text = useLocale().format.money(money);
  const { type, contentWidth } = useTheme();
  const fontSize = Math.floor((contentWidth - 2 * SPACE.lg) / (text.length * CHARACTER_WIDTH));
  const { fontSize: usualSize, lineHeight } = type[variant];
  const isTooWide = fontSize < usualSize;
  return (
    <Text
      variant={variant}
      allowFontScaling={!isTooWide}
      style={[styles.digits, isTooWide && { fontSize, lineHeight }, style]}
      {...props}
    >
      {text}
    </Text>
  );
}

/** Different currencies are never added, so a total can be several amounts. */
export function Totals({ totals, ...props }: TextProps & { totals: Money[] }): ReactElement[] {
  return totals.map((money) => <Amount key={money.currency} money={money} {...props} />);
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
