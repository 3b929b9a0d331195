import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { withForm } from '@/core/forms/useAppForm';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';

import { CategoriesField } from './CategoriesField';
import { DateFields } from './DateFields';
import { DetailFields } from './DetailFields';
import { EntryRuleFields } from './EntryRuleFields';
import { InformationFields } from './InformationFields';
import { EMPTY_EVENT_VALUES } from '../eventFormValues';

type Props = { submitLabel: string; notice?: string };

/** The one form for district and state events, new, copied or edited. */
export const EventFormContent = withForm({
  defaultValues: EMPTY_EVENT_VALUES,
  props: {} as Props,
  render: function EventFormContent({ form, submitLabel, notice }) {
    const { t } = useTranslation();

    return (
      <>
        <ScrollContent>
          {notice ? <InlineAlert tone="accent" icon={Info} message={notice} /> : null}
          <DetailFields form={form} />
          <DateFields form={form} />
          <TitledSection title={t('eventEditor.fields.categories')}>
            <form.AppField name="categories">{() => <CategoriesField />}</form.AppField>
          </TitledSection>
          <EntryRuleFields form={form} />
          <InformationFields form={form} />
        </ScrollContent>
        <form.AppForm>
          <form.SubmitBar label={submitLabel} />
          <form.UnsavedChangesGuard />
        </form.AppForm>
      </>
    );
  },
});
