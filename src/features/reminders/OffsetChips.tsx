import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { REMINDER_OFFSETS, type ReminderOffset } from '@/domain/bills/bill';
import { useLocale } from '@/i18n/LocaleProvider';
import { offsetName } from '@/i18n/phrases';

interface OffsetChipsProps {
  label: string;
  offsets: ReminderOffset[];
  onChange: (offsets: ReminderOffset[]) => void;
  testID: string;
}

export function OffsetChips({ offsets, onChange, ...props }: OffsetChipsProps): ReactElement {
  const locale = useLocale();
  const toggle = (pressed: ReminderOffset): void =>
    onChange(REMINDER_OFFSETS.filter((offset) => offsets.includes(offset) !== (offset === pressed)));
  return (
    <ChoiceChips
      values={REMINDER_OFFSETS}
      chosen={offsets}
      titleOf={(offset) => offsetName(locale, offset)}
      onPress={toggle}
      {...props}
    />
  );
}
