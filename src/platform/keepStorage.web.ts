import { noteError } from './errorLog';
import type * as Phone from './keepStorage';

let hasAsked = false;

/** Some browsers put the question to the person, so it waits until they have stored something. */
export const keepStorage: typeof Phone.keepStorage = () => {
  if (hasAsked) return;
  hasAsked = true;
  navigator.storage.persist().catch((error) => noteError('persist', error));
};
