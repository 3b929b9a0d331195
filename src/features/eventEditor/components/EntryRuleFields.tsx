import { useStore } from '@tanstack/react-form';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import { createIntegerValidator } from '@/core/forms/integerFields';
import { withForm } from '@/core/forms/useAppForm';
import { TitledSection } from '@/shared/components/SectionHeading';

import { PayeeFields } from './PayeeFields';
import { MAX_CATEGORY_COUNT } from '../categories';
import { EMPTY_EVENT_VALUES } from '../eventFormValues';
import { parseFee, validateFee } from '../feeField';

const FEE_METHODS = ['upi', 'gateway'] as const;

const validateCategoryLimit = createIntegerValidator(1, MAX_CATEGORY_COUNT, { isOptional: true });

export const EntryRuleFields = withForm({
  defaultValues: EMPTY_EVENT_VALUES,
  render: function EntryRuleFields({ form }) {
    const { t } = useTranslation();
    const isPaymentDisabled = useConfigQuery().data?.isPaymentEnabled === false;
    const hasFee = useStore(form.store, ({ values }) => Boolean(parseFee(values.feeRupees)));
    const feeMethod = useStore(form.store, ({ values }) => values.feeMethod);
    const methodHintKey = feeMethod === 'gateway' && isPaymentDisabled ? 'gatewayOff' : feeMethod;

    // Without a gateway, a fee needs a payee and a free event needs none.
    const chooseFeeMethod = ({ value }: { value: string }): void => {
      if (!isPaymentDisabled || form.getFieldValue('payeeUpiId')) return;
      form.setFieldValue('feeMethod', parseFee(value) === 0 ? 'gateway' : 'upi');
    };

    return (
      <TitledSection hasFields title={t('eventEditor.manage.entries')}>
        <form.AppField
          name="feeRupees"
          validators={{ onDynamic: validateFee }}
          listeners={{ onChange: chooseFeeMethod }}
        >
          {(field) => (
            <field.FormTextInput
              label={t('eventEditor.fields.feeRupees')}
              hint={t('eventEditor.form.feeHint')}
              icon={IndianRupee}
              inputMode="decimal"
              isOptional
            />
          )}
        </form.AppField>
        {(hasFee || feeMethod === 'upi') && (
          <form.AppField name="feeMethod">
            {(field) => (
              <field.FormChoiceChips
                label={t('eventEditor.fields.feeMethod')}
                hint={t(`eventEditor.form.feeMethodHints.${methodHintKey}`)}
                options={FEE_METHODS.map((value) => ({
                  value,
                  label: t(`eventEditor.form.feeMethods.${value}`),
                }))}
              />
            )}
          </form.AppField>
        )}
        {feeMethod === 'upi' && <PayeeFields form={form} />}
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
