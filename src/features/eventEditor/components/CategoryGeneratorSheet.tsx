import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisciplineOptions } from '@/core/formatting/options';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { AgeGroupsField } from './AgeGroupsField';
import {
  type CategoryFields,
  type CategoryMatrix,
  generateCategories,
  getGenderOptions,
  MAX_CATEGORY_COUNT,
  parseRaces,
} from '../categories';

// Leaves room for the age group and gender within a category name's 100 characters.
const MAX_RACE_LENGTH = 70;

type Props = {
  initialMatrix: CategoryMatrix;
  existingCategories: CategoryFields[];
  /** The caller closes the sheet. */
  onAdd: (categories: CategoryFields[]) => void;
  /** Receives the input so far, for the next `initialMatrix`. */
  onClose: (matrix: CategoryMatrix) => void;
};

export function CategoryGeneratorSheet({
  initialMatrix,
  existingCategories,
  onAdd,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    ...FORM_OPTIONS,
    defaultValues: initialMatrix,
    onSubmit: ({ value }) => onAdd(generateCategories(value, existingCategories)),
  });
  const validateRaces = ({ value }: { value: string }): string | undefined =>
    parseRaces(value).some((race) => [...race].length > MAX_RACE_LENGTH)
      ? t('eventEditor.generator.raceTooLong', { maxLength: MAX_RACE_LENGTH })
      : undefined;

  return (
    <BottomSheet isTall title={t('eventEditor.generator.title')} onClose={() => onClose(form.state.values)}>
      <ScrollContent>
        <form.AppField name="discipline">
          {(field) => (
            <field.FormChoiceChips label={t('events.filters.discipline')} options={getDisciplineOptions()} />
          )}
        </form.AppField>
        <form.AppField name="ageGroups">{() => <AgeGroupsField />}</form.AppField>
        <form.AppField name="genders">
          {(field) => (
            <field.FormMultiChoiceChips
              label={t('eventEditor.categories.gender')}
              options={getGenderOptions()}
            />
          )}
        </form.AppField>
        <form.AppField name="races" validators={{ onDynamic: validateRaces }}>
          {(field) => (
            <field.FormTextInput
              label={t('eventEditor.generator.races')}
              hint={t('eventEditor.generator.racesHint')}
              placeholder={t('eventEditor.generator.racesPlaceholder')}
              isOptional
              multiline
            />
          )}
        </form.AppField>
      </ScrollContent>
      <form.Subscribe selector={(state) => state.values}>
        {(matrix) => (
          <GeneratorActionBar
            matrix={matrix}
            existingCategories={existingCategories}
            onSubmit={() => void form.handleSubmit()}
          />
        )}
      </form.Subscribe>
    </BottomSheet>
  );
}

type ActionBarProps = { matrix: CategoryMatrix; existingCategories: CategoryFields[]; onSubmit: () => void };

function GeneratorActionBar({ matrix, existingCategories, onSubmit }: ActionBarProps): ReactElement {
  const { t } = useTranslation();
  const categories = generateCategories(matrix, existingCategories);

  const findRefusal = (): string | undefined => {
    if (matrix.ageGroups.length === 0 || matrix.genders.length === 0)
      return t('eventEditor.generator.incomplete');
    if (categories.length === 0) return t('eventEditor.generator.nothingNew');
    if (existingCategories.length + categories.length <= MAX_CATEGORY_COUNT) return undefined;
    return t('eventEditor.categories.limit', { limit: MAX_CATEGORY_COUNT });
  };
  const refusal = findRefusal();

  return (
    <ActionBar hint={refusal ?? t('eventEditor.generator.example', { name: categories[0]?.name ?? '' })}>
      <Button
        label={t('eventEditor.generator.add', { count: categories.length })}
        disabled={refusal !== undefined}
        onPress={onSubmit}
      />
    </ActionBar>
  );
}
