import { Fragment, useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Later } from '@/components/Later';
import { layout } from '@/design/layout';
import { MAX_PEOPLE, MIN_PEOPLE } from '@/domain/splits/split';
import { isBlank } from '@/domain/text/text';
import { useLocale } from '@/i18n/LocaleProvider';
import { GroupOffers, NameOffers } from './NameOffers';
import { PersonFields, ShareRest } from './PersonFields';
import { newPerson, type SplitFormHandle } from './splitForm';

export function PeopleFields({ form }: { form: SplitFormHandle }): ReactElement {
  const { control, getValues, setValue } = form;
  const { t } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'people' });
  // Not cleared on blur: in a browser, the tap on an offer blurs the field first.
  const [typing, setTyping] = useState(-1);

  function addPerson(name?: string): void {
    if (getValues('people').length < MAX_PEOPLE) append(newPerson(name), { shouldFocus: false });
  }

  function removePerson(index: number): void {
    setTyping(-1);
    remove(index);
  }

  function nameAs(index: number, name: string): void {
    setTyping(-1);
    setValue(`people.${index}.name`, name, { shouldValidate: true });
  }

  /** To the person whose empty field was tapped, or to the first without a name, or to a new person. */
  function giveName(name: string): void {
    const unnamed = getValues('people').map((person) => isBlank(person.name));
    const index = unnamed[typing] ? typing : unnamed.indexOf(true);
    if (index < 0) addPerson(name);
    else nameAs(index, name);
  }

  /** Names that were typed already are left alone, since not everyone in a group shares every bill. */
  function joinGroup(group: string, members: string[]): void {
    setValue('group', group, { shouldValidate: true });
    const people = getValues('people');
    if (people.some(({ name }) => !isBlank(name))) return;
    for (const [index, name] of members.slice(0, people.length).entries()) nameAs(index, name);
    append(
      members.slice(people.length).map((name) => newPerson(name)),
      { shouldFocus: false },
    );
  }

  return (
    <View style={layout.stack}>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <PersonFields
            form={form}
            index={index}
            onFocusName={setTyping}
            onRemove={fields.length > MIN_PEOPLE ? removePerson : undefined}
          />
          {index === typing && (
            <NameOffers typing={typing} completes onChoose={(name) => nameAs(index, name)} />
          )}
        </Fragment>
      ))}
      <ShareRest form={form} />
      <Button
        title={t('split.addPerson')}
        kind="outlined"
        icon="person-add-alt"
        onPress={() => addPerson()}
        disabled={fields.length >= MAX_PEOPLE}
        repeats
        testID="split-add-person"
      />
      <Later>
        <NameOffers typing={typing} onChoose={giveName} />
        <GroupOffers onChoose={joinGroup} />
      </Later>
    </View>
  );
}
