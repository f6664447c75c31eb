import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { SPACE, type ColorName } from '@/design/tokens';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  color?: ColorName;
  /** At the top of a screen, which has its own space above. */
  isFirst?: boolean;
  testID?: string;
  /** A total or a link, at the end of the line. */
  children?: ReactNode;
}

export const SectionHeading = ({ title, color, isFirst, testID, children }: HeadingProps): ReactElement => (
  <View testID={testID} style={[layout.spread, styles.heading, isFirst && styles.first]}>
    <Text role="heading" variant="section" color={color} style={layout.shrink}>
      {title}
    </Text>
    {children && <View style={styles.end}>{children}</View>}
  </View>
);

/** A label with its value, as on a receipt. */
export const Fact = ({ name, children }: { name: string; children: ReactNode }): ReactElement => (
  <View accessible style={layout.spread}>
    <Text color="secondary" style={layout.shrink}>
      {name}
    </Text>
    <View style={styles.end}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  first: { paddingTop: 0 },
  end: { alignItems: 'flex-end', maxWidth: '100%' },
});
