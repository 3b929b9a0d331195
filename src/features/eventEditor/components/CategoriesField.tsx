import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { EntryCategory } from '@/core/api/types';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormField } from '@/core/forms/FormField';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';

import { CategoryGeneratorSheet } from './CategoryGeneratorSheet';
import { CategoryListSheet } from './CategoryListSheet';
import { CategorySheet } from './CategorySheet';
import {
  addCategoryCode,
  type CategoryFields,
  type CategoryMatrix,
  DEFAULT_MATRIX,
  MAX_CATEGORY_COUNT,
} from '../categories';

type SheetName = 'list' | 'generator' | 'single';

/** Shows a summary only: the rows are in a virtualized list, because an event can have 300. */
export function CategoriesField(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<EntryCategory[]>();
  const categories = field.state.value;
  const [sheetName, setSheetName] = useState<SheetName>();
  const [generatorMatrix, setGeneratorMatrix] = useState(DEFAULT_MATRIX);
  const isFull = categories.length >= MAX_CATEGORY_COUNT;

  const getHint = (): string | undefined => {
    if (isFull) return t('eventEditor.categories.limit', { limit: MAX_CATEGORY_COUNT });
    return categories.length === 0 ? t('eventEditor.categories.hint') : undefined;
  };
  const openSheet = (name: SheetName): void => {
    Keyboard.dismiss();
    setSheetName(name);
  };
  const closeSheet = (): void => setSheetName(undefined);
  const closeGenerator = (nextMatrix: CategoryMatrix): void => {
    setGeneratorMatrix(nextMatrix);
    closeSheet();
  };
  const addCategories = (newCategories: CategoryFields[]): void =>
    field.handleChange([...categories, ...newCategories.map(addCategoryCode)]);

  return (
    <FormField hint={getHint()}>
      <ListGroup>
        {categories.length > 0 && (
          <ListRow
            icon={List}
            title={t('eventEditor.categories.count', { count: categories.length })}
            subtitle={t('eventEditor.categories.review')}
            onPress={() => openSheet('list')}
          />
        )}
        <ListRow
          icon={Grid3x3}
          title={t('eventEditor.generator.title')}
          subtitle={t('eventEditor.generator.summary')}
          titleColor="accent"
          hasChevron={false}
          disabled={isFull}
          onPress={() => openSheet('generator')}
        />
        <ListRow
          icon={Plus}
          title={t('eventEditor.categories.addOne')}
          titleColor="accent"
          hasChevron={false}
          disabled={isFull}
          onPress={() => openSheet('single')}
        />
      </ListGroup>
      {sheetName === 'list' && (
        <CategoryListSheet categories={categories} onChange={field.handleChange} onClose={closeSheet} />
      )}
      {sheetName === 'generator' && (
        <CategoryGeneratorSheet
          initialMatrix={generatorMatrix}
          existingCategories={categories}
          onAdd={(newCategories) => {
            addCategories(newCategories);
            closeGenerator(DEFAULT_MATRIX);
          }}
          onClose={closeGenerator}
        />
      )}
      {sheetName === 'single' && (
        <CategorySheet onSave={(fields) => addCategories([fields])} onClose={closeSheet} />
      )}
    </FormField>
  );
}
