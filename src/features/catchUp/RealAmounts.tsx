import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountField } from '@/components/form/AmountField';
import type { InputComponent } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Bill } from '@/domain/bills/bill';
import { reachOf } from '@/domain/payments/catchUp';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { amountFieldName, type AmountsControl, type CatchUpChoice } from './useCatchUp';

interface RealAmountsProps extends CatchUpChoice {
  control: AmountsControl;
  Input?: InputComponent;
}

/** A field for each estimated date, since paying an estimate always asks for the real amount. */
export function RealAmounts({ control, bill, way, until, Input }: RealAmountsProps): ReactElement | null {
  const { t, format } = useLocale();
  const today = useToday();
  const reach = reachOf(bill, way, until);
  if (reach.estimates.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {reach.estimates.map(({ dueDate, currency }) => {
        const name = amountFieldName(bill.id, dueDate);
        return (
          <AmountField
            key={name}
            control={control}
            name={name}
            currency={currency}
            label={t('catchUp.amountFor', { date: format.day(dueDate, today) })}
            Input={Input}
            testID="catch-up-amount"
            style={layout.flexible}
          />
        );
      })}
      {reach.until < until && (
        <Text variant="caption" color="secondary">
          {t('catchUp.someAtATime', { date: format.dayWithYear(reach.until) })}
        </Text>
      )}
    </View>
  );
}

/** A skip uses up no instalment, which the person may not expect. */
export function SkipWarning({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useLocale();
  if (bill.instalments === null || bill.endedOn !== null) return null;
  return (
    <Text variant="caption" color="due" testID="skip-warning">
      {t('catchUp.skipWarning')}
    </Text>
  );
}
