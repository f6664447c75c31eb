import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import type { PreviewLine } from './previewLines';

const Line = ({ text, amounts = [], isWarning, color = 'secondary' }: PreviewLine): ReactElement => (
  <View style={layout.spread}>
    <Text
      variant={isWarning ? 'captionStrong' : 'caption'}
      color={isWarning ? 'due' : color}
      style={layout.shrink}
    >
      {text}
    </Text>
    <Totals totals={amounts} variant="captionStrong" color={color} />
  </View>
);

export const PreviewLines = ({ lines }: { lines: PreviewLine[] }): ReactElement => (
  <View style={layout.tightStack} testID="edit-preview">
    {lines.map((line, index) => (
      <Line key={index} {...line} />
    ))}
  </View>
);

interface AnswerCardProps {
  title: string;
  text: string;
  lines: PreviewLine[];
  isChosen: boolean;
  onChoose: () => void;
  testID: string;
  /** Its own choices, shown once it is chosen. */
  children?: ReactNode;
}

/** One answer, with the dates and amounts that it gives. */
export function AnswerCard({
  title,
  text,
  lines,
  isChosen,
  onChoose,
  testID,
  children,
}: AnswerCardProps): ReactElement {
  const { format } = useLocale();
  const styles = useStyles();
  const spoken = lines.flatMap((line) => [line.text, ...(line.amounts ?? []).map(format.money)]);
  return (
    <View style={[styles.card, isChosen && styles.chosen]}>
      <Touchable
        role="radio"
        aria-checked={isChosen}
        label={[title, text, ...spoken].join(', ')}
        onPress={onChoose}
        testID={testID}
        style={styles.answer}
      >
        <View style={layout.row}>
          <Icon
            name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={isChosen ? 'brand' : 'secondary'}
          />
          <View style={layout.fill}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="secondary">
              {text}
            </Text>
          </View>
        </View>
        <View style={styles.lines}>
          <PreviewLines lines={lines} />
        </View>
      </Touchable>
      {isChosen && children ? <View style={styles.choices}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.medium },
  chosen: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  answer: { padding: SPACE.sm, gap: SPACE.xs },
  lines: { paddingTop: SPACE.xs, borderTopWidth: 1, borderColor: colors.hairline },
  choices: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm, gap: SPACE.xs },
}));
