import { Fragment, useState, type ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { layout } from '@/design/layout';
import { MAX_PEOPLE, MIN_PEOPLE } from '@/domain/split';
import { namesToOffer } from '@/domain/splitNames';
import { isBlank } from '@/domain/text';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSplitNames } from '@/state/splits';
import { useReading } from './draft';
import { NameOffers } from './NameOffers';
import { PersonFields } from './PersonFields';
import { newPerson, type SplitForm } from './splitForm';

type PeopleFieldsProps = Pick<UseFormReturn<SplitForm>, 'control' | 'setValue' | 'getValues'>;

export function PeopleFields({ control, setValue, getValues }: PeopleFieldsProps): ReactElement {
  const { t } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'people' });
  const known = useSplitNames() ?? [];
  // Not cleared on blur: in a browser, the tap on an offer blurs the field first.
  const [lastFocused, setLastFocused] = useState<number>();
  const completing = useReading(({ split, serials }) => {
    const index = serials.findIndex((serial) => serial === lastFocused);
    const names = split.people.map(({ name }) => name);
    return names[index] && namesToOffer(known, names, names[index]).length > 0 ? index : null;
  });
  const hasRoom = useReading(
    ({ split }) => fields.length < MAX_PEOPLE || split.people.some(({ name }) => !name),
  );

  /** The name goes to the person whose field was tapped, or to the first without one, or to a new person. */
  function addName(name: string): void {
    const people = getValues('people');
    const unnamed = people.filter((person) => isBlank(person.name));
    const person = unnamed.find(({ serial }) => serial === lastFocused) ?? unnamed[0];
    if (person) setValue(`people.${people.indexOf(person)}.name`, name);
    else if (people.length < MAX_PEOPLE) append(newPerson(name), { shouldFocus: false });
  }

  return (
    <Box style={layout.stack}>
      {fields.map(({ id, serial }, index) => (
        <Fragment key={id}>
          <PersonFields
            control={control}
            setValue={setValue}
            index={index}
            onFocusName={() => setLastFocused(serial)}
            onRemove={fields.length > MIN_PEOPLE ? () => remove(index) : undefined}
          />
          {completing === index && (
            <NameOffers
              known={known}
              completing={index}
              onChoose={(name) => {
                setValue(`people.${index}.name`, name);
                setLastFocused(undefined);
              }}
            />
          )}
        </Fragment>
      ))}
      <Button
        title={t('split.addPerson')}
        kind="outlined"
        icon="person-add-alt"
        onPress={() => getValues('people').length < MAX_PEOPLE && append(newPerson(), { shouldFocus: false })}
        disabled={fields.length >= MAX_PEOPLE}
        repeats
        testID="split-add-person"
      />
      {completing === null && hasRoom && <NameOffers known={known} onChoose={addName} />}
    </Box>
  );
}
