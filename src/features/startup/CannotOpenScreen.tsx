import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { CopyDetails } from '@/components/CopyDetails';
import { EmptyState } from '@/components/EmptyState';
import { Body, Screen } from '@/components/Screen';
import { startAgain } from '@/platform/shell';
import { openData, type OpenProblem } from '@/state/database';

export function CannotOpenScreen({ problem }: { problem: OpenProblem }): ReactElement {
  const { t } = useTranslation();
  const isElsewhere = problem === 'openElsewhere';
  return (
    <Screen title={t('app.name')}>
      <Body testID="cannot-open">
        <EmptyState
          icon={isElsewhere ? 'tab' : 'error-outline'}
          title={isElsewhere ? t('open.elsewhereTitle') : t('open.failedTitle')}
          text={t(`open.${problem}`)}
        >
          <Button
            title={t('common.retry')}
            onPress={() => startAgain(() => void openData())}
            testID="retry"
          />
          <CopyDetails />
        </EmptyState>
      </Body>
    </Screen>
  );
}
