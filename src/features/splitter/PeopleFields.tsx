import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/Button';
import { Later } from '@/components/Later';
import { layout } from '@/design/layout';
import { MAX_PEOPLE, MIN_PEOPLE } from '@/domain/splits/split';
import { isBlank } from '@/domain/text/text';
import { useLocale } from '@/i18n/LocaleProvider';
import { draftStore, setTyped, useReading } from './draft';
import { NameOffers } from './NameOffers';
import { PersonFields } from './PersonFields';
import { newPerson, type SplitForm } from './splitForm';

const typedPeople = (): SplitForm['people'] => draftStore.getState().form.getValues('people');

export function PeopleFields(): ReactElement {
  const { t } = useLocale();
  const serials = useReading(useShallow((reading) => reading.serials));
  // Not cleared on blur: in a browser, the tap on an offer blurs the field first.
  const [typing, setTyping] = useState(-1);

  function addPerson(name?: string): void {
    const people = typedPeople();
    if (people.length < MAX_PEOPLE) setTyped('people', [...people, newPerson(name)]);
  }

  function removePerson(index: number): void {
    setTyping(-1);
    setTyped(
      'people',
      typedPeople().filter((_, position) => position !== index),
    );
  }

  function nameAs(index: number, name: string): void {
    setTyping(-1);
    setTyped(`people.${index}.name`, name);
  }

  /** To the person whose empty field was tapped, or to the first without a name, or to a new person. */
  function giveName(name: string): void {
    const unnamed = typedPeople().map((person) => isBlank(person.name));
    const index = unnamed[typing] ? typing : unnamed.indexOf(true);
    if (index < 0) addPerson(name);
    else nameAs(index, name);
  }

  return (
    <View style={layout.stack}>
      {serials.map((serial, index) => (
        <Fragment key={serial}>
          <PersonFields
            index={index}
            onFocusName={setTyping}
            onRemove={serials.length > MIN_PEOPLE ? removePerson : undefined}
          />
          {index === typing && (
            <NameOffers typing={typing} completes onChoose={(name) => nameAs(index, name)} />
          )}
        </Fragment>
      ))}
      <Button
        title={t('split.addPerson')}
        kind="outlined"
        icon="person-add-alt"
        onPress={() => addPerson()}
        disabled={serials.length >= MAX_PEOPLE}
        repeats
        testID="split-add-person"
      />
      <Later>
        <NameOffers typing={typing} onChoose={giveName} />
      </Later>
    </View>
  );
}
