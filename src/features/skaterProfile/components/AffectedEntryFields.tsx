import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AffectedEntry } from '@/core/api/types';
import { withForm } from '@/core/forms/useAppForm';
import { CategoryField, filterOfferedCodes, formatCategoryLines } from '@/features/entries';
import { InlineAlert } from '@/shared/components/InlineAlert';

import { EMPTY_CORRECTION } from '../correctionValues';

/** Asks for the new categories, or the cancellation, of an entry that the correction makes ineligible. */
export const AffectedEntryFields = withForm({
  defaultValues: EMPTY_CORRECTION,
  props: {} as { entry: AffectedEntry },
  render: function AffectedEntryFields({ form, entry }): ReactElement {
    const { t } = useTranslation();
    const { id, eventTitle, currentCategories, eligibleCategories, maxCategoriesPerEntry } = entry;
    const isCancelled = useStore(form.store, (state) => state.values.isCancelled[id]);
    const hasCategories = eligibleCategories.length > 0;

    const validateCodes = ({ value }: { value: string[] }): string | undefined =>
      filterOfferedCodes(value, eligibleCategories).length > 0
        ? undefined
        : t('skaters.correction.choiceRequired');
    const validateCancellation = ({ value }: { value: boolean }): string | undefined =>
      value || hasCategories ? undefined : t('skaters.correction.cancellationRequired');

    return (
      <>
        <InlineAlert
          tone="warning"
          title={eventTitle}
          message={t('skaters.correction.ineligible', { categories: formatCategoryLines(currentCategories) })}
        />
        {hasCategories && !isCancelled && (
          <form.AppField
            name={`categoryCodes.${id}`}
            defaultValue={[]}
            validators={{ onDynamic: validateCodes }}
          >
            {() => <CategoryField categories={eligibleCategories} limit={maxCategoriesPerEntry} />}
          </form.AppField>
        )}
        <form.AppField
          name={`isCancelled.${id}`}
          defaultValue={false}
          validators={{ onDynamic: validateCancellation }}
        >
          {(field) => (
            <field.FormCheckbox
              label={t('skaters.correction.cancel')}
              hint={t('skaters.correction.cancelHint')}
            />
          )}
        </form.AppField>
      </>
    );
  },
});
