import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { useForm, useFormState, type FieldErrors } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { FormText } from '@/components/form/FormText';
import { Later } from '@/components/Later';
import { confirmDiscard } from '@/components/overlay/confirm';
import { Body, Screen } from '@/components/Screen';
import { BarAction } from '@/components/TopBar';
import { layout } from '@/design/layout';
import { useLocale } from '@/i18n/LocaleProvider';
import { today } from '@/platform/clock';
import { settingsStore } from '@/state/settings';
import type { BillDraft } from './billDraft';
import { billSchema, blankForm, formOf, type BillControl, type BillForm, type OpenedBill } from './billForm';
import { CategoryField } from './CategoryField';
import { DateFields } from './DateFields';
import { askAndDelete } from './deleteBill';
import { PriceFields } from './PriceFields';
import { ReminderFields } from './ReminderFields';
import { saveBill } from './saveBill';

/** A ref rather than state, so that a second tap in the same frame already sees it. */
type Progress = RefObject<'editing' | 'busy' | 'done'>;

/** Apart from the editor, so that the first keystroke does not draw every field again. */
function LeaveGuard({ control, progress }: { control: BillControl; progress: Progress }): null {
  const navigation = useNavigation();
  const { t } = useLocale();
  usePreventRemove(useFormState({ control }).isDirty, async ({ data }) => {
    if (progress.current === 'done' || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  return null;
}

export function BillEditor({ opened }: { opened: OpenedBill | null }): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t } = locale;
  const body = useRef<ScrollView>(null);
  const progress: Progress = useRef('editing');
  const [defaultValues] = useState(() =>
    opened ? formOf(opened.draft, locale) : blankForm(settingsStore.getState(), locale, today()),
  );
  const form = useForm<BillForm, unknown, BillDraft>({
    defaultValues,
    resolver: (values, ...rest) =>
      standardSchemaResolver(billSchema(values, opened, locale))(values, ...rest),
  });
  const { control } = form;

  function leave(): void {
    progress.current = 'done';
    if (navigation.isFocused()) navigation.goBack();
  }

  function run(action: () => Promise<unknown>): void {
    if (progress.current !== 'editing') return;
    progress.current = 'busy';
    void action().finally(() => {
      if (progress.current === 'busy') progress.current = 'editing';
    });
  }

  // Dates are picked, not typed, so they cannot be brought into view by taking the focus.
  function showDateError({ dates }: FieldErrors<BillForm>): void {
    if (dates?.dueDate || dates?.endsOn) body.current?.scrollTo({ y: 0 });
  }

  const save = (): Promise<void> =>
    form.handleSubmit((draft) => saveBill(opened, draft, leave), showDateError)();

  return (
    <Screen
      title={opened ? t('editor.editTitle') : t('editor.addTitle')}
      onCancel={navigation.goBack}
      actions={<BarAction title={t('common.save')} onPress={() => run(save)} testID="bill-save" />}
    >
      <LeaveGuard control={control} progress={progress} />
      <Body ref={body}>
        <View style={layout.looseStack}>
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
            <CategoryField form={form} opened={opened} />
            <ReminderFields form={form} opened={opened} />
            <FormText control={control} name="notes" label={t('field.notes')} multiline testID="bill-notes" />
            {opened && (
              <Button
                title={t('editor.delete')}
                kind="danger"
                onPress={() => run(async () => (await askAndDelete(opened.bill)) && leave())}
                testID="bill-delete"
              />
            )}
          </Later>
        </View>
      </Body>
    </Screen>
  );
}
