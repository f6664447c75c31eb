import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { SwitchRow } from '@/components/list/SwitchRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { presetRange } from '@/domain/history/history';
import { MAX_STATEMENT_ROWS, type StatementFormat } from '@/domain/history/statement';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { MAKES_PDF } from '@/platform/print';
import { toRecordScope, type Filters } from '@/state/historyFilters';
import { useStatementRowCount } from '@/state/historyReads';
import { useProgress } from '../../transfer/progress';
import { useScopeNames } from '../filterNames';
import { isRange, RangeFields } from '../RangeFields';
import { shareStatement } from './shareStatement';

const DATES = ['all', 'thisYear', 'lastYear', 'last12Months', 'custom'] as const;
type Dates = (typeof DATES)[number];

const datesOf = ({ range }: Filters): Dates => DATES.find((dates) => dates === (range ?? 'all')) ?? 'custom';

/** Which bills the statement takes, and that no filter picks among their payments. */
function ChosenBills({ filters }: { filters: Filters }): ReactElement {
  const { t, format } = useLocale();
  const names = useScopeNames({ ...filters, range: undefined });
  const picksPayments = Boolean(filters.status ?? filters.currency ?? filters.search?.trim());
  return (
    <View accessible testID="statement-bills">
      <Text variant="emphasis">{names.length > 0 ? format.facts(...names) : t('statement.allBills')}</Text>
      {(picksPayments || names.length === 0) && (
        <Text variant="caption" color="secondary">
          {picksPayments ? t('statement.wholeBills') : t('statement.chooseBills')}
        </Text>
      )}
    </View>
  );
}

export function StatementSheet({ filters }: { filters: Filters }): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const [dates, setDates] = useState(datesOf(filters));
  const [custom, setCustom] = useState(toRecordScope(filters, today).range ?? presetRange('thisYear', today));
  const [withNotes, setWithNotes] = useState(true);
  const [fraction, run] = useProgress();

  const hasDates = dates !== 'custom' || isRange(custom);
  const typed = hasDates ? custom : undefined;
  const preset = dates === 'all' || dates === 'custom' ? undefined : dates;
  const scope = toRecordScope({ ...filters, range: dates === 'custom' ? typed : preset }, today);
  const { data: rowCount } = useStatementRowCount(scope, today);

  const shareAs = (format: StatementFormat): Pick<ButtonProps, 'onPress' | 'disabled' | 'busy'> => ({
    onPress: () => run((show) => shareStatement({ scope, format, withNotes }, show)),
    disabled: !hasDates || (rowCount ?? 0) > MAX_STATEMENT_ROWS[format],
    busy: fraction !== null,
  });

  function nameOf(value: Dates): string {
    if (value === 'all') return t('filter.all');
    return value === 'custom' ? t('common.custom') : t(`filter.range.${value}`);
  }

  return (
    <Sheet title={t('statement.share')} isLocked={fraction !== null}>
      <ChosenBills filters={filters} />
      <Field label={t('statement.dueDates')}>
        <ChoiceChips
          label={t('statement.dueDates')}
          values={DATES}
          chosen={dates}
          titleOf={nameOf}
          onPress={setDates}
          testID="statement-dates"
        />
      </Field>
      {dates === 'custom' && <RangeFields range={custom} onChange={setCustom} />}
      <View style={styles.fullWidth}>
        <SwitchRow
          title={t('statement.withNotes')}
          value={withNotes}
          onChange={setWithNotes}
          testID="statement-notes"
        />
      </View>
      {hasDates && rowCount !== undefined && rowCount > MAX_STATEMENT_ROWS.document && (
        <Notice
          icon="warning"
          tone="due"
          text={t('statement.tooLong', MAX_STATEMENT_ROWS)}
          testID="statement-too-long"
        />
      )}
      <View style={layout.tightStack}>
        <Text variant="caption" color="secondary" testID="statement-rows">
          {t('statement.rows', { number: hasDates ? (rowCount ?? '…') : '…' })}
        </Text>
        {fraction !== null && <ProgressBar fraction={fraction} label={t('statement.preparing')} />}
      </View>
      <Button
        title={MAKES_PDF ? t('statement.asPdf') : t('statement.asPage')}
        icon={MAKES_PDF ? 'share' : 'save-alt'}
        testID="share-record-confirm"
        {...shareAs('document')}
      />
      <Button title={t('statement.asCsv')} kind="outlined" testID="share-record-csv" {...shareAs('csv')} />
    </Sheet>
  );
}

// The row has a gutter of its own.
const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm } });
