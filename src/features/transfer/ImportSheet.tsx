import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { ProgressBar } from '@/components/ProgressBar';
import { Fact } from '@/components/Section';
import { Text } from '@/components/Text';
import { addBackup, readEverything } from '@/state/transfer';
import { settingsStore } from '@/state/settings';
import type { Backup, ReportProgress } from '@/domain/backup';
import { CATEGORIES } from '@/domain/categories';
import { ImportError } from '@/domain/csv/importError';
import { planImport, type ImportPlan } from '@/domain/csv/planImport';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import { now, today } from '@/platform/clock';
import type { PickedFile } from '@/platform/files';
import { newId } from '@/platform/ids';
import { askAtFirstBill } from '../reminders/permission';
import { commit } from '@/components/commit';
import { useSingleFlight } from '@/components/useSingleFlight';
import { importProblemText } from './importProblemText';
import { stage } from './progress';

const KINDS = ['bills', 'payments', 'splits'] as const;

async function readFiles(files: PickedFile[], locale: Locale, report: ReportProgress): Promise<ImportPlan> {
  const { currency: defaultCurrency, defaultOffsets } = settingsStore.getState();
  const categoryNames = CATEGORIES.map(({ id }) => categoryName(locale, id));
  const context = {
    newId,
    timestamp: new Date(now()).toISOString(),
    today: today(),
    defaultCurrency,
    defaultOffsets,
    categoryNames,
  };
  return planImport(files, readEverything, context, report);
}

/** Shows what the files would add, and writes it only when asked. */
export function ImportSheet({ files }: { files: PickedFile[] }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const [progress, setProgress] = useState(0);
  const [isWriting, run] = useSingleFlight();
  const { data: plan, error } = useQuery({
    queryKey: ['import', useId()],
    queryFn: () => readFiles(files, locale, stage(setProgress, 0.1, 1)),
    staleTime: 'static',
    gcTime: 0,
  });

  async function write(additions: Backup): Promise<void> {
    setProgress(0);
    if (!(await commit(() => addBackup(additions, stage(setProgress, 0, 1))))) return;
    closeSheet();
    showToast(t('transfer.imported'));
    if (additions.bills.some(({ reminderOffsets }) => reminderOffsets.length > 0)) void askAtFirstBill();
  }

  const problem =
    error instanceof ImportError
      ? importProblemText(locale, error.problem)
      : error && { place: undefined, cause: t('transfer.unreadable') };
  const addsSomething = plan && KINDS.some((kind) => plan.additions[kind].length > 0);
  const count = (name: string, value: number, testID: string): ReactElement => (
    <Fact key={testID} name={name}>
      <Text variant="strong" testID={testID}>
        {format.number(value)}
      </Text>
    </Fact>
  );

  return (
    <Sheet title={t('transfer.import')} isLocked={isWriting}>
      {problem && (
        <Notice
          icon="error-outline"
          tone="danger"
          title={problem.cause}
          text={problem.place ?? ''}
          testID="import-problem"
        />
      )}
      {problem && <Text color="secondary">{t('transfer.nothingImported')}</Text>}
      {plan && (
        <Card>
          {KINDS.map((kind) =>
            count(t(`transfer.new.${kind}`), plan.additions[kind].length, `import-${kind}`),
          )}
          {plan.alreadyStored > 0 && count(t('transfer.alreadyStored'), plan.alreadyStored, 'import-stored')}
        </Card>
      )}
      {plan && (
        <Text color="secondary">
          {addsSomething ? t('transfer.neverOverwrites') : t('transfer.nothingNew')}
        </Text>
      )}
      {(isWriting || (!plan && !problem)) && <ProgressBar fraction={progress} label={t('transfer.import')} />}
      {addsSomething && (
        <Button
          title={t('transfer.confirm')}
          onPress={() => run(() => write(plan.additions))}
          disabled={isWriting}
          testID="import-confirm"
        />
      )}
    </Sheet>
  );
}
