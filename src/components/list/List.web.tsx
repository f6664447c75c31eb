import { startTransition, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { sumOf } from '@/domain/money/rounding';
import { END_SPACE, type ListProps } from './ListProps';
import { rowsBetween, USUAL_ROW_HEIGHT, type RowWindow } from './rowWindow';

const FIRST_ROWS: RowWindow = { start: 0, end: 8 };
const SCREENS_AROUND = 2.5;
/** A list this short is drawn whole, so that the browser's search and a screen reader find all of it. */
const SHORT_LIST = 48;

// A finger that moves sideways is left to the rows.
const SCROLLER = { flex: 1, minHeight: 0, overflow: 'hidden auto', touchAction: 'pan-y pinch-zoom' } as const;

const ROW = { display: 'flex', flexDirection: 'column' } as const;

// Laid out and painted only near the screen. The margin leaves room for a focus ring.
const LATER_ROW = {
  ...ROW,
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${USUAL_ROW_HEIGHT}px`,
  overflowClipMargin: '4px',
} as const;

/**
 * FlashList recycles rows out of order, and a browser's keyboard and screen reader follow that order.
 * This draws one screenful, then the rows near the screen, and keeps the room of the others.
 */
export function List<Item extends { key: string; kind: string }>({
  items,
  renderItem,
  header,
  empty,
  onEndReached,
  testID,
}: ListProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const [measured] = useState(() => new Map<string, number>());
  const [near, setNear] = useState(FIRST_ROWS);
  const drawn = items.slice(near.start, near.end);
  const heightOf = ({ key }: Item): number => measured.get(key) ?? USUAL_ROW_HEIGHT;

  const follow = useEffectEvent(() => {
    if (!scroller.current || !rows.current) return;
    const { top, height } = scroller.current.getBoundingClientRect();
    // A screen that is out of sight has no size.
    if (height === 0) return;
    const scrolled = top - rows.current.getBoundingClientRect().top;
    for (const [index, row] of [...rows.current.children].entries())
      measured.set(drawn[index]?.key ?? '', row.getBoundingClientRect().height);
    const reach = items.length <= SHORT_LIST ? Infinity : SCREENS_AROUND * height;
    const { start, end: reached } = rowsBetween(
      items.map(heightOf),
      scrolled - reach,
      scrolled + height + reach,
    );
    const end = Math.max(reached, FIRST_ROWS.end);
    if (start !== near.start || end !== near.end) startTransition(() => setNear({ start, end }));
    else if (reached === items.length) startTransition(() => onEndReached?.());
  });

  // The observer also reports once at the start, when the rows have been laid out.
  useEffect(() => {
    const observer = new ResizeObserver(() => follow());
    for (const part of [scroller.current, rows.current]) if (part) observer.observe(part);
    return () => observer.disconnect();
  }, [items, near]);
  useEffect(() => {
    const element = scroller.current;
    const onScroll = (): void => follow();
    element?.addEventListener('scroll', onScroll, { passive: true });
    return () => element?.removeEventListener('scroll', onScroll);
  }, []);

  const room = {
    paddingTop: sumOf(items.slice(0, near.start).map(heightOf)),
    paddingBottom: sumOf(items.slice(near.end).map(heightOf)),
  };
  return (
    <div ref={scroller} style={SCROLLER} data-testid={testID}>
      <View style={[layout.column, styles.content]}>
        {header}
        {items.length === 0 && empty}
        <div ref={rows} style={room}>
          {drawn.map((item, index) => (
            <div key={item.key} style={near.start + index < FIRST_ROWS.end ? ROW : LATER_ROW}>
              {renderItem(item)}
            </div>
          ))}
        </div>
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  content: { marginHorizontal: 'auto', paddingTop: SPACE.md, paddingBottom: END_SPACE },
});
