import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryCategory } from '@/core/api/types';
import { getCategoryName } from '@/core/formatting/categories';
import { getDisciplineOptions } from '@/core/formatting/options';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { createLengthValidator } from '@/core/forms/validators';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { AgeRangeFields, buildAgeRange, EMPTY_AGE_RANGE, parseAgeRange } from './AgeRangeFields';
import { type CategoryFields, getGenderOptions } from '../categories';

type Props = {
  /** Omitted for a new category. */
  category?: EntryCategory;
  onSave: (fields: CategoryFields) => void;
  onClose: () => void;
};

export function CategorySheet({ category, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    ...FORM_OPTIONS,
    defaultValues: {
      name: category ? getCategoryName(category) : '',
      discipline: category?.discipline ?? 'speed',
      ageRange: category ? buildAgeRange(category) : EMPTY_AGE_RANGE,
      gender: category?.gender ?? 'any',
    },
    onSubmit: ({ value: { name, discipline, ageRange, gender } }) => {
      onSave({ name: name.trim(), discipline, ...parseAgeRange(ageRange), gender });
      onClose();
    },
  });

  return (
    <BottomSheet
      title={t(category ? 'eventEditor.categories.edit' : 'eventEditor.categories.addOne')}
      onClose={onClose}
    >
      <ScrollContent>
        <form.AppField name="name" validators={{ onDynamic: createLengthValidator(1, 100) }}>
          {(field) => <field.FormTextInput label={t('eventEditor.categories.name')} autoCapitalize="words" />}
        </form.AppField>
        <AgeRangeFields form={form} fields="ageRange" />
        <form.AppField name="gender">
          {(field) => (
            <field.FormChoiceChips label={t('eventEditor.categories.gender')} options={getGenderOptions()} />
          )}
        </form.AppField>
        <form.AppField name="discipline">
          {(field) => (
            <field.FormChoiceChips label={t('events.filters.discipline')} options={getDisciplineOptions()} />
          )}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.done')} requiresConnection={false} />
      </form.AppForm>
    </BottomSheet>
  );
}
