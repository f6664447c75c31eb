import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { CategoryTile } from '@/components/CategoryTile';
import { Field } from '@/components/form/Field';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { CATEGORIES } from '@/domain/categories';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import type { BillDraft, BillForm } from './billForm';

export function CategoryGrid({ control }: { control: Control<BillForm, unknown, BillDraft> }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const isWide = useTheme().contentWidth >= 600;
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  return (
    <Field
      label={t('common.nameAndValue', { name: t('field.category'), value: categoryName(locale, value) })}
    >
      <View role="radiogroup" aria-label={t('field.category')} style={styles.grid}>
        {CATEGORIES.map(({ id, key }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === value}
            label={categoryName(locale, id)}
            onPress={() => onChange(id)}
            testID={`category-${key}`}
            style={[layout.centered, isWide ? styles.oneOfTen : styles.oneOfFive]}
          >
            <View style={[styles.ring, id === value && styles.chosen]}>
              <CategoryTile categoryId={id} />
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  oneOfFive: { width: '20%' },
  oneOfTen: { width: '10%' },
  ring: { padding: 3, borderWidth: 2, borderRadius: 19, borderColor: 'transparent' },
  chosen: { borderColor: colors.brand },
}));
