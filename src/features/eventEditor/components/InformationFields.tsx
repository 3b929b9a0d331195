import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { withForm } from '@/core/forms/useAppForm';
import { createLengthValidator } from '@/core/forms/validators';
import { FormAttachmentsInput } from '@/features/attachments';
import { TitledSection } from '@/shared/components/SectionHeading';

import { ScheduleField } from './ScheduleField';
import { EMPTY_EVENT_VALUES } from '../eventFormValues';

export const InformationFields = withForm({
  defaultValues: EMPTY_EVENT_VALUES,
  render: function InformationFields({ form }) {
    const { t } = useTranslation();
    const startDate = useStore(form.store, (state) => state.values.startDate);

    return (
      <TitledSection hasFields title={t('eventEditor.form.information')}>
        <form.AppField
          name="description"
          validators={{ onDynamic: createLengthValidator(1, 5000, { isOptional: true }) }}
        >
          {(field) => (
            <field.FormTextInput label={t('eventEditor.fields.description')} isOptional multiline />
          )}
        </form.AppField>
        <form.AppField name="schedule">{() => <ScheduleField startDate={startDate} />}</form.AppField>
        <form.AppField name="documents">
          {() => <FormAttachmentsInput label={t('eventEditor.fields.documents')} />}
        </form.AppField>
      </TitledSection>
    );
  },
});
