import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { withForm } from '@/core/forms/useAppForm';
import { validateRequired } from '@/core/forms/validators';
import { TitledSection } from '@/shared/components/SectionHeading';

import { adjustEndDate, EMPTY_EVENT_VALUES } from '../eventFormValues';

export const DateFields = withForm({
  defaultValues: EMPTY_EVENT_VALUES,
  render: function DateFields({ form }) {
    const { t } = useTranslation();
    const startDate = useStore(form.store, (state) => state.values.startDate);
    // The listener runs before the next render, so `startDate` is still the previous first day.
    const updateEndDate = ({ value }: { value: string }): void =>
      form.setFieldValue('endDate', adjustEndDate({ ...form.state.values, startDate }, value));

    return (
      <TitledSection hasFields title={t('eventEditor.form.dates')}>
        <form.AppField
          name="startDate"
          validators={{ onDynamic: validateRequired }}
          listeners={{ onChange: updateEndDate }}
        >
          {(field) => <field.FormDateInput label={t('eventEditor.fields.startDate')} />}
        </form.AppField>
        <form.AppField name="endDate" validators={{ onDynamic: validateRequired }}>
          {(field) => (
            <field.FormDateInput label={t('eventEditor.fields.endDate')} initialValue={startDate} />
          )}
        </form.AppField>
        <form.AppField name="regDeadline" validators={{ onDynamic: validateRequired }}>
          {(field) => (
            <field.FormDateInput label={t('eventEditor.fields.regDeadline')} initialValue={startDate} />
          )}
        </form.AppField>
        <form.AppField name="deadlineTime">
          {(field) => (
            <field.FormDateInput
              mode="time"
              label={t('eventEditor.fields.deadlineTime')}
              hint={t('eventEditor.form.deadlineHint')}
            />
          )}
        </form.AppField>
      </TitledSection>
    );
  },
});
