// Cheaper to run again than for the compiler to remember.
'use no memo';

import type { MouseEventHandler } from 'react';
import { BROWSER_RULES } from './browserRules';
import type * as Phone from './host';
import type { BoxProps } from './HostProps';
import { useCss } from './useCss';

document.head.appendChild(document.createElement('style')).textContent = BROWSER_RULES;

export const Box: typeof Phone.Box = function Box(props: BoxProps) {
  const { className, style } = useCss(props.style);
  return (
    <div
      className={`box ${className}`}
      style={style}
      role={props.role}
      aria-label={props.accessibilityLabel}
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
