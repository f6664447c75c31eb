// Cheaper to run again than for the compiler to remember.
'use no memo';

import type { CSSProperties, KeyboardEvent, Ref } from 'react';
import type * as Phone from './Input';
import { useCss } from './useCss';

/** As on a phone, where that key puts the keyboard away. */
function leaveOnEnter({ key, nativeEvent, currentTarget }: KeyboardEvent<HTMLElement>): void {
  if (key === 'Enter' && !nativeEvent.isComposing) currentTarget.blur();
}

export const Input: typeof Phone.Input = function Input({ ref, ...props }) {
  const { className, style } = useCss(props.style);
  const { multiline, autoCorrect = true } = props;
  const Element = multiline ? 'textarea' : 'input';
  return (
    <Element
      ref={ref as Ref<never>}
      className={`input ${className}`}
      style={{ ...style, '--placeholder': props.placeholderTextColor } as CSSProperties}
      dir={props.dir}
      role={props.role}
      aria-label={props['aria-label']}
      aria-invalid={props['aria-invalid']}
      value={props.value}
      placeholder={props.placeholder}
      inputMode={props.inputMode}
      enterKeyHint={props.enterKeyHint}
      autoCapitalize={props.autoCapitalize ?? 'sentences'}
      autoComplete={props.autoComplete}
      autoCorrect={autoCorrect ? 'on' : 'off'}
      spellCheck={autoCorrect}
      autoFocus={props.autoFocus}
      onChange={({ target }) => props.onChangeText?.(target.value)}
      onFocus={props.onFocus}
      onBlur={props.onBlur}
      onKeyDown={multiline ? undefined : leaveOnEnter}
      data-testid={props.testID}
    />
  );
};
