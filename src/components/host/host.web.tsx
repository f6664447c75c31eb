// Cheaper to run again than for the compiler to remember.
'use no memo';

import type { MouseEventHandler } from 'react';
import { TOUCH_TARGET } from '@/design/tokens';
import type * as Phone from './host';
import { PRESSED_OPACITY, type BoxProps } from './HostProps';
import { useCss } from './useCss';

const FONTS = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

// React Native's defaults. `:where` has no weight, so every style of the app's own wins over them.
document.head.appendChild(document.createElement('style')).textContent = `
  :where(.box, .text) { box-sizing: border-box; margin: 0; padding: 0; border: 0 solid; background: none; }
  :where(.box) { display: flex; flex-direction: column; flex-shrink: 0; align-items: stretch; align-content: flex-start; min-width: 0; min-height: 0; }
  :where(.text) { font-family: ${FONTS}; white-space: pre-wrap; overflow-wrap: break-word; }
  :where(.button) { min-width: ${TOUCH_TARGET}px; min-height: ${TOUCH_TARGET}px; touch-action: manipulation; }
  :where(.button:enabled) { cursor: pointer; }
  :where(.button:enabled:active) { opacity: ${PRESSED_OPACITY}; }`;

export const Box: typeof Phone.Box = function Box(props: BoxProps) {
  const { className, style } = useCss(props.style);
  return (
    <div
      className={`box ${className}`}
      style={style}
      role={props.role}
      onPointerDown={props.onTouchStart}
      data-testid={props.testID}
    >
      {props.children}
    </div>
  );
};

export const useHostText: typeof Phone.useHostText = (props, styles) => {
  const { className, style } = useCss(styles);
  const Element = props.role === 'heading' ? 'h1' : 'div';
  return (
    <Element
      className={`text ${className}`}
      style={style}
      role={props.role}
      aria-label={props['aria-label']}
      aria-live={props['aria-live']}
      aria-hidden={props['aria-hidden']}
      data-testid={props.testID}
    >
      {props.children}
    </Element>
  );
};

export const useHostButton: typeof Phone.useHostButton = (props, onPress) => {
  const { className, style } = useCss(props.style);
  return (
    <button
      type="button"
      className={`box button ${className}`}
      style={style}
      role={props.role ?? 'button'}
      aria-label={props.label}
      aria-checked={props['aria-checked']}
      aria-selected={props['aria-selected']}
      aria-expanded={props['aria-expanded']}
      aria-disabled={props.disabled || undefined}
      disabled={props.disabled}
      onClick={onPress as unknown as MouseEventHandler}
      onPointerDown={props.onPressIn}
      data-testid={props.testID}
    >
      {props.children}
    </button>
  );
};
