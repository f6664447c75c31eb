import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSlice } from '@/components/list/CardSlice';
import type { Place } from '@/components/list/place';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { SPACE } from '@/design/tokens';
import type { Answers } from '@/domain/listImport/questions';
import { useLocale } from '@/i18n/LocaleProvider';
import { ColumnsCard } from './ColumnsCard';
import { excerpt, importProblemText } from './importProblemText';
import { PreviewRow } from './PreviewRow';
import { QuestionCard } from './QuestionCard';
import type { ReviewItem } from './reviewItems';

interface RemarkProps {
  title: string;
  caption: string;
  place: Place;
  testID: string;
}

const Remark = ({ title, caption, place, testID }: RemarkProps): ReactElement => (
  <CardSlice {...place} testID={testID}>
    <View accessible style={styles.remark}>
      <Text>{title}</Text>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </View>
  </CardSlice>
);

interface ReviewRowProps {
  item: ReviewItem;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

export function ReviewRow({ item, answers, onAnswer }: ReviewRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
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
            onAnswer={(option) => onAnswer({ ...answers, [item.question.key]: option })}
          />
        </View>
      );
    case 'problem': {
      const { cause, place } = importProblemText(locale, item.problem);
      return (
        <Remark
          title={cause}
          caption={place}
          place={item.place}
          testID={item.place.isFirst ? 'import-problem' : 'import-further-problem'}
        />
      );
    }
    case 'bill':
      return (
        <CardSlice {...item.place} testID="import-bill">
          <PreviewRow bill={item.bill} />
        </CardSlice>
      );
    case 'leftOut': {
      const { file, row, name, reason } = item.row;
      const why = reason === 'known' ? t('transfer.alreadyStored') : t(`importReview.reason.${reason}`);
      const where = t('transfer.row', { number: row });
      return (
        <Remark
          title={name ? format.userText(excerpt(name)) : where}
          caption={format.facts(why, file, where)}
          place={item.place}
          testID="import-left-out"
        />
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
  card: { paddingBottom: SPACE.sm },
});
