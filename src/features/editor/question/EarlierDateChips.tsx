import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import type { Day } from '@/domain/calendar/day';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';

/** With more dates than this, the earliest stands for those between it and the latest ones. */
const MAX_CHIPS = 6;

interface EarlierDateChipsProps {
  /** In order. */
  dates: Day[];
  reachBackTo: Day | null;
  onChange: (reachBackTo: Day | null) => void;
}

/** A correction reaches back without a break, so ticking a date includes those after it. */
export function EarlierDateChips({ dates, reachBackTo, onChange }: EarlierDateChipsProps): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const shown = dates.filter(
    (day, index) => index === 0 || index > dates.length - MAX_CHIPS || day === reachBackTo,
  );
  const included = shown.filter((day) => reachBackTo !== null && day >= reachBackTo);
  return (
    <Field label={t('edit.reachBack')}>
      <ChoiceChips
        label={t('edit.reachBack')}
        values={shown}
        chosen={included}
        titleOf={(day) => format.day(day, today)}
        onPress={(day) => onChange(included.includes(day) ? (dates[dates.indexOf(day) + 1] ?? null) : day)}
        testID="edit-include"
      />
    </Field>
  );
}
