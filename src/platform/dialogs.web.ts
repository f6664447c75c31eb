import type { Question } from './question';
import { createStore } from './store';

/** A browser's own dialogs cannot name their buttons, so DialogHost draws this question instead. */
export const openQuestion = createStore<(Question & { answer: (value: string | null) => void }) | null>(null);

export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  openQuestion.get()?.answer(null);
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      answer(value) {
        openQuestion.set(null);
        resolve(value as Answer | null);
      },
    });
  });
}
