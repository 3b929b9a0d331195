import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateRequired } from '@/core/forms/validators';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatUpiReference } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';

import { ReferenceInput } from './ReferenceInput';
import { correctReference } from '../api';

type Props = { transfer: { id: string; reference: string }; onClose: () => void };

export function ReferenceSheet({ transfer, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: (values: { reference: string }) => correctReference(transfer.id, values),
    onSuccess: () => {
      onClose();
      showToast(t('common.saved'));
    },
  });
  const defaultValues = { reference: formatUpiReference(transfer.reference) };
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <BottomSheet title={t('payments.transfer.correct')} onClose={onClose}>
      <ScrollContent>
        <form.AppField name="reference" validators={{ onDynamic: validateRequired }}>
          {() => <ReferenceInput />}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('payments.transfer.saveReference')} hasErrorSummary={false} />
      </form.AppForm>
    </BottomSheet>
  );
}
