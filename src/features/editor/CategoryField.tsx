import { useEffect, useRef, type ReactElement } from 'react';
import { OTHER_CATEGORY } from '@/domain/bills/categories';
import { suggestCategory } from '@/i18n/categoryWords';
import { useLocale } from '@/i18n/LocaleProvider';
import type { EditorProps } from './billForm';
import { CategoryGrid } from './CategoryGrid';

/** A new bill's category follows its name until the person chooses one. */
export function CategoryField({ form, opened }: EditorProps): ReactElement {
  const { control, subscribe, getValues, setValue } = form;
  const locale = useLocale();
  const isChosen = useRef(opened !== null);

  useEffect(() => {
    function suggest(): void {
      const name = getValues('name');
      if (isChosen.current) return;
      const id = (name && suggestCategory(locale, name)) || OTHER_CATEGORY.id;
      if (id !== getValues('categoryId')) setValue('categoryId', id);
    }
    suggest();
    return subscribe({ name: 'name', exact: true, formState: { values: true }, callback: suggest });
  }, [locale, subscribe, getValues, setValue]);

  return <CategoryGrid control={control} onChoose={() => (isChosen.current = true)} />;
}
