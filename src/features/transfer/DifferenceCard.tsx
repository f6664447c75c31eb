import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Text } from '@/components/Text';
import { SIDES } from '@/domain/restore/compareLedgers';
import type { Difference, Keep } from '@/domain/restore/planRestore';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { differenceLines, differenceTitle } from './differenceLines';

interface DifferenceProps {
  difference: Difference;
  onAnswer: (keep: Keep) => void;
}

/** How the file's copy of a record differs from the stored one, and which to keep. */
export function DifferenceCard({ difference, onAnswer }: DifferenceProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const lines = differenceLines(locale, difference, useToday());
  const { options, answer, later } = difference;
  const title = differenceTitle(locale, difference);
  return (
    <Card testID="import-difference">
      <Text variant="strong" color={answer === undefined ? 'due' : 'text'}>
        {title}
      </Text>
      {SIDES.map((side) => (
        <View key={side} accessible testID={`difference-${side}`}>
          <Text variant="captionStrong" color="secondary">
            {format.facts(t(`restore.${side}`), side === later && t('restore.later'))}
          </Text>
          <Text variant="caption">{lines[side].join('\n') || '—'}</Text>
        </View>
      ))}
      {SIDES.every((side) => lines[side].length === 0) && <Text variant="caption">{t('restore.other')}</Text>}
      <ChoiceChips<Keep>
        label={title}
        values={options}
        chosen={answer ?? ('' as Keep)}
        titleOf={(keep) => t(`restore.keep.${keep}`)}
        onPress={onAnswer}
        testID="keep"
      />
    </Card>
  );
}
