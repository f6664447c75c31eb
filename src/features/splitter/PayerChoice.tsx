import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import type { SplitInput } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { personName } from './splitText';

interface PayerChoiceProps {
  split: SplitInput;
  onChoose: (position: number | null) => void;
  testID: string;
}

export function PayerChoice({ split, onChoose, testID }: PayerChoiceProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  return (
    <Field label={t('split.whoPaid')}>
      <ChoiceChips<number | 'none'>
        label={t('split.whoPaid')}
        values={[...split.people.keys(), 'none']}
        chosen={split.paidBy ?? 'none'}
        titleOf={(choice) =>
          choice === 'none' ? t('split.noPayer') : format.userText(personName(locale, split, choice))
        }
        onPress={(choice) => onChoose(choice === 'none' ? null : choice)}
        testID={testID}
      />
    </Field>
  );
}
