import type { ReactElement } from 'react';
import { Fact } from '@/components/Section';
import { Text } from '@/components/Text';
import type { Punctuality } from '@/domain/history/punctuality';
import { useLocale } from '@/i18n/LocaleProvider';

export function PunctualityFacts({ currentStreak, bestStreak, averageDaysLate }: Punctuality): ReactElement {
  const { t, format } = useLocale();
  const fact = (name: string, value: number, testID: string): ReactElement => (
    <Fact name={name}>
      <Text variant="strong" testID={testID}>
        {format.number(value)}
      </Text>
    </Fact>
  );
  return (
    <>
      {fact(t('onTime.currentStreak'), currentStreak, 'current-streak')}
      {fact(t('onTime.bestStreak'), bestStreak, 'best-streak')}
      {averageDaysLate !== null && fact(t('onTime.averageLate'), averageDaysLate, 'average-late')}
    </>
  );
}
