import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { SheetInput } from '@/components/overlay/SheetInput';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import type { Matchable } from '@/domain/listImport/columnScores';
import type { Correctable } from '@/domain/listImport/row';
import { isSameValue } from '@/domain/shared/sameValue';
import { useLocale } from '@/i18n/LocaleProvider';
import { meaningName } from './columnNames';

interface FieldsProps {
  row: Correctable;
  onDone: (cells: Correctable['cells']) => void;
}

/** The cells as text, so that they are read as if the file had them. */
function CellFields({ row, onDone }: FieldsProps): ReactElement {
  const locale = useLocale();
  const [cells, setCells] = useState(row.cells);
  return (
    <View style={[layout.stack, styles.fields]}>
      {(Object.keys(cells) as Matchable[]).map((column) => (
        <TextField
          key={column}
          label={meaningName(locale, column)}
          value={cells[column]}
          onChange={(text) => setCells({ ...cells, [column]: text })}
          Input={SheetInput}
          autoCorrect={false}
          testID={`correct-${column}`}
        />
      ))}
      <Button
        title={locale.t('common.done')}
        kind="outlined"
        onPress={() => onDone(cells)}
        testID="correct-done"
      />
    </View>
  );
}

interface CorrectableRowProps {
  /** Undefined where there is no typed row to correct. */
  row: Correctable | undefined;
  onAnswer: (key: string, answer: string) => void;
  children: ReactNode;
}

/** A row of the review, with the means to change what the file says in it. */
export function CorrectableRow({ row, onAnswer, children }: CorrectableRowProps): ReactNode {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  if (!row) return children;
  const { key, cells } = row;

  function finish(corrected: Correctable['cells']): void {
    setOpen(false);
    if (!isSameValue(corrected, cells)) onAnswer(key, JSON.stringify(corrected));
  }

  return (
    <>
      <View style={styles.row}>
        <View style={layout.fill}>{children}</View>
        {!isOpen && (
          <IconButton
            icon="edit"
            label={t('common.nameAndValue', { name: t('common.edit'), value: cells.name ?? cells.bill_name })}
            onPress={() => setOpen(true)}
            testID="import-correct"
          />
        )}
      </View>
      {isOpen && <CellFields row={row} onDone={finish} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fields: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
