import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod/mini';
import { repeatParts } from '@/components/billWords';
import { Button } from '@/components/Button';
import { commitWithUndo, reportUnreadable } from '@/components/commit';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { DayField } from '@/components/form/DayField';
import { Field } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { dayRule } from '@/components/form/rules';
import { useField } from '@/components/form/useField';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetInput } from '@/components/overlay/SheetInput';
import { closeSheet } from '@/components/overlay/sheets';
import { Text } from '@/components/Text';
import type { Bill } from '@/domain/bills/bill';
import { presentTerms } from '@/domain/bills/present';
import { MAX_INSTALMENTS } from '@/domain/bills/timeline';
import { dryRun } from '@/domain/ledger/finishWrite';
import { instalmentsUsed, nextDateOnRestart, restartBill } from '@/domain/ledger/lifecycle';
import { attempt, DateRefusal } from '@/domain/ledger/refusal';
import { useLocale } from '@/i18n/LocaleProvider';
import { refusalText } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { changeBill, readLedger } from '@/state/bills';
import { END_CHOICES, endIn, endRules, suggestedLastDay, type EndForm } from './endForm';

interface RestartForm extends EndForm {
  dueDate: string;
}

/** Asks for the next due date, and how the bill ends this time. One that had an end has no answer chosen. */
export function RestartSheet({ bill }: { bill: Bill }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const terms = presentTerms(bill, today);
  const repeats = terms.repeatUnit !== 'once';
  const hadEnd = repeats && (bill.instalments !== null || bill.endedOn === null);
  const suggested = nextDateOnRestart(bill, today);

  const { control, handleSubmit, setError } = useForm<RestartForm>({
    defaultValues: {
      dueDate: suggested,
      end: hadEnd ? '' : 'never',
      endsOn: suggestedLastDay(suggested),
      instalments: '',
    },
    resolver: (form, ...rest) => {
      const ends = endRules(form, locale, MAX_INSTALMENTS - instalmentsUsed(bill));
      const rules = z.object({ ...(ends as object), dueDate: dayRule(locale, () => false) });
      return standardSchemaResolver<RestartForm, unknown, RestartForm>(rules as never, undefined, {
        raw: true,
      })(form, ...rest);
    },
  });
  const { isDirty } = useFormState({ control });
  const { field: end, fieldState: endState } = useField({ control, name: 'end' });

  async function store(form: RestartForm): Promise<void> {
    const rule = restartBill({ dueDate: form.dueDate, ...endIn(form) });
    const ledger = await readLedger(bill.id).catch(reportUnreadable);
    const outcome = ledger && attempt(() => dryRun(ledger, rule, today));
    if (outcome instanceof DateRefusal) return setError('dueDate', { message: refusalText(locale, outcome) });
    if (
      await commitWithUndo(
        () => changeBill(bill.id, rule),
        () => t('bill.restartedToast'),
      )
    )
      closeSheet();
  }

  return (
    <Sheet title={t('bill.restart')} hasChanges={isDirty}>
      <Text color="secondary">{format.facts(bill.name, ...repeatParts(locale, terms))}</Text>
      <DayField control={control} name="dueDate" label={t('field.nextDueDate')} testID="restart-date" />
      {repeats && (
        <Field label={t('editor.ends')} error={endState.error?.message}>
          <ChoiceChips<EndForm['end']>
            label={t('editor.ends')}
            values={END_CHOICES}
            chosen={end.value}
            titleOf={(value) => t(`editor.end.${value || 'never'}`)}
            onPress={end.onChange}
            testID="restart-end"
          />
        </Field>
      )}
      {end.value === 'date' && (
        <DayField control={control} name="endsOn" label={t('editor.endsOn')} testID="restart-ends-on" />
      )}
      {end.value === 'count' && (
        <FormText
          control={control}
          name="instalments"
          inputMode="numeric"
          label={t('bill.moreInstalments')}
          Input={SheetInput}
          testID="restart-instalments"
        />
      )}
      <Button title={t('bill.restart')} onPress={handleSubmit(store)} testID="restart-save" />
    </Sheet>
  );
}
