import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { AmountField } from '@/components/form/AmountField';
import { DayField } from '@/components/form/DayField';
import { amountRule, dayRule } from '@/components/form/rules';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetInput } from '@/components/overlay/SheetInput';
import { closeSheet } from '@/components/overlay/sheets';
import { Text } from '@/components/Text';
import type { Debt } from '@/domain/splits/debts';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { repay } from './debtActions';
import { debtSentence } from './splitText';

/** Records that a transfer was made, in whole or part. */
export function RepaySheet({ debt }: { debt: Debt }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const schema = z.object({
    amount: amountRule(locale, debt.currency).check(
      z.refine((amount) => amount <= debt.amount, t('split.repayAtMost', { value: format.money(debt) })),
    ),
    paidOn: dayRule(locale, (day) => day > today && t('split.repayNotAhead')),
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { amount: format.amountForField(debt), paidOn: today },
    resolver: standardSchemaResolver(schema),
  });

  const save = handleSubmit(async ({ amount, paidOn }) => {
    if (await repay(debt, amount, paidOn)) closeSheet();
  });

  return (
    <Sheet title={t('split.repayTitle')} hasChanges={formState.isDirty}>
      <Text>{debtSentence(locale, debt)}</Text>
      <AmountField
        control={control}
        name="amount"
        currency={debt.currency}
        label={t('field.amount')}
        Input={SheetInput}
        selectTextOnFocus
        testID="repay-amount"
      />
      <DayField control={control} name="paidOn" label={t('split.date')} max={today} testID="repay-date" />
      <Button title={t('common.save')} onPress={() => save()} testID="repay-save" />
    </Sheet>
  );
}
