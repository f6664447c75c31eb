import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE, type ColorName } from '@/design/tokens';
import type { Money } from '@/domain/money/money';
import { useLocale } from '@/i18n/LocaleProvider';
import { Amount } from '../Amount';
import { CategoryTile } from '../CategoryTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface BillRowProps {
  categoryId?: number;
  name: string;
  money?: Money;
  caption: string;
  captionColor?: ColorName;
  /** A word or two at the end of the caption's line. */
  status?: { text: string; color: ColorName };
  onPress: () => void;
  /** A second control, beside the row. */
  action?: ReactNode;
}

/** The row of every list: an icon, a name with an amount, and a caption. */
export function BillRow({
  categoryId,
  name,
  money,
  caption,
  captionColor = 'secondary',
  status,
  onPress,
  action,
}: BillRowProps): ReactElement {
  const { format } = useLocale();
  const { isCramped } = useTheme();
  const label = [name, money && format.money(money), caption, status?.text].filter(Boolean).join(', ');
  const captionText = (
    <Text variant="caption" color={captionColor} style={status && layout.shrink}>
      {caption}
    </Text>
  );
  const row = (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.row, Boolean(action) && !isCramped && styles.besideAction]}
    >
      {categoryId !== undefined && !isCramped && <CategoryTile categoryId={categoryId} />}
      <View style={layout.fill}>
        <View style={[layout.spread, styles.firstLine]}>
          <Text variant="strong" style={styles.name}>
            {format.userText(name)}
          </Text>
          {money && <Amount money={money} />}
        </View>
        {status ? (
          <View style={layout.spread}>
            {captionText}
            <Text variant="captionStrong" color={status.color} style={layout.shrink}>
              {status.text}
            </Text>
          </View>
        ) : (
          captionText
        )}
      </View>
    </Touchable>
  );
  if (!action) return row;
  return (
    <View style={!isCramped && styles.beside}>
      {row}
      {isCramped ? <View style={styles.ownLine}>{action}</View> : action}
    </View>
  );
}

const styles = StyleSheet.create({
  // At the top, the action is level with the amount however many lines the row has.
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  ownLine: { alignItems: 'flex-end', marginTop: -SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: 68, padding: SPACE.sm },
  firstLine: { alignItems: 'flex-start' },
  besideAction: { flex: 1, paddingEnd: 0 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
