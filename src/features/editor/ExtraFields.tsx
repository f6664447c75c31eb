import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { chipRow } from '@/components/form/ChoiceChips';
import { DayField } from '@/components/form/DayField';
import { FormText } from '@/components/form/FormText';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { fillIn, type EditorProps } from './billForm';

/** Notes, and two things that few bills have: whom to pay, and a last day for cancelling. */
export function ExtraFields({ form }: Pick<EditorProps, 'form'>): ReactElement {
  const { control, getValues } = form;
  const { t } = useLocale();
  const today = useToday();
  const hasCancelBy = useWatch({ control, name: 'hasCancelBy' });
  // A phone's picker cannot open on no date.
  const toggleCancelBy = (): void =>
    fillIn(form, { hasCancelBy: !hasCancelBy, cancelBy: getValues('cancelBy') || today });

  return (
    <>
      <FormText
        control={control}
        name="payTo"
        label={t('payTo.title')}
        placeholder={t('payTo.example')}
        autoCapitalize="none"
        autoCorrect={false}
        testID="bill-pay-to"
      />
      <View style={chipRow}>
        <Chip
          role="checkbox"
          title={t('cancelBy.add')}
          isActive={hasCancelBy}
          onPress={toggleCancelBy}
          testID="bill-has-cancel-by"
        />
      </View>
      {hasCancelBy && (
        <DayField
          control={control}
          name="cancelBy"
          label={t('cancelBy.title')}
          hint={t('cancelBy.hint')}
          testID="bill-cancel-by"
        />
      )}
      <FormText control={control} name="notes" label={t('field.notes')} multiline testID="bill-notes" />
    </>
  );
}
