import type { ParseKeys } from 'i18next';
import { Vocabulary, type Term } from '@/domain/listImport/vocabulary';
import { numbersIn } from './amountWords';
import { CATALOGUES } from './catalogues';
import { categoryNamesInEveryLanguage } from './categoryWords';

/** What the app itself calls a thing, so that a list typed from its screens is understood. */
const ON_SCREEN = {
  name: ['field.name'],
  amount: ['field.amount'],
  dueDate: ['importField.dueDate', 'field.firstDueDate', 'field.nextDueDate'],
  currency: ['field.currency'],
  repeat: ['field.repeat'],
  category: ['field.category'],
  notes: ['field.notes'],
  status: ['filter.status'],
  autopay: ['bill.autopay'],
  varies: ['importField.varies'],
  paidDate: ['payment.paidDate'],
  endsOn: ['importField.endsOn'],
  instalments: ['importField.instalments'],
  reminders: ['reminders.title', 'settings.notifications'],
  active: ['importField.active'],
  paused: ['bill.paused'],
  finished: ['bill.finished'],
  paid: ['status.paid'],
  overdue: ['dashboard.overdue', 'status.late'],
  skipped: ['status.skipped'],
  once: ['schedule.once'],
  day: ['repeat.once.day', 'repeat.unit.day'],
  week: ['repeat.once.week', 'repeat.unit.week'],
  month: ['repeat.once.month', 'repeat.unit.month'],
  year: ['repeat.once.year', 'repeat.unit.year'],
} as const;

/** A key's text in all ten languages. */
const t = (key: ParseKeys): string[] =>
  Object.values(CATALOGUES).map((load) =>
    String(key.split('.').reduce<unknown>((node, name) => (node as Record<string, unknown>)[name], load())),
  );

function wordsFor(term: Term): string[] {
  const onScreen = term in ON_SCREEN ? ON_SCREEN[term as keyof typeof ON_SCREEN] : [];
  return [...t(`importWords.${term}`), ...onScreen.flatMap((key) => t(key))];
}

/** It evaluates the other languages' catalogues only when a file is not the app's own. */
export const importWords = new Vocabulary({
  wordsFor,
  categoryNames: categoryNamesInEveryLanguage,
  numberWords: () => t('numberWords').flatMap(numbersIn),
});
