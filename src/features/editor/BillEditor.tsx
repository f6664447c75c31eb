import type * as z from 'zod/mini';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { FormText } from '@/components/form/FormText';
import { Later } from '@/components/Later';
import { confirmDiscard } from '@/components/overlay/confirm';
import { Body, Screen } from '@/components/Screen';
import { BarAction } from '@/components/TopBar';
import { layout } from '@/design/layout';
import { useLocale } from '@/i18n/LocaleProvider';
import { settingsStore } from '@/state/settings';
import type { BillDraft } from './billDraft';
import { billSchema, blankDraft, formOf, type BillControl, type BillForm, type OpenedBill } from './billForm';
import { CategoryField } from './CategoryField';
import { DateFields } from './DateFields';
import { askAndDelete } from './deleteBill';
import { ExtraFields } from './ExtraFields';
import { PriceFields } from './PriceFields';
import { ReminderFields } from './ReminderFields';
import { saveBill } from './saveBill';

/** Apart from the editor, so that the first keystroke does not draw every field again. */
function LeaveGuard({ control, isDone }: { control: BillControl; isDone: RefObject<boolean> }): null {
  const navigation = useNavigation();
  const { t } = useLocale();
  // Reading `dirtyFields` also has the form keep track of them, which `keepDirtyValues` needs.
  const hasChanges = Object.keys(useFormState({ control }).dirtyFields).length > 0;
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDone.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  return null;
}

const PICKED_FIELDS = ['typedDate', 'endsOn', 'months', 'weekend', 'onWeekend'] satisfies (keyof BillForm)[];

export function BillEditor({ opened }: { opened: OpenedBill | null }): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const body = useRef<ScrollView>(null);
  const isDone = useRef(false);
  // As a key, it gives each further bill fresh fields.
  const [added, setAdded] = useState(0);

  const [blank] = useState(() => blankDraft(settingsStore.getState()));
  const form = useForm<BillForm, unknown, BillDraft>({
    // If the bill changes under the form, the fields that the person has not touched follow it.
    ...(opened ? { values: formOf(opened.draft, locale) } : { defaultValues: formOf(blank, locale) }),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: (values, ...rest) =>
      standardSchemaResolver(billSchema(values, opened, locale) as z.ZodMiniType<BillDraft, BillForm>)(
        values,
        ...rest,
      ),
  });
  const { control } = form;

  function leave(): void {
    isDone.current = true;
    if (navigation.isFocused()) navigation.goBack();
  }

  // Dates are picked, not typed, so they cannot be brought into view by taking the focus.
  const scrollToTop = (): void => body.current?.scrollTo({ y: 0 });

  function startAnother(): void {
    form.reset(formOf(blank, locale), { keepDirtyValues: false });
    setAdded(added + 1);
    scrollToTop();
  }

  const save = (onStored: () => void): Promise<void> =>
    form.handleSubmit(
      (draft) =>
        isDone.current ? undefined : saveBill(opened, draft, { onStored, onDateRefused: scrollToTop }),
      (errors) => PICKED_FIELDS.some((name) => name in errors) && scrollToTop(),
    )();

  const saveAndAdd = (
    <Button
      title={t('editor.saveAndAdd')}
      kind="link"
      onPress={() => save(startAnother)}
      testID="bill-save-and-add"
    />
  );

  return (
    <Screen
      title={opened ? t('editor.editTitle') : t('editor.addTitle')}
      onCancel={navigation.goBack}
      actions={<BarAction title={t('common.save')} onPress={() => save(leave)} testID="bill-save" />}
    >
      <LeaveGuard control={control} isDone={isDone} />
      <Body ref={body} footer={!opened && saveAndAdd}>
        <View key={added} style={layout.looseStack}>
          <FormText
            control={control}
            name="name"
            label={t('field.name')}
            placeholder={t('editor.nameExample')}
            autoCapitalize="sentences"
            autoFocus={!opened}
            testID="bill-name"
          />
          <PriceFields form={form} opened={opened} />
          <DateFields form={form} opened={opened} />
          <Later>
            <ReminderFields form={form} opened={opened} />
            <CategoryField form={form} opened={opened} />
            <ExtraFields form={form} />
            {opened && (
              <Button
                title={t('editor.delete')}
                kind="danger"
                onPress={async () => (await askAndDelete(opened.bill)) && leave()}
                testID="bill-delete"
              />
            )}
          </Later>
        </View>
      </Body>
    </Screen>
  );
}
