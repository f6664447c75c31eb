import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { confirmDiscard } from '@/components/overlay/confirm';
import { findSplit } from '@/domain/splits/changes';
import { haveSameTerms, type Split, type SplitInput } from '@/domain/splits/split';
import { currentLocale } from '@/state/locale';
import { settingsStore } from '@/state/settings';
import { useSplitBook } from '@/state/splits';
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
  /** What it came to when Calculate was last pressed. */
  calculated: SplitInput | null;
}

/** The split being worked on. */
export interface SplitDraft extends Omit<Start, 'startingTerms'> {
  form: SplitFormHandle;
  /** Does nothing once the form has been started again, as it may be before a write ends or is undone. */
  setOriginal: (original: Original | null) => void;
  setCalculated: (split: SplitInput) => void;
  /** Empties or fills the form. With `savedId` it then stands for that saved split. */
  start: (values?: SplitForm, savedId?: string) => void;
  /** Asks only if something typed would be lost. */
  mayReplace: () => Promise<boolean>;
}

const DraftContext = createContext<SplitDraft | null>(null);

const defaultCurrency = (): string => settingsStore.getState().currency;
const read = (values: SplitForm): SplitReading => readSplitForm(values, defaultCurrency(), currentLocale());

const resolver: Resolver<SplitForm, unknown, SplitInput> = (values, context, options) =>
  standardSchemaResolver(splitSchema(values, defaultCurrency(), currentLocale()))(values, context, options);

export const serialsOf = ({ people }: SplitForm): number[] => people.map(({ serial }) => serial);

/** Reports a saved split whenever its payer changes. It is a component so that nothing is read while there is none. */
function SavedPayer({ id, onChange }: { id: string; onChange: (split: Split) => void }): null {
  const book = useSplitBook().data;
  const split = book && findSplit(book, id);
  const report = useEffectEvent(() => split && onChange(split));
  useEffect(() => report(), [split?.paidBy, split?.payTo]);
  return null;
}

/** Holds the form above the splitter's screens, since the result and the saved splits fill and empty it too. */
export function SplitDraftProvider({ children }: { children: ReactNode }): ReactElement {
  const form = useForm({ defaultValues: EMPTY_FORM, mode: 'onChange', resolver });
  const [{ serial, startingTerms, original, calculated }, setStart] = useState<Start>({
    serial: 0,
    startingTerms: null,
    original: null,
    calculated: null,
  });

  function start(values = EMPTY_FORM, savedId?: string): void {
    const terms = read(values).split;
    const saved = savedId === undefined ? null : { id: savedId, terms, serials: serialsOf(values) };
    form.reset(values);
    setStart((last) => ({ ...last, serial: last.serial + 1, startingTerms: terms, original: saved }));
  }

  function setOriginal(saved: Original | null): void {
    setStart((last) => (last.serial === serial ? { ...last, original: saved } : last));
  }

  const setCalculated = (split: SplitInput): void => setStart((last) => ({ ...last, calculated: split }));

  /** The result screen can change the saved split's payer too. That is no unsaved change in the form. */
  function followPayer({ paidBy, payTo }: Split): void {
    if (!original || (paidBy === original.terms.paidBy && payTo === original.terms.payTo)) return;
    form.setValue('payer', original.serials[paidBy ?? -1] ?? null);
    form.setValue('payTo', payTo);
    const terms = { ...original.terms, paidBy, payTo };
    setOriginal({ ...original, terms });
    if (calculated && haveSameTerms(calculated, original.terms)) setCalculated(terms);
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
    <DraftContext
      value={{ form, serial, original, calculated, setOriginal, setCalculated, start, mayReplace }}
    >
      {children}
      {original && <SavedPayer id={original.id} onChange={followPayer} />}
    </DraftContext>
  );
}

export function useSplitDraft(): SplitDraft {
  const draft = use(DraftContext);
  if (!draft) throw new Error('The splitter’s screens need a SplitDraftProvider.');
  return draft;
}
