import { useStore } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund, RefundMethod } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createLengthValidator } from '@/core/forms/validators';
import { ActionBar } from '@/shared/components/ActionBar';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatRupees } from '@/shared/formatting/numbers';
import { showToast } from '@/shared/state/toastStore';

import { OptionRows } from './OptionRows';
import { RefundDetails } from './RefundDetails';
import { isReferenceUsed, processRefund } from '../api';

type Values = { method: RefundMethod; bankReference: string };
type Props = { refund: Refund; onProcessed: () => void };

const validateBankReference = createLengthValidator(4, 60);

export function RefundForm({ refund, onProcessed }: Props): ReactElement {
  const { t } = useTranslation();
  const amount = formatRupees(refund.amountPaise);
  const [methods] = useState(refund.allowedMethods);
  const [repeatedReference, setRepeatedReference] = useState<string>();

  /** Returns `undefined` after it warns of a repeated reference, which a second submission then records. */
  const submitRefund = async ({ method, bankReference }: Values): Promise<Refund | undefined> => {
    if (method !== 'bank_transfer')
      return processRefund(refund.id, method === 'cash' ? { isCash: true } : {});
    if (bankReference === repeatedReference || !(await isReferenceUsed(refund.id, bankReference))) {
      return processRefund(refund.id, { bankReference });
    }
    setRepeatedReference(bankReference);
    return undefined;
  };
  const onSubmit = useFormSubmission({
    mutationFn: submitRefund,
    onSuccess: (result) => {
      if (!result) return;
      onProcessed();
      showToast(t(result.status === 'refunded' ? 'refunds.refunded' : 'refunds.sent', { amount }));
    },
  });
  const defaultValues: Values = { method: methods[0] ?? 'bank_transfer', bankReference: '' };
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });
  const { method, bankReference } = useStore(form.store, (state) => state.values);
  const hasWarning = method === 'bank_transfer' && bankReference === repeatedReference;

  return (
    <>
      <ScrollContent isPinnedToEnd={hasWarning}>
        {refund.isRefusedByProvider && (
          <InlineAlert title={t('refunds.refused.title')} message={t('refunds.refused.message')} />
        )}
        <RefundDetails refund={refund} />
        <OptionRows
          options={methods.map((value) => ({
            value,
            title: t(`refunds.methods.${value}.title`),
            description: t(`refunds.methods.${value}.description`),
          }))}
          selectedValue={method}
          onChange={(value) => form.setFieldValue('method', value)}
        />
        {hasWarning && (
          <InlineAlert
            tone="warning"
            title={t('refunds.repeatedReference.title')}
            message={t('refunds.repeatedReference.message')}
          />
        )}
      </ScrollContent>
      {/* The field is in the action bar so that it stays above the keyboard on a small phone. */}
      <ActionBar hint={method === 'bank_transfer' ? undefined : t('refunds.irreversible')}>
        {method === 'bank_transfer' && (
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
          <form.SubmitButton
            label={
              hasWarning
                ? t('refunds.repeatedReference.action')
                : t(`refunds.methods.${method}.action`, { amount })
            }
          />
        </form.AppForm>
      </ActionBar>
    </>
  );
}
