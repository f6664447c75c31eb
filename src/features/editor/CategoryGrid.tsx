import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { View } from 'react-native';
import { CategoryTile } from '@/components/CategoryTile';
import { Field } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { CATEGORIES } from '@/domain/bills/categories';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';

/** Of the font's size, a little over that of an average letter. */
const LETTER_WIDTH = 0.55;
/** A Chinese or Japanese character is a square, and a line may break after any of them. */
const SQUARE_LETTER = /[\u3040-\u30ff\u4e00-\u9fff]/;
/** Leaves short names some room too. In font sizes. */
const MIN_WIDTH = 6;
const NAME_PADDING = 2;

/** In font sizes. */
const widthOf = (word: string): number => word.length * (SQUARE_LETTER.test(word) ? 1 : LETTER_WIDTH);

interface CategoryGridProps<Values extends { categoryId: number }, Output> {
  control: Control<Values, unknown, Output>;
  /** The person has chosen one themselves. */
  onChoose?: () => void;
}

export function CategoryGrid<Values extends { categoryId: number }, Output>({
  control,
  onChoose,
}: CategoryGridProps<Values, Output>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const { contentWidth, type } = useTheme();
  const { value, onChange } = useController({ control, name: 'categoryId' as FieldPath<Values> }).field;

  // As many columns as leave the language's longest word whole.
  const words = CATEGORIES.flatMap(({ id }) => categoryName(locale, id).split(' '));
  const cellWidth = Math.max(MIN_WIDTH, ...words.map(widthOf)) * type.caption.fontSize + 2 * NAME_PADDING;
  const columns = Math.max(1, Math.floor(contentWidth / cellWidth));
  const isList = columns === 1;

  return (
    <Field label={t('field.category')}>
      <View role="radiogroup" aria-label={t('field.category')} style={styles.grid}>
        {CATEGORIES.map(({ id, key }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === value}
            label={categoryName(locale, id)}
            onPress={() => {
              onChange(id);
              onChoose?.();
            }}
            testID={`category-${key}`}
            style={[isList ? layout.tightRow : styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
          >
            <View style={[styles.ring, id === value && styles.chosen]}>
              <CategoryTile categoryId={id} />
            </View>
            <Text
              variant="caption"
              color={id === value ? 'brand' : 'secondary'}
              centered={!isList}
              style={isList ? layout.fill : styles.name}
            >
              {categoryName(locale, id)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  cell: { alignItems: 'center' },
  name: { alignSelf: 'stretch', paddingHorizontal: NAME_PADDING },
  ring: { padding: 3, borderWidth: 2, borderRadius: 19, borderColor: 'transparent' },
  chosen: { borderColor: colors.brand },
}));
