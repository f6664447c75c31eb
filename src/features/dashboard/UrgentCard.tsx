import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { CategoryTile } from '@/components/CategoryTile';
import { SwipeRow } from '@/components/list/SwipeRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { isPaidAutomatically } from '@/domain/bills/bill';
import { useLocale } from '@/i18n/LocaleProvider';
import { useOwedDate, type OwedProps } from '../payments/useOwedDate';

/** The first row of Home, drawn larger. */
export const UrgentCard = memo(function UrgentCard({
  testID,
  ...date
}: OwedProps & { testID: string }): ReactElement {
  const { owed, when, note, isOverdue, payLabel, pay, open } = useOwedDate(date);
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const styles = useStyles();
  const { bill, dueDate } = date;
  return (
    <View testID={testID} style={[styles.card, isOverdue && styles.overdue]}>
      <SwipeRow id={`${bill.id}/${dueDate}`} icon="check-circle" tone="brand" onSwipe={pay}>
        <Touchable
          label={[bill.name, owed && format.money(owed), when, note].filter(Boolean).join(', ')}
          onPress={open}
          style={[layout.row, styles.summary]}
        >
          {!isCramped && <CategoryTile categoryId={bill.categoryId} />}
          <View style={[layout.fill, layout.tightStack]}>
            <View style={layout.spread}>
              <Text variant="emphasis" style={styles.name}>
                {format.userText(bill.name)}
              </Text>
              {owed && <Amount money={owed} variant="total" />}
            </View>
            <View style={layout.wrap}>
              <Pill text={when} tone={isOverdue ? 'danger' : 'due'} />
              {note !== undefined && <Pill text={note} tone="brand" />}
            </View>
          </View>
        </Touchable>
        <Button
          title={t('payment.markPaid')}
          label={payLabel}
          kind={isPaidAutomatically(bill, dueDate) ? 'outlined' : 'filled'}
          icon="check"
          onPress={pay}
          testID="pay-urgent"
          style={styles.button}
        />
      </SwipeRow>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    borderWidth: 1.5,
    borderColor: colors.due,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  overdue: { borderColor: colors.danger },
  summary: { padding: SPACE.sm, paddingTop: SPACE.md, minHeight: 88 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100, minWidth: 0 },
  button: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm },
}));
