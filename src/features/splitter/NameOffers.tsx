import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '@/components/Chip';
import { chipRow } from '@/components/form/ChoiceChips';
import { namesToOffer } from '@/domain/splitNames';
import { useLocale } from '@/i18n/LocaleProvider';
import { draftStore } from './draft';

const MAX_OFFERS = 6;

interface NameOffersProps {
  known: readonly string[];
  /** The position of a person whose name is being typed, to offer only what starts like it. */
  completing?: number;
  onChoose: (name: string) => void;
}

export function NameOffers({ known, completing, onChoose }: NameOffersProps): ReactElement | null {
  const { t, format } = useLocale();
  const offers = useStore(
    draftStore,
    useShallow(({ reading }) => {
      const names = reading.split.people.map(({ name }) => name);
      return namesToOffer(known, names, names[completing ?? -1]).slice(0, MAX_OFFERS);
    }),
  );
  if (offers.length === 0) return null;
  return (
    <View role="group" aria-label={t('split.usedBefore')} style={chipRow}>
      {offers.map((name) => (
        <Chip
          key={name}
          title={format.userText(name)}
          icon="add"
          onPress={() => onChoose(name)}
          testID="split-name-offer"
        />
      ))}
    </View>
  );
}
