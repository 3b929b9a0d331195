import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/core/api/ApiError';
import type { Eligibility, Event } from '@/core/api/types';
import { useRecordCreation } from '@/core/api/useRecordCreation';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { buildPaymentPath } from '@/features/events';
import { Card } from '@/shared/components/Card';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { formatRupees } from '@/shared/formatting/numbers';
import { useIsOffline } from '@/shared/state/connectionStore';
import { showToast } from '@/shared/state/toastStore';

import { CategoryField, filterOfferedCodes } from './CategoryField';
import { StepRow } from './StepRow';
import { createEntry } from '../api';

type Props = {
  event: Event;
  skater: Eligibility;
  header: ReactNode;
  /** Called when an earlier attempt was stored with other categories than the form's. */
  onChangeRefused: () => void;
};
type Values = { categoryCodes: string[] };

/** A skater's only category is already chosen. */
function buildDefaultValues({ categories }: Eligibility): Values {
  return { categoryCodes: categories.length === 1 ? categories.map(({ code }) => code) : [] };
}

/** Key it by skater: the chosen categories and the ID that a retry reuses belong to one skater. */
export function EntryForm({ event, skater, header, onChangeRefused }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const feePaise = event.feeInr;
  const hasFee = feePaise > 0;
  const enterSkater = useRecordCreation<Values>({
    createRecord: (body) =>
      createEntry({ ...body, eventId: event.id, skaterId: skater.skaterId, expectedFeePaise: feePaise }),
    getRecordPath: (id) => `/entries/${id}`,
  });

  const onSubmit = useFormSubmission({
    mutationFn: ({ categoryCodes }: Values) =>
      enterSkater({ categoryCodes: filterOfferedCodes(categoryCodes, skater.categories) }).catch(
        (error: unknown) => {
          if (hasErrorCode(error, 'already_created')) onChangeRefused();
          throw error;
        },
      ),
    onSuccess: (id) => {
      if (hasFee) return router.replace(buildPaymentPath(id));
      showToast(t('entries.form.done'));
      router.replace(`/entries/${id}`);
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: buildDefaultValues(skater), onSubmit });
  const hasCategory = useStore(form.store, ({ values }) => values.categoryCodes.length > 0);
  const feeHint = t(hasFee ? 'entries.form.paidHint' : 'entries.form.freeHint');
  const onlineHint = hasCategory ? feeHint : t('entries.form.categoryHint');

  return (
    <>
      <ScrollContent>
        {header}
        <form.AppField
          name="categoryCodes"
          validators={{
            onDynamic: ({ value }) => (value.length > 0 ? undefined : t('entries.form.categoryRequired')),
          }}
        >
          {() => <CategoryField categories={skater.categories} limit={event.maxCategoriesPerEntry} />}
        </form.AppField>
        <Card>
          <Typography role="heading" weight="bold">
            {t('entries.form.nextSteps')}
          </Typography>
          {hasFee && <StepRow icon={Wallet} label={t('entries.form.payStep')} />}
          <StepRow icon={Users} label={t('entries.form.approvalStep')} />
          <StepRow icon={Ticket} label={t('entries.form.receiptStep')} />
        </Card>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar
          hasErrorSummary={hasCategory}
          hint={isOffline ? t('events.detail.offlineHint') : onlineHint}
          label={
            hasFee
              ? t('entries.form.submitPaid', { amount: formatRupees(feePaise) })
              : t('entries.form.submitFree')
          }
        />
      </form.AppForm>
    </>
  );
}
