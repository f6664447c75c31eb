import type * as Phone from './dragClick';

const swallow = (event: Event): void => event.stopPropagation();

/** A mouse that drags a row also clicks it when it lets go. */
export const cancelPressUnderDrag: typeof Phone.cancelPressUnderDrag = () => {
  const once = { capture: true, once: true };
  window.addEventListener('click', swallow, once);
  // A finger's drag ends with no click, and the next real one must get through.
  for (const next of ['pointerdown', 'keydown'])
    window.addEventListener(next, () => window.removeEventListener('click', swallow, once), once);
};
