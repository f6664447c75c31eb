import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/list/SwitchRow';
import { Fact } from '@/components/Section';
import { Text } from '@/components/Text';
import type { ImportPlan } from '@/domain/importing/planImport';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ImportSession } from './importSession';

const KINDS = ['bills', 'payments', 'splits', 'repayments'] as const;

export const changesSomething = ({ additions }: ImportPlan): boolean =>
  KINDS.some((kind) => additions[kind].length > 0);

/** How much the files would add, and for a backup whether its settings come too. */
export function ImportSummary({
  plan,
  session: { store },
}: {
  plan: ImportPlan;
  session: ImportSession;
}): ReactElement {
  const { t, format } = useLocale();
  const hasSettings = useStore(store, ({ settings }) => Object.keys(settings).length > 0);
  const madeOn = useStore(store, (state) => state.madeOn);
  const restoresSettings = useStore(store, (state) => state.restoresSettings);
  // A list of bills has no need to hear that it holds no splits.
  const kinds = KINDS.filter(
    (kind) =>
      kind === 'bills' || plan.counts[kind] > 0 || (plan.layouts.length === 0 && kind !== 'repayments'),
  );
  const count = (name: string, value: number, testID: string): ReactElement => (
    <Fact key={testID} name={name}>
      <Text variant="strong" testID={testID}>
        {format.number(value)}
      </Text>
    </Fact>
  );
  return (
    <>
      <Card>
        {madeOn && (
          <Fact name={t('restore.madeOn')}>
            <Text variant="strong" testID="import-made-on">
              {format.dayWithYear(madeOn)}
            </Text>
          </Fact>
        )}
        {kinds.map((kind) => count(t(`transfer.new.${kind}`), plan.counts[kind], `import-${kind}`))}
        {plan.alreadyStored > 0 && count(t('transfer.alreadyStored'), plan.alreadyStored, 'import-stored')}
        {!changesSomething(plan) && plan.differences.length + plan.questions.length === 0 && (
          <Text variant="caption" color="secondary">
            {t('transfer.nothingNew')}
          </Text>
        )}
      </Card>
      {hasSettings && (
        <Card flush>
          <SwitchRow
            title={t('backup.withSettings')}
            caption={t('backup.settingsHint')}
            value={restoresSettings}
            onChange={(value) => store.setState({ restoresSettings: value })}
            testID="import-settings"
          />
        </Card>
      )}
    </>
  );
}
