import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { chipRow } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { distinctNames, membersOf, namesIn, namesToOffer } from '@/domain/splits/names';
import { MAX_PEOPLE } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { useRecentSplits } from '@/state/splits';
import { useReading } from './RunningReading';

const MAX_OFFERS = 6;

interface NameOffersProps {
  /** The position of the person whose name was last being typed, or -1. */
  typing: number;
  /** Offers only names that start like the one being typed. Without it, any names, unless there are such. */
  completes?: boolean;
  onChoose: (name: string) => void;
}

export function NameOffers({ typing, completes, onChoose }: NameOffersProps): ReactElement | null {
  const { t, format } = useLocale();
  const known = namesIn(useRecentSplits());
  const names = useReading().split.people.map(({ name }) => name);
  const completions = names[typing] ? namesToOffer(known, names, names[typing]) : [];
  const hasRoom = names.length < MAX_PEOPLE || names.includes('');
  const others = !completes && hasRoom && completions.length === 0 ? namesToOffer(known, names) : [];
  const offers = (completes ? completions : others).slice(0, MAX_OFFERS);
  if (offers.length === 0) return null;
  return (
    <View role="group" accessibilityLabel={t('split.usedBefore')} style={chipRow}>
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

/** The groups used before, until the split is in one of them. */
export function GroupOffers({
  onChoose,
}: {
  onChoose: (group: string, members: string[]) => void;
}): ReactElement | null {
  const { t, format } = useLocale();
  const recent = useRecentSplits();
  const { group, people } = useReading().split;
  const groups = distinctNames(recent.map((split) => split.group));
  const canFill = people.every(({ name }) => name === '');
  const offers = namesToOffer(groups, canFill ? [] : [group], group).slice(0, MAX_OFFERS);
  if (offers.length === 0) return null;
  return (
    <Field label={t('split.groups')}>
      <View style={chipRow}>
        {offers.map((name) => (
          <Chip
            key={name}
            title={format.userText(name)}
            icon="add"
            onPress={() => onChoose(name, membersOf(recent, name).slice(0, MAX_PEOPLE))}
            testID="split-group-offer"
          />
        ))}
      </View>
    </Field>
  );
}
