import type { ReactElement } from 'react';
import { Text } from '@/components/Text';

/** A line about several fields at once. */
export const Hint = ({ text, testID }: { text: string; testID?: string }): ReactElement => (
  <Text variant="caption" color="secondary" testID={testID}>
    {text}
  </Text>
);
