import { TOUCH_TARGET } from '@/design/tokens';
import { PRESSED_OPACITY } from './HostProps';

const FONTS = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** Makes a browser's elements start out as React Native's. `:where` has no weight, so the app's own styles win. */
export const BROWSER_RULES = `
  :where(.box, .text, .input) { box-sizing: border-box; border-width: 0; border-style: solid; }
  :where(.box) {
    display: flex; flex-direction: column; flex-shrink: 0; align-content: flex-start; min-width: 0; min-height: 0;
  }
  :where(.text) { font-family: ${FONTS}; white-space: pre-wrap; overflow-wrap: break-word; }
  :where(h1) { margin: 0; }

  :where(.button) {
    min-width: ${TOUCH_TARGET}px; min-height: ${TOUCH_TARGET}px; margin: 0; padding: 0;
    align-items: stretch; background-color: transparent; touch-action: manipulation;
    isolation: isolate; /* Fading it under a finger then needs no layout. */
  }
  :where(.button:enabled) { cursor: pointer; }
  :where(.button:enabled:active) { opacity: ${PRESSED_OPACITY}; }

  :where(.input) {
    appearance: none; resize: none; margin: 0; padding: 0;
    border-radius: 0; background: none; font-family: ${FONTS};
  }
  .input::placeholder { color: var(--placeholder); opacity: 1; }

  .switch {
    appearance: none; forced-color-adjust: none; cursor: pointer; flex: none;
    box-sizing: border-box; width: 48px; height: 28px; margin: 0; padding: 3px; border-radius: 14px;
  }
  .switch::before {
    content: ''; display: block; width: 22px; height: 22px;
    border-radius: 50%; background: currentColor; transition: margin 0.1s;
  }
  .switch:checked::before { margin-inline-start: 20px; }`;
