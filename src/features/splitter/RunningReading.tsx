import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSetting } from '@/state/settings';
import { readSplitForm, type SplitReading } from './readSplitForm';
import type { SplitForm, SplitFormHandle } from './splitForm';

const ReadingContext = createContext<SplitReading | null>(null);

/** The form changes its values in place. Given a copy to compare, `useWatch` renders only when one has changed. */
const copyOf = (values: SplitForm): SplitForm => ({
  ...values,
  people: values.people.map((person) => ({ ...person })),
});

/** Watches the whole form and reads it once a keystroke, for the few parts that show running figures. */
export function RunningReading({
  form,
  children,
}: {
  form: SplitFormHandle;
  children: ReactNode;
}): ReactElement {
  const locale = useLocale();
  const defaultCurrency = useSetting('currency');
  const values = useWatch({ control: form.control, compute: copyOf });
  const reading = readSplitForm(values, defaultCurrency, locale);

  // A keystroke checks only its own field, but each of these can make another field wrong, or right again.
  const hasBadField = reading.obstacle === 'badField';
  const hadBadField = useRef(false);
  const checkAll = useEffectEvent(() => {
    if (hasBadField || hadBadField.current) void form.trigger();
    hadBadField.current = hasBadField;
  });
  useEffect(() => checkAll(), [hasBadField, reading.split.currency, values.method, values.tip, locale]);

  return <ReadingContext value={reading}>{children}</ReadingContext>;
}

/** Renders its caller at every keystroke, so call it in small components. */
export function useReading(): SplitReading {
  const reading = use(ReadingContext);
  if (!reading) throw new Error('Running figures need a RunningReading around them.');
  return reading;
}
