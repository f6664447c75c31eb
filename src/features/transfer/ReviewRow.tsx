import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CardSlice } from '@/components/list/CardSlice';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { SPACE } from '@/design/tokens';
import { withAnswer, type Answers } from '@/domain/listImport/questions';
import { useLocale } from '@/i18n/LocaleProvider';
import { ColumnsCard } from './ColumnsCard';
import { CorrectableRow } from './CorrectableRow';
import { DifferenceCard } from './DifferenceCard';
import { excerpt } from './columnNames';
import { importProblemText } from './importProblemText';
import { PreviewRow } from './PreviewRow';
import { QuestionCard } from './QuestionCard';
import type { ReviewItem } from './reviewItems';

const Remark = ({
  name,
  title,
  caption,
}: {
  name?: string;
  title: string;
  caption: string;
}): ReactElement => (
  <View accessible style={styles.remark}>
    {name !== undefined && <Text variant="strong">{name}</Text>}
    <Text>{title}</Text>
    <Text variant="caption" color="secondary">
      {caption}
    </Text>
  </View>
);

interface ReviewRowProps {
  item: ReviewItem;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

export function ReviewRow({ item, answers, onAnswer }: ReviewRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const answer = (key: string, value: string): void => onAnswer(withAnswer(answers, key, value));
  switch (item.kind) {
    case 'heading':
      return (
        <SectionHeading
          title={t(`importReview.${item.section}`)}
          color={item.section === 'problems' ? 'danger' : undefined}
        >
          {item.count !== undefined && <Text color="secondary">{format.number(item.count)}</Text>}
        </SectionHeading>
      );
    case 'question':
      return (
        <View style={styles.card}>
          <QuestionCard
            question={item.question}
            given={answers[item.question.key]}
            onAnswer={(option) => answer(item.question.key, option)}
          />
        </View>
      );
    case 'takeAll':
      return (
        <Button
          title={t('restore.takeAll')}
          kind="link"
          onPress={() =>
            onAnswer({ ...answers, ...Object.fromEntries(item.keys.map((key) => [key, 'file'])) })
          }
          style={styles.link}
          testID="keep-all-file"
        />
      );
    case 'difference':
      return (
        <View style={styles.card}>
          <DifferenceCard
            difference={item.difference}
            onAnswer={(keep) => answer(item.difference.key, keep)}
          />
        </View>
      );
    case 'problem': {
      const { cause, place } = importProblemText(locale, item.problem);
      const { name } = item.problem;
      return (
        <CardSlice {...item.place} testID={item.place.isFirst ? 'import-problem' : 'import-further-problem'}>
          <CorrectableRow row={item.cells} onAnswer={answer}>
            <Remark name={name && format.userText(excerpt(name))} title={cause} caption={place} />
          </CorrectableRow>
        </CardSlice>
      );
    }
    case 'bill':
      return (
        <CardSlice {...item.place} testID="import-bill">
          <CorrectableRow row={item.cells} onAnswer={answer}>
            <PreviewRow bill={item.bill} />
          </CorrectableRow>
        </CardSlice>
      );
    case 'leftOut': {
      const { file, row, name, reason } = item.row;
      const where = t('transfer.row', { number: row });
      const why =
        reason === 'chosen'
          ? []
          : [reason === 'known' ? t('transfer.alreadyStored') : t(`importReview.reason.${reason}`)];
      return (
        <CardSlice {...item.place} testID="import-left-out">
          <Remark
            title={name ? format.userText(excerpt(name)) : where}
            caption={format.facts(...why, file, where)}
          />
        </CardSlice>
      );
    }
    case 'columns':
      return (
        <View style={styles.card}>
          <ColumnsCard file={item.file} answers={answers} onAnswer={onAnswer} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  remark: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  link: { alignSelf: 'flex-start' },
  card: { paddingBottom: SPACE.sm },
});
