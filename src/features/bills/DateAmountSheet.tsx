import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { commitWithUndo } from '@/components/commit';
import { AmountField } from '@/components/form/AmountField';
import { amountRule } from '@/components/form/rules';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetInput } from '@/components/overlay/SheetInput';
import { closeSheet } from '@/components/overlay/sheets';
import { Text } from '@/components/Text';
import type { Bill } from '@/domain/bills/bill';
import type { Occurrence } from '@/domain/bills/schedule';
import { periodOn } from '@/domain/bills/timeline';
import { priceOn } from '@/domain/ledger/account';
import { setDateAmount } from '@/domain/payments/paying';
import { confirmCovered } from '@/features/payments/paymentActions';
import { useLocale } from '@/i18n/LocaleProvider';
import { changeBill } from '@/state/bills';

/** For the month's statement. */
export function DateAmountSheet({ bill, owed }: { bill: Bill; owed: Occurrence }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { dueDate, currency } = owed;
  const date = format.dayWithYear(dueDate);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(z.object({ amount: amountRule(locale, currency) })),
    defaultValues: {
      amount: owed.isEstimate ? '' : format.amountForField(priceOn(bill, dueDate)),
    },
  });
  const { isDirty } = useFormState({ control });

  async function store(amount: number | null): Promise<void> {
    const price = { amount: amount ?? periodOn(bill, dueDate).amount, currency };
    const paid = { amount: owed.paidSoFar ?? 0, currency };
    if (paid.amount >= price.amount && !(await confirmCovered(dueDate, paid, price))) return;
    const command = (): ReturnType<typeof changeBill> => changeBill(bill.id, setDateAmount(dueDate, amount));
    if (await commitWithUndo(command, () => t('dateAmount.saved', { date }))) closeSheet();
  }

  return (
    <Sheet title={t('dateAmount.title')} hasChanges={isDirty}>
      <Text color="secondary">{format.facts(bill.name, t('due.on', { date }))}</Text>
      <AmountField
        control={control}
        name="amount"
        currency={currency}
        label={format.facts(t('field.amount'), currency)}
        hint={t('dateAmount.hint')}
        Input={SheetInput}
        testID="date-amount"
      />
      <Button
        title={t('common.save')}
        onPress={handleSubmit(({ amount }) => store(amount))}
        testID="date-amount-save"
      />
      {dueDate in bill.dateAmounts && (
        <Button
          title={t('dateAmount.reset')}
          kind="outlined"
          onPress={() => store(null)}
          testID="date-amount-reset"
        />
      )}
    </Sheet>
  );
}
