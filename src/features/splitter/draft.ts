import {
  createFormControl,
  type FieldPath,
  type FieldPathValue,
  type UseFormReturn,
  type UseFormSetValue,
} from 'react-hook-form';
import { createStore, useStore } from 'zustand';
import { confirmDiscard } from '@/components/overlay/confirm';
import { haveSameTerms, type Split, type SplitInput } from '@/domain/splits/split';
import { currentLocale } from '@/state/locale';
import { settingsStore } from '@/state/settings';
import { readSplitForm, type SplitReading } from './readSplitForm';
import { EMPTY_FORM, formOfSplit, type SplitForm } from './splitForm';

/** The saved split that the form stands for. */
export interface Original {
  id: string;
  terms: SplitInput;
  /** Of its people in the form, in their stored order. */
  serials: number[];
}

/** The split being worked on. Its fields write the form, and they and the other screens read it here. */
interface Draft {
  /** A new one is a new form. */
  serial: number;
  form: Omit<UseFormReturn<SplitForm>, 'formState'>;
  startingTerms: SplitInput;
  reading: SplitReading;
  original: Original | null;
}

const read = (form: SplitForm): SplitReading =>
  readSplitForm(form, settingsStore.getState().currency, currentLocale());

function newDraft(serial: number, start: SplitForm, savedId?: string): Draft {
  const form = createFormControl<SplitForm>({ defaultValues: start });
  form.subscribe({ formState: { values: true }, callback: readFormAgain });
  const reading = read(start);
  const { split: terms, serials } = reading;
  const original = savedId === undefined ? null : { id: savedId, terms, serials };
  return { serial, form, startingTerms: terms, reading, original };
}

export const draftStore = createStore(() => newDraft(0, EMPTY_FORM));

/** Pick only what is shown, as a primitive: every key makes a new reading. */
export const useReading = <Part>(pick: (reading: SplitReading) => Part): Part =>
  useStore(draftStore, ({ reading }) => pick(reading));

export const currentReading = (): SplitReading => draftStore.getState().reading;

export function readFormAgain(): void {
  draftStore.setState(({ form }) => ({ reading: read(form.getValues()) }));
}

/** One field's value. The form changes its lists in place, so follow the people through the reading. */
export const useTyped = <Name extends FieldPath<SplitForm>>(name: Name): FieldPathValue<SplitForm, Name> =>
  useStore(draftStore, ({ form }) => form.getValues(name));

export const setTyped: UseFormSetValue<SplitForm> = (name, value) =>
  draftStore.getState().form.setValue(name, value);

export const setOriginal = (original: Original | null): void => draftStore.setState({ original });

export const startDraft = (start = EMPTY_FORM, savedId?: string): void =>
  draftStore.setState(({ serial }) => newDraft(serial + 1, start, savedId));

export const startEditing = (split: SplitInput, id: Split['id']): void =>
  startDraft(formOfSplit(split, currentLocale()), id);

function hasUnsavedChanges(): boolean {
  const { reading, original, startingTerms } = draftStore.getState();
  const { split, obstacle } = reading;
  if (obstacle === 'badField') return true;
  if (original) return !haveSameTerms(split, original.terms);
  // An empty form follows the default currency, which is no change of the person's.
  return !haveSameTerms({ ...split, currency: startingTerms.currency }, startingTerms);
}

/** Asks only if something typed would be lost. */
export const mayReplaceDraft = async (): Promise<boolean> =>
  !hasUnsavedChanges() || confirmDiscard(currentLocale().t);
