import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { toastHeight } from '@/components/overlay/toast';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { useStore } from 'zustand';

export function AddButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = SPACE.md + useStore(toastHeight);
  return (
    <View style={[layout.column, styles.lane, { bottom }]}>
      <Touchable
        label={t('editor.addTitle')}
        onPress={onPress}
        testID="add-bill"
        style={[layout.centered, styles.button]}
      >
        <Icon name="add" size={32} color="onBrand" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: { position: 'absolute', alignItems: 'flex-end', pointerEvents: 'box-none' },
  button: {
    width: 64,
    height: 64,
    borderRadius: 20,
    backgroundColor: colors.brand,
    boxShadow: '0 3px 10px #00000040',
  },
}));
