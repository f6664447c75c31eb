import { memo, type ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice } from '@/components/list/CardSlice';
import type { Place } from '@/components/list/place';
import { SwipeRow } from '@/components/list/SwipeRow';
import { useTheme } from '@/design/theme';
import { useOwedDate, type OwedProps } from './useOwedDate';

/** The tick grows with the text beside it. */
const TICK_TO_TEXT = 1.5;

/** An open date, paid by its tick or by a swipe. */
export const OwedRow = memo(function OwedRow({
  isFirst,
  isLast,
  testID,
  ...date
}: OwedProps & Place & { testID: string }): ReactElement {
  const { owed, when, note, isOverdue, payLabel, pay, open } = useOwedDate(date);
  const { type } = useTheme();
  return (
    <CardSlice isFirst={isFirst} isLast={isLast} testID={testID}>
      <SwipeRow id={`${date.bill.id}/${date.dueDate}`} icon="check-circle" tone="brand" onSwipe={pay}>
        <BillRow
          categoryId={date.bill.categoryId}
          name={date.bill.name}
          money={owed}
          caption={when}
          captionColor={isOverdue ? 'danger' : 'secondary'}
          status={note === undefined ? undefined : { text: note, color: 'brand' }}
          onPress={open}
          action={
            <IconButton
              icon="check-circle-outline"
              color="faint"
              size={type.body.fontSize * TICK_TO_TEXT}
              label={payLabel}
              onPress={pay}
              testID="pay-row"
            />
          }
        />
      </SwipeRow>
    </CardSlice>
  );
});
