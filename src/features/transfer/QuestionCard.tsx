import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Text } from '@/components/Text';
import { DATE_ORDERS } from '@/domain/listImport/dateSpellings';
import { NO_COLUMN, type Question } from '@/domain/listImport/questions';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { pastDatesWording } from '@/i18n/pastDatesWording';
import { firstValue, headerName, meaningName } from './columnNames';

interface Wording {
  title: string;
  text?: string;
  titleOf: (option: string) => string;
}

function wordingOf(locale: Locale, question: Question): Wording {
  const { t, format } = locale;
  switch (question.topic) {
    case 'column': {
      const { table, column } = question;
      const nameOf = (at: number): string =>
        format.facts(...[headerName(locale, table, at), firstValue(table, at)].filter(Boolean));
      return {
        title: t('importQuestion.column', { name: meaningName(locale, column) }),
        text: format.userText(table.file),
        titleOf: (option) => (option === NO_COLUMN ? t('importReview.none') : nameOf(Number(option))),
      };
    }
    case 'dateOrder':
      return {
        title: t('importQuestion.dateOrder', { example: question.example }),
        titleOf: (option) =>
          format.dayWithYear(question.days[DATE_ORDERS.findIndex((order) => order === option)] ?? ''),
      };
    case 'currency':
      return { title: t('importQuestion.currency', { sign: question.sign }), titleOf: (code) => code };
    case 'sameBill':
      return {
        title: t('importQuestion.sameBill', { name: question.name }),
        titleOf: (option) => t(option === 'one' ? 'importQuestion.oneBill' : 'importQuestion.separateBills'),
      };
    case 'negative':
      return {
        title: t('importQuestion.negative'),
        titleOf: (option) =>
          t(option === 'yes' ? 'importQuestion.negativeOnes' : 'importQuestion.positiveOnes'),
      };
    case 'paidAhead':
      return {
        title: t('importQuestion.paidAhead'),
        titleOf: (option) => t(option === 'paid' ? 'status.paid' : 'bill.endKeep'),
      };
    case 'pastDates':
      return pastDatesWording(locale, question.count);
  }
}

export function QuestionCard({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (option: string) => void;
}): ReactElement {
  const { title, text, titleOf } = wordingOf(useLocale(), question);
  return (
    <Card testID="import-question">
      <Text variant="strong" color={question.answer === undefined ? 'due' : 'text'}>
        {title}
      </Text>
      {text && (
        <Text variant="caption" color="secondary">
          {text}
        </Text>
      )}
      <ChoiceChips
        label={title}
        values={question.options}
        chosen={question.answer ?? ''}
        titleOf={titleOf}
        onPress={onAnswer}
        testID={`answer-${question.topic}`}
      />
    </Card>
  );
}
