import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { confirmDiscard } from '@/components/overlay/confirm';
import { haveSameTerms, type SplitInput } from '@/domain/splits/split';
import { currentLocale } from '@/state/locale';
import { settingsStore } from '@/state/settings';
import { readSplitForm, splitSchema, type SplitReading } from './readSplitForm';
import { EMPTY_FORM, type SplitForm, type SplitFormHandle } from './splitForm';

/** The saved split that the form stands for. */
export interface Original {
  id: string;
  terms: SplitInput;
  /** Of its people in the form, in their stored order. */
  serials: number[];
}

interface Start {
  /** Counts the times that the form has been started. */
  serial: number;
  /** What it held then. Null for the first, empty form. */
  startingTerms: SplitInput | null;
  original: Original | null;
}

/** The split being worked on. */
export interface SplitDraft extends Omit<Start, 'startingTerms'> {
  form: SplitFormHandle;
  /** Does nothing once the form has been started again, as it may be before a write ends or is undone. */
  setOriginal: (original: Original | null) => void;
  /** Empties or fills the form. With `savedId` it then stands for that saved split. */
  start: (values?: SplitForm, savedId?: string) => void;
  /** Asks only if something typed would be lost. */
  mayReplace: () => Promise<boolean>;
}

const DraftContext = createContext<SplitDraft | null>(null);

const defaultCurrency = (): string => settingsStore.getState().currency;
const read = (values: SplitForm): SplitReading => readSplitForm(values, defaultCurrency(), currentLocale());

export const serialsOf = ({ people }: SplitForm): number[] => people.map(({ serial }) => serial);

/** Holds the form above the splitter's screens, since the result and the saved splits fill and empty it too. */
export function SplitDraftProvider({ children }: { children: ReactNode }): ReactElement {
  const form = useForm<SplitForm, unknown, SplitInput>({
    defaultValues: EMPTY_FORM,
    mode: 'onChange',
    resolver: (values, ...rest) =>
      standardSchemaResolver(splitSchema(values, defaultCurrency(), currentLocale()))(values, ...rest),
  });
  const [{ serial, startingTerms, original }, setStart] = useState<Start>({
    serial: 0,
    startingTerms: null,
    original: null,
  });

  function start(values = EMPTY_FORM, savedId?: string): void {
    const terms = read(values).split;
    const saved = savedId === undefined ? null : { id: savedId, terms, serials: serialsOf(values) };
    form.reset(values);
    setStart((last) => ({ serial: last.serial + 1, startingTerms: terms, original: saved }));
  }

  function setOriginal(saved: Original | null): void {
    setStart((last) => (last.serial === serial ? { ...last, original: saved } : last));
  }

  // Compares what the fields mean, since `isDirty` would count "12" and "12.00" as a change.
  function hasUnsavedChanges(): boolean {
    const { split, obstacle } = read(form.getValues());
    if (obstacle === 'badField') return true;
    if (original) return !haveSameTerms(split, original.terms);
    const terms = startingTerms ?? read(EMPTY_FORM).split;
    // An empty form follows the default currency, which is no change of the person's.
    return !haveSameTerms({ ...split, currency: terms.currency }, terms);
  }

  const mayReplace = async (): Promise<boolean> => !hasUnsavedChanges() || confirmDiscard(currentLocale().t);

  return (
    <DraftContext value={{ form, serial, original, setOriginal, start, mayReplace }}>{children}</DraftContext>
  );
}

export function useSplitDraft(): SplitDraft {
  const draft = use(DraftContext);
  if (!draft) throw new Error('The splitter’s screens need a SplitDraftProvider.');
  return draft;
}
