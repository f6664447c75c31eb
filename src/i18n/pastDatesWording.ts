import type { Locale } from './locale';

interface Wording {
  title: string;
  text: string;
  /** Takes one of `PAST_DATES_ANSWERS`. */
  titleOf: (answer: string) => string;
}

/** The question whether dates before today are owed, for one bill in the editor or for all the bills of a file. */
export const pastDatesWording = ({ t }: Locale, count: number): Wording => ({
  title: t('editor.pastTitle', { count }),
  text: t('editor.pastText'),
  titleOf: (answer) => t(answer === 'track' ? 'editor.pastTrack' : 'editor.pastStartToday'),
});
