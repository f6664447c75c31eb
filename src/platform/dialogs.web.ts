import { createStore } from 'zustand';
import type { Question } from './question';

/** A browser's own dialogs cannot name their buttons, so DialogHost draws this question instead. */
export const openQuestion = createStore<(Question & { answer: (value: string | null) => void }) | null>(
  () => null,
);

export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  openQuestion.getState()?.answer(null);
  return new Promise((resolve) => {
    openQuestion.setState({
      ...question,
      answer(value) {
        openQuestion.setState(null);
        resolve(value as Answer | null);
      },
    });
  });
}
