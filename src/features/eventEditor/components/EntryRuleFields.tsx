import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import { createIntegerValidator } from '@/core/forms/integerFields';
import { withForm } from '@/core/forms/useAppForm';
import { TitledSection } from '@/shared/components/SectionHeading';

import { MAX_CATEGORY_COUNT } from '../categories';
import { EMPTY_EVENT_VALUES } from '../eventFormValues';
import { validateFee } from '../feeField';

const validateCategoryLimit = createIntegerValidator(1, MAX_CATEGORY_COUNT, { isOptional: true });

export const EntryRuleFields = withForm({
  defaultValues: EMPTY_EVENT_VALUES,
  render: function EntryRuleFields({ form }) {
    const { t } = useTranslation();
    const isPaymentDisabled = useConfigQuery().data?.isPaymentEnabled === false;

    return (
      <TitledSection hasFields title={t('eventEditor.manage.entries')}>
        <form.AppField name="feeRupees" validators={{ onDynamic: validateFee }}>
          {(field) => (
            <field.FormTextInput
              label={t('eventEditor.fields.feeRupees')}
              hint={t(isPaymentDisabled ? 'eventEditor.form.paymentsOffHint' : 'eventEditor.form.feeHint')}
              icon={IndianRupee}
              inputMode="decimal"
              isOptional
            />
          )}
        </form.AppField>
        <form.AppField name="maxCategoriesPerEntry" validators={{ onDynamic: validateCategoryLimit }}>
          {(field) => (
            <field.FormTextInput
              label={t('eventEditor.fields.maxCategoriesPerEntry')}
              hint={t('eventEditor.form.categoryLimitHint')}
              inputMode="numeric"
              isOptional
            />
          )}
        </form.AppField>
      </TitledSection>
    );
  },
});
