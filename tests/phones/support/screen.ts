import { app } from './appProcess';
import type { View } from './runtime/fabric';

/** An icon is a character from its font's private range. */
const ICON = /^\p{Co}$/u;

const isHidden = ({ props }: View) =>
  props.display === 'none' ||
  props.activityState === 0 ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

/** In reading order, and only those that a person could reach. */
export function findAll(matches: (view: View) => unknown, within = app().fabric.roots(), found: View[] = []) {
  for (const view of within) {
    if (isHidden(view)) continue;
    if (matches(view)) found.push(view);
    // A stack shows only its last screen.
    findAll(matches, view.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children, found);
  }
  return found;
}

export const allById = (testID: string) => findAll(({ props }) => props.testID === testID);

export const count = (testID: string) => allById(testID).length;

const lettersOf = ({ props, children }: View): string => props.text ?? children.map(lettersOf).join('');

/** The words inside these views, or on the whole screen, without icons. */
export const wordsIn = (views?: View[]) =>
  findAll(({ name }) => name === 'RCTText', views)
    .map(lettersOf)
    .filter((text) => text && !ICON.test(text))
    .join(' | ');

/** The first view with this id, or the first of them that holds these words. */
export function byId(testID: string, words = '') {
  const view = allById(testID).find((candidate) => wordsIn([candidate]).includes(words));
  if (!view) throw new Error(`No "${testID}" ${words} is on the screen, which reads: ${wordsIn()}`);
  return view;
}

export const textOf = (testID: string) => wordsIn([byId(testID)]);
