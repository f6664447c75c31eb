import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { PeriodStepper } from '@/components/PeriodStepper';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE, type ColorName } from '@/design/tokens';
import { DAY_MARKS, weeksOf, type DayMark } from '@/domain/bills/monthMarks';
import {
  dayOfMonth,
  FIRST_DAY,
  LAST_DAY,
  monthOf,
  shiftMonth,
  type Day,
  type Month,
} from '@/domain/calendar/day';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { firstWeekday } from '@/platform/weekStart';

/** A shape each, so that colour is never the only sign. */
const LOOKS: Record<DayMark, { icon: IconName; color: ColorName }> = {
  overdue: { icon: 'warning', color: 'danger' },
  due: { icon: 'radio-button-unchecked', color: 'due' },
  paid: { icon: 'check', color: 'brand' },
  cancelBy: { icon: 'event-busy', color: 'due' },
};

function markName({ t }: Locale, mark: DayMark): string {
  if (mark === 'due') return t('calendar.due');
  if (mark === 'cancelBy') return t('cancelBy.title');
  return mark === 'paid' ? t('status.paid') : t('dashboard.overdue');
}

const Mark = ({ mark }: { mark: DayMark }): ReactElement => (
  <Icon name={LOOKS[mark].icon} size={13} color={LOOKS[mark].color} />
);

/** A flag for each mark, so that choosing a day draws only two cells again. */
interface CellProps extends Record<DayMark, boolean> {
  day: Day;
  isToday: boolean;
  isChosen: boolean;
  onChoose: (day: Day) => void;
}

const Cell = memo(function Cell({ day, isToday, isChosen, onChoose, ...has }: CellProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const styles = useStyles();
  const marks = DAY_MARKS.filter((mark) => has[mark]);
  const spoken = [format.dayWithWeekday(day), ...(isToday ? [t('calendar.today')] : [])];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={[...spoken, ...marks.map((mark) => markName(locale, mark))].join(', ')}
      onPress={() => onChoose(day)}
      repeats
      testID={`calendar-day-${day}`}
      style={[styles.cell, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text variant="barAction" color={isChosen || isToday ? 'brand' : 'text'}>
        {format.number(dayOfMonth(day))}
      </Text>
      <View style={styles.marks}>
        {marks.map((mark) => (
          <Mark key={mark} mark={mark} />
        ))}
      </View>
    </Touchable>
  );
});

interface MonthGridProps {
  chosen: Day;
  today: Day;
  marks: ReadonlyMap<Day, ReadonlySet<DayMark>>;
  onChoose: (day: Day) => void;
  onTurn: (month: Month) => void;
}

export function MonthGrid({ chosen, today, marks, onChoose, onTurn }: MonthGridProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const styles = useStyles();
  const month = monthOf(chosen);
  const weeks = weeksOf(month, firstWeekday());
  const has = (day: Day, mark: DayMark): boolean => marks.get(day)?.has(mark) ?? false;
  // Few bills have a last day to cancel, so the legend names that mark only in a month with one.
  const legend = DAY_MARKS.filter(
    (mark) => mark !== 'cancelBy' || [...marks.keys()].some((day) => has(day, mark)),
  );
  return (
    <Card flush style={styles.card}>
      <PeriodStepper
        title={format.month(month)}
        unit="month"
        previous={{ label: t('charts.previousMonth'), disabled: month <= monthOf(FIRST_DAY) }}
        next={{ label: t('charts.nextMonth'), disabled: month >= monthOf(LAST_DAY) }}
        onStep={(step) => onTurn(shiftMonth(month, step))}
        testID="calendar-month"
      />
      <View aria-hidden style={styles.week} testID="calendar-weekdays">
        {weeks[1]?.map((day) => (
          <Text key={day} variant="fixed" color="faint" centered style={layout.fill}>
            {format.weekday(day, locale.isRtl ? 'narrow' : 'short')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={format.month(month)}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) =>
              monthOf(day) === month ? (
                <Cell
                  key={day}
                  day={day}
                  isToday={day === today}
                  isChosen={day === chosen}
                  overdue={has(day, 'overdue')}
                  due={has(day, 'due')}
                  paid={has(day, 'paid')}
                  cancelBy={has(day, 'cancelBy')}
                  onChoose={onChoose}
                />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {legend.map((mark) => (
          <View key={mark} style={layout.tightRow}>
            <Mark mark={mark} />
            <Text variant="caption" color="secondary">
              {markName(locale, mark)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: SPACE.xxs },
  week: { flexDirection: 'row' },
  // Seven full touch targets do not fit across a narrow phone.
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.small,
  },
  today: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
  marks: { flexDirection: 'row', height: 14, gap: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.md,
    padding: SPACE.xs,
  },
}));
