import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator } from '@/core/forms/validators';
import { ActionBar } from '@/shared/components/ActionBar';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { formatRupees } from '@/shared/formatting/numbers';
import { showToast } from '@/shared/state/toastStore';

import { RefundDetails } from './RefundDetails';
import { processRefund } from '../api';
import { listRefundMethods, type RefundMethod } from '../refundMethods';

type Values = { method: RefundMethod; bankReference: string };
type Props = { refund: Refund; isPaymentEnabled: boolean; onProcessed: () => void };

const validateBankReference = createLengthValidator(4, 60);

export function RefundForm({ refund, isPaymentEnabled, onProcessed }: Props): ReactElement {
  const { t } = useTranslation();
  const amount = formatRupees(refund.amountPaise);
  const methods = listRefundMethods(refund, isPaymentEnabled);
  const onSubmit = useFormSubmission({
    mutationFn: ({ method, bankReference }: Values) =>
      processRefund(refund.id, method === 'bankTransfer' ? bankReference : undefined),
    onSuccess: ({ status }) => {
      onProcessed();
      showToast(t(status === 'refunded' ? 'refunds.refunded' : 'refunds.sent', { amount }));
    },
  });
  const defaultValues: Values = { method: methods[0], bankReference: '' };
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });
  const selectedMethod = useStore(form.store, (state) => state.values.method);

  return (
    <>
      <ScrollContent>
        {refund.isRefusedByProvider && (
          <InlineAlert title={t('refunds.refused.title')} message={t('refunds.refused.message')} />
        )}
        <RefundDetails refund={refund} />
        <ListGroup>
          {methods.map((method) => (
            <ListRow
              key={method}
              role="radio"
              aria-checked={method === selectedMethod}
              leading={<SelectionMark shape="radio" isSelected={method === selectedMethod} />}
              title={t(`refunds.methods.${method}.title`)}
              subtitle={t(`refunds.methods.${method}.description`)}
              onPress={() => form.setFieldValue('method', method)}
            />
          ))}
        </ListGroup>
      </ScrollContent>
      {/* The field is in the action bar so that it stays above the keyboard on a small phone. */}
      <ActionBar hint={selectedMethod === 'provider' ? t('refunds.irreversible') : undefined}>
        {selectedMethod === 'bankTransfer' && (
          <form.AppField name="bankReference" validators={{ onDynamic: validateBankReference }}>
            {(field) => (
              <field.FormTextInput
                label={t('refunds.bankReference')}
                placeholder={t('refunds.bankReferencePlaceholder')}
                hint={t('refunds.irreversible')}
                autoCapitalize="characters"
                autoCorrect={false}
              />
            )}
          </form.AppField>
        )}
        <form.AppForm>
          <form.SubmitButton label={t(`refunds.methods.${selectedMethod}.action`, { amount })} />
        </form.AppForm>
      </ActionBar>
    </>
  );
}
