import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { chipRow, ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { Menu } from '@/components/form/Menu';
import { List } from '@/components/list/List';
import { confirmDiscard } from '@/components/overlay/confirm';
import { PinnedFooter } from '@/components/PinnedFooter';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { totalOwed } from '@/domain/bills/agenda';
import { byName, type Bill } from '@/domain/bills/bill';
import { owedIn } from '@/domain/bills/schedule';
import { addDays, type Day } from '@/domain/calendar/day';
import { billsChosenBy } from '@/domain/history/onTimeRecord';
import { sumOf } from '@/domain/money/rounding';
import { CATCH_UP_WAYS, reachOf } from '@/domain/payments/catchUp';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useBills } from '@/state/bills';
import { useSetting } from '@/state/settings';
import { RealAmounts, SkipWarning } from './RealAmounts';
import { useCatchUp, type AmountsControl } from './useCatchUp';

const ANSWERS = [...CATCH_UP_WAYS, 'leave'] as const;
type Answer = (typeof ANSWERS)[number];

const answerName = ({ t }: Locale, answer: Answer): string =>
  answer === 'skip' ? t('bill.skip') : t(`catchUp.${answer}`);

interface AnswerProps {
  label: string;
  /** Undefined shows none as chosen. */
  answer: Answer | undefined;
  onAnswer: (answer: Answer) => void;
  testID: string;
}

function AnswerChips({ answer, onAnswer, ...props }: AnswerProps): ReactElement {
  const locale = useLocale();
  return (
    <ChoiceChips<Answer | ''>
      values={ANSWERS}
      chosen={answer ?? ''}
      titleOf={(value) => answerName(locale, value || 'leave')}
      onPress={(value) => value && onAnswer(value)}
      {...props}
    />
  );
}

interface BillCardProps extends Pick<AnswerProps, 'onAnswer'> {
  bill: Bill;
  answer: Answer;
  /** One bill shows every answer. Several have them once, above, and each has a menu for an exception. */
  isAlone: boolean;
  until: Day;
  control: AmountsControl;
}

function BillCard({ bill, answer, onAnswer, isAlone, until, control }: BillCardProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { count, totals } = totalOwed([bill], { to: until }, useSetting('currency'));
  const first = format.day(bill.nextDueDate ?? until, until);
  return (
    <Card style={styles.card} testID="catch-up-bill">
      <View accessible>
        <View style={layout.spread}>
          <Text variant="strong" style={layout.shrink}>
            {format.userText(bill.name)}
          </Text>
          <View style={layout.shrink}>
            <Totals totals={totals} />
          </View>
        </View>
        <Text variant="caption" color="danger">
          {format.facts(t('catchUp.since', { date: first }), count > 1 && t('catchUp.dates', { count }))}
        </Text>
      </View>
      {isAlone ? (
        <AnswerChips label={bill.name} answer={answer} onAnswer={onAnswer} testID="catch-up-bill" />
      ) : (
        <View style={chipRow}>
          <Menu
            title={format.userText(bill.name)}
            options={ANSWERS.map((value) => ({ value, title: answerName(locale, value) }))}
            chosen={answer}
            onChoose={onAnswer}
            testID="catch-up-answer"
          />
        </View>
      )}
      {answer === 'skip' && <SkipWarning bill={bill} />}
      {answer !== 'leave' && <RealAmounts control={control} bill={bill} way={answer} until={until} />}
    </Card>
  );
}

/** The overdue dates of every bill, or of those that a link names, with a choice for each bill. Nothing is settled unless it is chosen. */
export function CatchUpScreen({ navigation, route }: ScreenProps<'CatchUp'>): ReactElement {
  const { t, format } = useLocale();
  const until = addDays(useToday(), -1);
  const overdue = byName(
    billsChosenBy(useBills(), {}, route.params?.billIds ?? null).filter(
      ({ nextDueDate }) => nextDueDate !== null && nextDueDate <= until,
    ),
    format.compareNames,
  );
  const [answers, setAnswers] = useState<ReadonlyMap<string, Answer>>(new Map());
  const answerOf = ({ id }: Bill): Answer => answers.get(id) ?? 'leave';
  const { control, hasTyped, settle } = useCatchUp();

  const isStored = useRef(false);
  usePreventRemove(hasTyped, async ({ data }) => {
    if (isStored.current || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  function leaveStored(): void {
    isStored.current = true;
    navigation.goBack();
  }

  const choices = overdue.flatMap((bill) => {
    const way = answerOf(bill);
    return way === 'leave' ? [] : [{ bill, way, until }];
  });
  const count = sumOf(
    choices.map(({ bill, way }) => owedIn(bill, { to: reachOf(bill, way, until).until }).count),
  );
  const forAll = (
    <Field label={t('catchUp.forAll')} style={styles.forAll}>
      <AnswerChips
        label={t('catchUp.forAll')}
        answer={ANSWERS.find((answer) => overdue.every((bill) => answerOf(bill) === answer))}
        onAnswer={(answer) => setAnswers(new Map(overdue.map(({ id }) => [id, answer])))}
        testID="catch-up-all"
      />
    </Field>
  );

  return (
    <Screen title={t('catchUp.allTitle')} onBack={navigation.goBack}>
      <List
        items={overdue.map((bill) => ({ key: bill.id, kind: 'bill', bill, answer: answerOf(bill) }))}
        renderItem={({ bill, answer }) => (
          <BillCard
            bill={bill}
            answer={answer}
            onAnswer={(chosen) => setAnswers((earlier) => new Map(earlier).set(bill.id, chosen))}
            isAlone={overdue.length === 1}
            until={until}
            control={control}
          />
        )}
        header={overdue.length > 1 ? forAll : undefined}
        empty={
          <EmptyState icon="check-circle" title={t('catchUp.nothing')}>
            <Button title={t('common.back')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
      {overdue.length > 0 && (
        <PinnedFooter>
          <Button
            title={count > 0 ? t('catchUp.confirm', { count }) : t('catchUp.choose')}
            onPress={() => settle(choices, leaveStored)}
            disabled={count === 0}
            testID="catch-up-confirm"
            style={styles.confirm}
          />
        </PinnedFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  forAll: { marginBottom: SPACE.sm },
  card: { gap: SPACE.xxs, marginBottom: SPACE.sm, padding: SPACE.sm },
  confirm: { marginTop: SPACE.xxs },
});
