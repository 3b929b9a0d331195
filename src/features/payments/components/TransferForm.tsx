import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checkout, Payee, RequestBody } from '@/core/api/types';
import { useRecordCreation } from '@/core/api/useRecordCreation';
import { eraseDraft } from '@/core/drafts/draftStorage';
import { useScreenDraft } from '@/core/drafts/useScreenDraft';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateRequired } from '@/core/forms/validators';
import {
  EnterAgainButton,
  formatSkaterNames,
  sumFees,
  useCanEnterAgain,
  usePaymentMinutesLeft,
} from '@/features/entries';
import { buildPaymentPath } from '@/features/events';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useIsOffline } from '@/shared/state/connectionStore';

import { AmountDueCard } from './AmountDueCard';
import { PayeeDetails } from './PayeeDetails';
import { ReferenceInput } from './ReferenceInput';
import { SiblingField } from './SiblingField';
import { StepCard } from './StepCard';
import { TransferNotice } from './TransferNotice';
import { correctReference, refetchCheckout, reportTransfer } from '../api';

type Props = { checkout: Checkout; payee: Payee };
type Values = { reference: string; excludedEntryIds: string[] };

const DEFAULT_VALUES: Values = { reference: '', excludedEntryIds: [] };

/** Stays mounted when the entry expires, because the payer can be in their UPI app at that moment. */
export function TransferForm({ checkout: { entry, siblingEntries }, payee }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const listEntries = (excludedEntryIds: string[]): Checkout['entry'][] => [
    entry,
    ...siblingEntries.filter(({ id }) => !excludedEntryIds.includes(id)),
  ];

  const saveTransfer = useRecordCreation<RequestBody<'reportTransfer'>>({
    createRecord: reportTransfer,
    updateRecord: async (id, { reference }) => reference && correctReference(id, { reference }),
    immutableFields: ['entryIds'],
  });
  const onSubmit = useFormSubmission({
    mutationFn: async ({ reference, excludedEntryIds }: Values) => {
      await saveTransfer({ reference, entryIds: listEntries(excludedEntryIds).map(({ id }) => id) });
      await eraseDraft();
      await refetchCheckout(entry.id);
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: DEFAULT_VALUES, onSubmit });
  useScreenDraft(form, buildPaymentPath(entry.id));

  const entries = listEntries(useStore(form.store, ({ values }) => values.excludedEntryIds));
  const amountPaise = sumFees(entries);
  const minutesLeft = usePaymentMinutesLeft(entry);
  const canEnterAgain = useCanEnterAgain(entry);
  const isExpired = minutesLeft === 0;

  return (
    <>
      <ScrollContent>
        <AmountDueCard
          label={formatSkaterNames(entries)}
          amountPaise={amountPaise}
          minutesLeft={minutesLeft}
          message={entry.event.title}
        />
        <TransferNotice entry={entry} isExpired={isExpired} />
        <form.AppField name="excludedEntryIds">
          {() => (
            <SiblingField entry={entry} siblingEntries={siblingEntries} isNextSkaterOffered={!isExpired} />
          )}
        </form.AppField>
        {!isExpired && (
          <StepCard number={1} title={t('payments.transfer.payStep')}>
            <PayeeDetails payee={payee} amountPaise={amountPaise} />
          </StepCard>
        )}
        <StepCard number={isExpired ? undefined : 2} title={t('payments.transfer.referenceStep')}>
          <form.AppField name="reference" validators={{ onDynamic: validateRequired }}>
            {() => <ReferenceInput />}
          </form.AppField>
        </StepCard>
        {isExpired && canEnterAgain && <EnterAgainButton entry={entry} isCompact />}
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar
          label={t(isExpired ? 'entries.alreadyPaid' : 'payments.transfer.submit')}
          hint={t(isOffline ? 'payments.transfer.offlineHint' : 'payments.transfer.submitHint')}
        />
      </form.AppForm>
    </>
  );
}
