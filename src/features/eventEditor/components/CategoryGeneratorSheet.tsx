import { useStore } from '@tanstack/react-form';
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
  AGE_GROUP_PRESET,
  type CategoryFields,
  type CategoryMatrix,
  generateCategories,
  getGenderOptions,
  MAX_CATEGORY_COUNT,
  parseRaces,
} from '../categories';

// Leaves room for the age group and gender within a category name's 100 characters.
const MAX_RACE_LENGTH = 70;

const DEFAULT_MATRIX: CategoryMatrix = {
  discipline: 'speed',
  ageGroups: AGE_GROUP_PRESET,
  genders: ['female', 'male'],
  races: '',
};

type Props = {
  existingCategories: CategoryFields[];
  onAdd: (categories: CategoryFields[]) => void;
  onClose: () => void;
};

export function CategoryGeneratorSheet({ existingCategories, onAdd, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    ...FORM_OPTIONS,
    defaultValues: DEFAULT_MATRIX,
    onSubmit: ({ value }) => {
      onAdd(generateCategories(value, existingCategories));
      onClose();
    },
  });
  const matrix = useStore(form.store, (state) => state.values);
  const categories = generateCategories(matrix, existingCategories);

  const findRefusal = (): string | undefined => {
    if (matrix.ageGroups.length === 0 || matrix.genders.length === 0)
      return t('eventEditor.generator.incomplete');
    if (categories.length === 0) return t('eventEditor.generator.nothingNew');
    if (existingCategories.length + categories.length <= MAX_CATEGORY_COUNT) return undefined;
    return t('eventEditor.categories.limit', { limit: MAX_CATEGORY_COUNT });
  };
  const validateRaces = ({ value }: { value: string }): string | undefined =>
    parseRaces(value).some((race) => [...race].length > MAX_RACE_LENGTH)
      ? t('eventEditor.generator.raceTooLong', { maxLength: MAX_RACE_LENGTH })
      : undefined;
  const refusal = findRefusal();

  return (
    <BottomSheet isTall title={t('eventEditor.generator.title')} onClose={onClose}>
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
      <ActionBar hint={refusal ?? t('eventEditor.generator.example', { name: categories[0]?.name ?? '' })}>
        <Button
          label={t('eventEditor.generator.add', { count: categories.length })}
          disabled={refusal !== undefined}
          onPress={() => void form.handleSubmit()}
        />
      </ActionBar>
    </BottomSheet>
  );
}
