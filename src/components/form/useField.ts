import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  type UseControllerReturn,
} from 'react-hook-form';
import { useLocale } from '@/i18n/LocaleProvider';

/** `useController` for a field that can be wrong. A form keeps errors as text, so a new language checks it again. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  props: UseControllerProps<Values, Name, Output>,
): UseControllerReturn<Values, Name> {
  const controller = useController(props);
  const locale = useLocale();
  const wordedIn = useRef(locale);
  const checkAgain = useEffectEvent(() => {
    if (controller.fieldState.error) controller.field.onChange(controller.field.value);
  });
  useEffect(() => {
    if (wordedIn.current !== locale) checkAgain();
    wordedIn.current = locale;
  }, [locale]);
  return controller;
}
