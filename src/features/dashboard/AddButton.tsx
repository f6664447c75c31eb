import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/Icon';
import { useToastsAbove } from '@/components/PinnedFooter';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';

const SIZE = 56;

/** Floats over the list, which leaves room for it under its last row. */
export function AddButton(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const styles = useStyles();
  const gutter = (useWindowDimensions().width - useTheme().contentWidth) / 2;
  useToastsAbove(SIZE + SPACE.sm);
  return (
    <Touchable
      label={t('editor.addTitle')}
      onPress={() => navigation.navigate('BillEditor', {})}
      testID="add-bill"
      style={[layout.centered, styles.add, { end: gutter }]}
    >
      <Icon name="add" size={30} color="onBrand" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  add: {
    position: 'absolute',
    bottom: SPACE.sm,
    width: SIZE,
    height: SIZE,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.brand,
    boxShadow: '0 2px 8px #00000040',
  },
}));
