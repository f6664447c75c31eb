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
/** Room for short names too, and for scripts whose letters are wide. */
const MIN_LETTERS = 11;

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
  const letters = Math.max(MIN_LETTERS, ...words.map(({ length }) => length));
  const columns = Math.max(1, Math.floor(contentWidth / (letters * LETTER_WIDTH * type.caption.fontSize)));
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
  name: { alignSelf: 'stretch', paddingHorizontal: 2 },
  ring: { padding: 3, borderWidth: 2, borderRadius: 19, borderColor: 'transparent' },
  chosen: { borderColor: colors.brand },
}));
