import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { CategoryTile } from '@/components/CategoryTile';
import type { Place } from '@/components/list/place';
import { SwipeRow } from '@/components/list/SwipeRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { useOwedDate, type OwedProps } from '../payments/useOwedDate';

/** The first date that the person has to pay themselves, drawn larger. */
export const UrgentCard = memo(function UrgentCard({
  testID,
  isFirst,
  isLast,
  ...date
}: OwedProps & Place & { testID: string }): ReactElement {
  const { owed, when, note, isOverdue, payLabel, pay, payOnDueDate, open } = useOwedDate(date);
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const styles = useStyles();
  const { bill, dueDate, today } = date;
  const naming = (title: string): { title: string; label: string } => ({
    title,
    label: t('common.nameAndValue', { name: title, value: bill.name }),
  });
  return (
    <View
      testID={testID}
      style={[
        styles.card,
        isOverdue && styles.overdue,
        !isFirst && styles.afterRows,
        !isLast && styles.beforeRows,
      ]}
    >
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
        <View style={[layout.wrap, styles.buttons]}>
          <Button
            {...(isOverdue
              ? naming(t('dashboard.paidToday'))
              : { title: t('payment.markPaid'), label: payLabel })}
            icon={isOverdue ? undefined : 'check'}
            onPress={pay}
            testID="pay-urgent"
            style={styles.button}
          />
          {isOverdue && (
            <Button
              {...naming(t('dashboard.paidOn', { date: format.day(dueDate, today) }))}
              kind="outlined"
              onPress={payOnDueDate}
              testID="pay-urgent-on-time"
              style={styles.button}
            />
          )}
        </View>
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
  afterRows: { marginTop: SPACE.xs },
  beforeRows: { marginBottom: SPACE.xs },
  summary: { padding: SPACE.sm, paddingBottom: SPACE.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100, minWidth: 0 },
  buttons: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACE.xs },
}));
