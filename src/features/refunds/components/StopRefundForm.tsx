import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator } from '@/core/forms/validators';
import { ActionBar } from '@/shared/components/ActionBar';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatRupees } from '@/shared/formatting/numbers';
import { showToast } from '@/shared/state/toastStore';

import { OptionRows } from './OptionRows';
import { ProcessingNotice } from './ProcessingNotice';
import { RefundDetails } from './RefundDetails';
import { stopRefund } from '../api';

const FINDINGS = ['refunded', 'notRefunded'] as const;

type Values = { finding: (typeof FINDINGS)[number]; providerRefundId: string };
type Props = { refund: Refund; onRefunded: () => void };

const defaultValues: Values = { finding: 'refunded', providerRefundId: '' };
const validateRefundId = createLengthValidator(4, 60);

/** Records what the provider's own records show. Without a refund there, the sheet goes on to a bank transfer. */
export function StopRefundForm({ refund, onRefunded }: Props): ReactElement {
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: ({ finding, providerRefundId }: Values) =>
      stopRefund(refund.id, finding === 'refunded' ? { providerRefundId } : {}),
    onSuccess: ({ status }) => {
      if (status !== 'refunded') return;
      onRefunded();
      showToast(t('refunds.refunded', { amount: formatRupees(refund.amountPaise) }));
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });
  const finding = useStore(form.store, (state) => state.values.finding);

  return (
    <>
      <ScrollContent>
        <ProcessingNotice refund={refund} />
        <OptionRows
          options={FINDINGS.map((value) => ({
            value,
            title: t(`refunds.stalled.${value}.title`),
            description: t(`refunds.stalled.${value}.description`),
          }))}
          selectedValue={finding}
          onChange={(value) => form.setFieldValue('finding', value)}
        />
        <RefundDetails refund={refund} />
      </ScrollContent>
      <ActionBar>
        {finding === 'refunded' && (
          <form.AppField name="providerRefundId" validators={{ onDynamic: validateRefundId }}>
            {(field) => (
              <field.FormTextInput
                label={t('refunds.stalled.refundId')}
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
          </form.AppField>
        )}
        <form.AppForm>
          <form.SubmitButton label={t(`refunds.stalled.${finding}.action`)} />
        </form.AppForm>
      </ActionBar>
    </>
  );
}
