import type * as Phone from './shell';

/** A page has no splash screen. */
export const holdSplash: typeof Phone.holdSplash = () => undefined;
export const hideSplash: typeof Phone.hideSplash = () => undefined;

export const dressShell: typeof Phone.dressShell = ({ isDark, background, language, title }) => {
  document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  document.documentElement.lang = language;
  document.body.style.backgroundColor = background;
  document.title = title;
};

export const onDismissKey: typeof Phone.onDismissKey = (listener) => {
  const onKeyUp = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') listener();
  };
  document.addEventListener('keyup', onKeyUp);
  return () => document.removeEventListener('keyup', onKeyUp);
};

export const focusForReading: typeof Phone.focusForReading = (view) => {
  // A quick hand may be typing in the sheet already.
  if (!(view instanceof HTMLElement) || view.closest('[role=dialog]')?.contains(document.activeElement))
    return;
  Object.assign(view, { tabIndex: -1 }).style.outline = 'none';
  view.focus({ preventScroll: true });
};

/** SQLite's worker cannot recover from a failed start, so the page reloads. */
export const startAgain: typeof Phone.startAgain = () => window.location.reload();
