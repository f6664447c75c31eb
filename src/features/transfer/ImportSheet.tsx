import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet, SheetFrame } from '@/components/overlay/Sheet';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { isAnswered } from '@/domain/importing/planImport';
import { useLocale } from '@/i18n/LocaleProvider';
import { importProblemText } from './importProblemText';
import type { ImportSession } from './importSession';
import { changesSomething, ImportSummary } from './ImportSummary';
import { reviewItems } from './reviewItems';
import { ReviewRow } from './ReviewRow';

function Confirm({ session }: { session: ImportSession }): ReactElement {
  const { t } = useLocale();
  const { step, progress, plan, settings, restoresSettings } = useStore(session.store);
  const isAsking = plan !== undefined && !isAnswered(plan);
  const hasWork =
    plan &&
    (changesSomething(plan) ||
      plan.differences.length > 0 ||
      (restoresSettings && Object.keys(settings).length > 0));
  return (
    <>
      {(step === 'writing' || (step === 'reading' && !plan)) && (
        <ProgressBar fraction={progress} label={t('transfer.import')} />
      )}
      {isAsking && (
        <Text variant="caption" color="secondary" centered>
          {t('transfer.answerFirst')}
        </Text>
      )}
      {(hasWork || isAsking) && (
        <Button
          title={plan?.problems.length ? t('transfer.confirmRest') : t('transfer.confirm')}
          onPress={() => void session.confirm()}
          disabled={isAsking || step === 'writing'}
          busy={step === 'reading'}
          testID="import-confirm"
        />
      )}
    </>
  );
}

/** Shows what was understood of the files, and writes it only when asked. */
export function ImportSheet({ session }: { session: ImportSession }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const [plan, answers, step] = [
    useStore(session.store, (state) => state.plan),
    useStore(session.store, (state) => state.answers),
    useStore(session.store, (state) => state.step),
  ];
  const items = useMemo(() => (plan ? reviewItems(plan) : []), [plan]);
  const frame = { title: t('transfer.import'), isLocked: step === 'writing' };
  // One file that cannot be read at all leaves nothing to review.
  const [problem, another] = plan?.problems ?? [];
  const isRefused =
    plan && problem && !another && items.length === 2 && !changesSomething(plan) && plan.alreadyStored === 0;

  if (step === 'failed' || isRefused) {
    const { cause, place } = isRefused
      ? importProblemText(locale, problem)
      : { cause: t('transfer.unreadable'), place: '' };
    return (
      <Sheet {...frame}>
        <Notice icon="error-outline" tone="danger" title={cause} text={place} testID="import-problem" />
        <Text color="secondary">{t('transfer.nothingImported')}</Text>
      </Sheet>
    );
  }
  if (!plan || items.length === 0) {
    return (
      <Sheet {...frame}>
        {plan && <ImportSummary plan={plan} session={session} />}
        <Confirm session={session} />
      </Sheet>
    );
  }
  return (
    <SheetFrame {...frame} isTall hasChanges={Object.keys(answers).length > 0}>
      {(header, paddingBottom) => (
        <>
          {header}
          <FlatList
            data={items}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => <ReviewRow item={item} answers={answers} onAnswer={session.answer} />}
            ListHeaderComponent={
              changesSomething(plan) || plan.alreadyStored + plan.differences.length > 0 ? (
                <View style={[layout.stack, styles.summary]}>
                  <ImportSummary plan={plan} session={session} />
                </View>
              ) : null
            }
            initialNumToRender={30}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={layout.column}
            testID="import-review"
          />
          <View style={[layout.column, layout.tightStack, styles.footer, { paddingBottom }]}>
            <Confirm session={session} />
          </View>
        </>
      )}
    </SheetFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { paddingBottom: SPACE.sm },
  footer: { paddingTop: SPACE.xs, borderTopWidth: 1, borderColor: colors.hairline },
}));
