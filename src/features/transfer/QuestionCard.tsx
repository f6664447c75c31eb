import { useState, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { SheetInput } from '@/components/overlay/SheetInput';
import { Text } from '@/components/Text';
import type { Question } from '@/domain/listImport/questions';
import { useLocale } from '@/i18n/LocaleProvider';
import { excerpt } from './columnNames';
import { causeText } from './importProblemText';
import { firstFew, wordingOf } from './questionWording';

interface QuestionProps {
  question: Question;
  /** What the person last gave, which may be no answer. */
  given: string | undefined;
  onAnswer: (option: string) => void;
}

/** For a repeat or a currency that is not among the options. */
function OtherAnswer({ question, given, onAnswer }: QuestionProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [text, setText] = useState('');
  const isRefused = given === text.trim() && question.answer === undefined;
  const submit = (): void => void (text.trim() && onAnswer(text.trim()));
  return (
    <TextField
      label={t('importAnswer.other')}
      value={text}
      onChange={setText}
      onSubmitEditing={submit}
      error={
        isRefused
          ? causeText(locale, { is: question.topic === 'repeat' ? 'badRepeat' : 'badCurrency' })
          : undefined
      }
      Input={SheetInput}
      autoCorrect={false}
      action={
        <IconButton icon="check" label={t('common.done')} onPress={submit} testID="answer-other-done" />
      }
      testID="answer-other"
    />
  );
}

export function QuestionCard(props: QuestionProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { question, given, onAnswer } = props;
  const { topic, options, answer, names, isAssumed, takesText } = question;
  const { title, text, titleOf } = wordingOf(locale, question);
  const isOnlyAssumed = isAssumed && given === undefined;
  const captions = [
    text,
    topic !== 'update' && names.size > 0 && format.facts(...firstFew(locale, [...names], excerpt)),
    isOnlyAssumed && t('importReview.assumed'),
  ];
  return (
    <Card testID={isAssumed ? 'import-assumption' : 'import-question'}>
      <Text variant="strong" color={answer === undefined ? 'due' : 'text'}>
        {title}
      </Text>
      {captions.map(
        (caption, line) =>
          Boolean(caption) && (
            <Text key={line} variant="caption" color="secondary">
              {caption}
            </Text>
          ),
      )}
      <ChoiceChips
        label={title}
        values={answer === undefined || options.includes(answer) ? options : [...options, answer]}
        chosen={answer ?? ''}
        titleOf={titleOf}
        onPress={onAnswer}
        testID={`answer-${topic}`}
      />
      {takesText && <OtherAnswer {...props} />}
    </Card>
  );
}
