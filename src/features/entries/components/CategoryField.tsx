import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/core/api/types';
import { formatDobRange, getCategoryName } from '@/core/formatting/categories';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormField } from '@/core/forms/FormField';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { SelectionMark } from '@/shared/components/SelectionMark';

type Props = { categories: Category[]; limit: number | null };

/** Leaves out a chosen code whose category the organizer has removed since. */
export function filterOfferedCodes(codes: string[], categories: Category[]): string[] {
  return categories.map(({ code }) => code).filter((code) => codes.includes(code));
}

/** The field's value is an array of category codes. Use it inside `form.AppField`. */
export function CategoryField({ categories, limit }: Props): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string[]>();
  const selectedCodes = filterOfferedCodes(field.state.value, categories);
  const count = selectedCodes.length;
  const isLimited = limit !== null && limit < categories.length;
  const countLabel = isLimited
    ? t('entries.form.chosenOfLimit', { count, limit })
    : t('entries.form.chosenCount', { count });

  return (
    <TitledSection title={t('entries.form.categories')} action={{ label: countLabel }}>
      <FormField>
        <ListGroup>
          {categories.map((category) => {
            const isSelected = selectedCodes.includes(category.code);
            return (
              <CategoryRow
                key={category.code}
                category={category}
                isSelected={isSelected}
                disabled={!isSelected && isLimited && count >= limit}
                onChange={field.handleChange}
              />
            );
          })}
        </ListGroup>
      </FormField>
    </TitledSection>
  );
}

type RowProps = {
  category: Category;
  isSelected: boolean;
  disabled: boolean;
  onChange: (updateCodes: (codes: string[]) => string[]) => void;
};

const CategoryRow = memo(function CategoryRow({
  category,
  isSelected,
  disabled,
  onChange,
}: RowProps): ReactElement {
  const toggleCode = (codes: string[]): string[] =>
    isSelected ? codes.filter((code) => code !== category.code) : [...codes, category.code];

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      disabled={disabled}
      leading={<SelectionMark isSelected={isSelected} />}
      title={getCategoryName(category)}
      subtitle={formatDobRange(category)}
      onPress={() => onChange(toggleCode)}
    />
  );
});
