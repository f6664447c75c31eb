import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { themedStyles, useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { filtersStore, toRecordScope } from '@/state/historyFilters';
import { prefetchRecord } from '@/state/historyReads';

interface FigureCardProps {
  overdueCount: number;
  onShowOverdue: () => void;
  /** Both on one line where they fit. */
  isCompact?: boolean;
  /** That of the overdue count. */
  testID: string;
  children: ReactNode;
}

/** Holds an on-time figure. The figure counts only what was paid, so what is still unpaid always stands by it. */
export function FigureCard({
  overdueCount,
  onShowOverdue,
  isCompact,
  testID,
  children,
}: FigureCardProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const text = t('catchUp.count', { count: overdueCount });
  return (
    <Card flush style={isCompact && styles.compact}>
      {children}
      {overdueCount > 0 && (
        <Touchable label={text} onPress={onShowOverdue} style={[styles.row, styles.overdue]}>
          <Text variant="label" color="danger" style={styles.count} testID={testID}>
            {text}
          </Text>
          {!isCompact && <Icon name="chevron-right" color="danger" />}
        </Touchable>
      )}
    </Card>
  );
}

interface RecordLinkProps {
  /** Without one, the record is of what History is filtered to. */
  billId?: string;
  label: string;
  testID: string;
  children: ReactNode;
}

/** The top of a `FigureCard` that opens the record. */
export function RecordLink({ billId, children, ...props }: RecordLinkProps): ReactElement {
  const navigation = useNavigation();
  const { isCramped } = useTheme();
  const today = useToday();
  return (
    <Touchable
      onPressIn={() =>
        prefetchRecord(toRecordScope(billId ? { billId } : filtersStore.getState(), today), today)
      }
      onPress={() => navigation.navigate('OnTime', { billId })}
      style={useStyles().row}
      {...props}
    >
      {children}
      {!isCramped && <Icon name="chevron-right" color="faint" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  compact: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingEnd: SPACE.xs },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.sm,
    paddingStart: SPACE.md,
    paddingEnd: SPACE.xs,
  },
  overdue: { paddingVertical: SPACE.xxs, backgroundColor: colors.dangerSoft },
}));
