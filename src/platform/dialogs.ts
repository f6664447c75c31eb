import { Alert } from 'react-native';
import type { Question } from './question';

/** Resolves with null when the person backs out. */
export function ask<Answer extends string>({
  title,
  message,
  cancelLabel,
  answers,
}: Question<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) },
        ...answers.map(({ value, label, destructive }) => ({
          text: label,
          style: destructive ? ('destructive' as const) : ('default' as const),
          onPress: () => resolve(value),
        })),
      ],
      { cancelable: true, onDismiss: () => resolve(null) },
    );
  });
}
