import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/design/layout';
import { SPACE, type ColorName } from '@/design/tokens';
import { Box } from './Box';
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
  <Box testID={testID} style={[layout.spread, styles.heading, isFirst && styles.first]}>
    <Text role="heading" variant="section" color={color} style={layout.shrink}>
      {title}
    </Text>
    {children && <Box style={styles.end}>{children}</Box>}
  </Box>
);

/** A label with its value, as on a receipt. */
export const Fact = ({ name, children }: { name: string; children: ReactNode }): ReactElement => (
  <Box accessible style={layout.spread}>
    <Text color="secondary" style={layout.shrink}>
      {name}
    </Text>
    <Box style={styles.end}>{children}</Box>
  </Box>
);

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  first: { paddingTop: 0 },
  end: { alignItems: 'flex-end', maxWidth: '100%' },
});
