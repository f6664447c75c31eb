import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PinnedFooter } from '@/components/PinnedFooter';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { useHasBills } from '@/state/bills';

const WIDTH_FOR_ICONS = 330;

/** The add button has a strip of its own: wherever it floated over the list, it would hide an amount or a tick. */
export function HomeActions(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { isCramped, contentWidth } = useTheme();
  const styles = useStyles();
  const hasBills = useHasBills();

  function link(
    screen: 'AllBills' | 'Calendar',
    title: string,
    icon: IconName,
    testID: string,
  ): ReactElement {
    const shared = { testID, onPress: () => navigation.navigate(screen) };
    return isCramped ? (
      <IconButton label={title} icon={icon} color="brand" {...shared} />
    ) : (
      <Button
        title={title}
        kind="link"
        icon={contentWidth < WIDTH_FOR_ICONS ? undefined : icon}
        style={screen === 'AllBills' && layout.shrink}
        {...shared}
      />
    );
  }

  return (
    <PinnedFooter>
      <View style={layout.row}>
        {hasBills && link('AllBills', t('bills.title'), 'list', 'open-all-bills')}
        {hasBills && link('Calendar', t('calendar.title'), 'calendar-month', 'open-calendar')}
        <Touchable
          label={t('editor.addTitle')}
          onPress={() => navigation.navigate('BillEditor', {})}
          testID="add-bill"
          style={[layout.centered, styles.add]}
        >
          <Icon name="add" size={30} color="onBrand" />
        </Touchable>
      </View>
    </PinnedFooter>
  );
}

const useStyles = themedStyles((colors) => ({
  add: {
    width: 56,
    height: 52,
    marginStart: 'auto',
    marginTop: SPACE.xxs,
    borderRadius: 18,
    backgroundColor: colors.brand,
    boxShadow: '0 2px 6px #00000033',
  },
}));
