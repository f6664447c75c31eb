import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Icon } from '@/components/Icon';
import { Divider } from '@/components/list/CardSlice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { MATCHABLE, type ListKind, type Matchable } from '@/domain/listImport/columnScores';
import { columnAt, withMatch, type Layout } from '@/domain/listImport/matchColumns';
import { kindKey, NONE, withAnswer, type Answers } from '@/domain/listImport/questions';
import { useLocale } from '@/i18n/LocaleProvider';
import { firstValue, headerName, meaningName } from './columnNames';

interface ColumnsProps {
  file: Layout;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
}

const KINDS: ListKind[] = ['bills', 'payments'];

function ColumnRow({ file, answers, onAnswer, position }: ColumnsProps & { position: number }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const [isOpen, setOpen] = useState(false);
  const choices: readonly Matchable[] = MATCHABLE[file.kind as ListKind];
  const column = columnAt(file, position);
  const chosen = choices.find((choice) => choice === column);
  const [header, value] = [headerName(locale, file.table, position), firstValue(file.table, position)];
  // One of the export's other columns goes by its own name. A list's id only links its payments.
  const isUsed = column !== undefined && column !== 'id';
  const meaning = chosen ? meaningName(locale, chosen) : isUsed ? column : t('importReview.unused');

  function choose(choice: Matchable | typeof NONE): void {
    setOpen(false);
    onAnswer(withMatch(answers, file, position, choice === NONE ? undefined : choice));
  }

  return (
    <>
      <Divider />
      <Touchable
        label={t('common.nameAndValue', { name: header, value: meaning })}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[layout.spread, styles.row]}
        testID={`import-column-${position}`}
      >
        <View style={layout.flexible}>
          <Text>{format.userText(header)}</Text>
          {value !== '' && (
            <Text variant="caption" color="secondary">
              {format.userText(value)}
            </Text>
          )}
        </View>
        <View style={[layout.tightRow, layout.shrink]}>
          <Text variant="label" color={isUsed ? 'brand' : 'faint'} style={layout.shrink}>
            {meaning}
          </Text>
          <Icon name="arrow-drop-down" color="faint" />
        </View>
      </Touchable>
      {isOpen && (
        <View style={styles.row}>
          <ChoiceChips<Matchable | typeof NONE>
            label={header}
            values={[NONE, ...choices]}
            chosen={chosen ?? (isUsed ? [] : NONE)}
            titleOf={(choice) => (choice === NONE ? t('importReview.unused') : meaningName(locale, choice))}
            onPress={choose}
            testID="import-match"
          />
        </View>
      )}
    </>
  );
}

/** What each column of one file is used for, and the means to change it. */
export function ColumnsCard(props: ColumnsProps): ReactElement {
  const { t, format } = useLocale();
  const { file, answers, onAnswer } = props;
  const { headers } = file.table;
  const shown = headers.flatMap((header, position) =>
    header || firstValue(file.table, position) ? position : [],
  );
  return (
    <Card flush testID="import-columns">
      <View style={styles.row}>
        <Text variant="strong">{format.userText(file.table.file)}</Text>
        <Text variant="caption" color="secondary">
          {t('importReview.columnsHint')}
        </Text>
        <ChoiceChips
          label={file.table.file}
          values={KINDS}
          chosen={file.kind as ListKind}
          titleOf={(kind) => t(`importReview.holds.${kind}`)}
          onPress={(kind) => onAnswer(withAnswer(answers, kindKey(file.index), kind))}
          testID="import-kind"
        />
      </View>
      {shown.map((position) => (
        <ColumnRow key={position} position={position} {...props} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs } });
