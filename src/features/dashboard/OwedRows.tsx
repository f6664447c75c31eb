import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { CategoryTile } from '@/components/CategoryTile';
import { IconButton } from '@/components/IconButton';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice, type Place } from '@/components/list/CardSlice';
import { SwipeRow } from '@/components/list/SwipeRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import type { Day } from '@/domain/day';
import type { Occurrence } from '@/domain/schedule';
import { useLocale } from '@/i18n/LocaleProvider';
import { relativeDue } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { payToday } from '../payments/openPayment';

/** Plain values, so that paying one date does not draw the others again. */
export interface OwedProps extends Occurrence {
  billId: string;
  name: string;
  categoryId: number;
  onOpen: (billId: string, dueDate: Day) => void;
}

interface OwedDateView {
  when: string;
  isOverdue: boolean;
  testID: string;
  payLabel: string;
  pay: () => void;
  open: () => void;
}

function useOwedDate({ billId, name, dueDate, onOpen }: OwedProps): OwedDateView {
  const locale = useLocale();
  const today = useToday();
  const date = locale.format.day(dueDate, today);
  return {
    when: locale.format.facts(date, relativeDue(locale, dueDate, today)),
    isOverdue: dueDate < today,
    testID: dueDate < today ? 'row-overdue' : 'row-upcoming',
    payLabel: locale.t('payment.markPaidLabel', { name, date }),
    pay: () => void payToday(billId, dueDate),
    open: () => onOpen(billId, dueDate),
  };
}

function PayIcon({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <IconButton icon="check-circle-outline" color="faint" label={label} onPress={onPress} testID="pay-row" />
  );
}

export const OwedRow = memo(function OwedRow({ isFirst, isLast, ...owed }: OwedProps & Place): ReactElement {
  const { when, isOverdue, testID, payLabel, pay, open } = useOwedDate(owed);
  return (
    <CardSlice isFirst={isFirst} isLast={isLast} testID={testID}>
      <SwipeRow icon="check-circle" tone="brand" onSwipe={pay}>
        <BillRow
          categoryId={owed.categoryId}
          name={owed.name}
          money={owed}
          caption={when}
          captionColor={isOverdue ? 'danger' : 'secondary'}
          onPress={open}
          action={<PayIcon label={payLabel} onPress={pay} />}
        />
      </SwipeRow>
    </CardSlice>
  );
});

/** The first row of its section, drawn larger. */
export const UrgentCard = memo(function UrgentCard(owed: OwedProps): ReactElement {
  const { when, isOverdue, testID, payLabel, pay, open } = useOwedDate(owed);
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.card, isOverdue && styles.overdue]}>
      <SwipeRow icon="check-circle" tone="brand" onSwipe={pay}>
        <Touchable
          label={[owed.name, format.money(owed), when].join(', ')}
          onPress={open}
          style={[layout.row, styles.summary]}
        >
          {!isCramped && <CategoryTile categoryId={owed.categoryId} />}
          <View style={[layout.fill, layout.tightStack]}>
            <View style={layout.spread}>
              <Text variant="emphasis" style={styles.name}>
                {format.userText(owed.name)}
              </Text>
              <Amount money={owed} variant="total" />
            </View>
            <Pill text={when} tone={isOverdue ? 'danger' : 'due'} />
          </View>
        </Touchable>
        <Button
          title={t('payment.markPaid')}
          label={payLabel}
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
    overflow: 'hidden',
    marginBottom: SPACE.sm,
  },
  overdue: { borderColor: colors.danger },
  summary: { padding: SPACE.sm, paddingTop: SPACE.md, minHeight: 88 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  button: { marginHorizontal: SPACE.sm, marginBottom: SPACE.sm },
}));
