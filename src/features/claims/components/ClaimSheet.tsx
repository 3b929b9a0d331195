import { useStore } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/core/api/ApiError';
import { getErrorMessage, INLINE_ERROR } from '@/core/api/queryClient';
import type { Claim } from '@/core/api/types';
import { NoticeSheet } from '@/core/components/RecordSheet';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateRequired } from '@/core/forms/validators';
import { DobInput, isMinor } from '@/features/skaters';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { joinDetails } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';

import { claimSkater, declineClaim } from '../api';

const DEFAULT_VALUES = { dob: '', hasGuardianConsent: false };

type Props = { claim: Claim; onClose: () => void };

export function ClaimSheet({ claim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isDeclining, setIsDeclining] = useState(false);
  const [finalRefusal, setFinalRefusal] = useState<string>();
  const onSubmit = useFormSubmission({
    mutationFn: (values: typeof DEFAULT_VALUES) =>
      claimSkater(claim.id, values).catch((error: unknown) => {
        if (hasErrorCode(error, 'claim_detached')) setFinalRefusal(getErrorMessage(error));
        if (hasErrorCode(error, 'not_found'))
          setFinalRefusal(t('claims.withdrawn', { clubName: claim.clubName }));
        throw error;
      }),
    onSuccess: ({ fullName }) => {
      onClose();
      showToast(t('skaters.saved.title', { name: fullName }));
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: DEFAULT_VALUES, onSubmit });
  const isSkaterMinor = useStore(form.store, (state) => isMinor(state.values.dob));
  const title = joinDetails([claim.initials, claim.clubName]);

  if (finalRefusal) return <NoticeSheet title={title} message={finalRefusal} onClose={onClose} />;
  if (isDeclining) return <DeclineSheet claim={claim} onClose={onClose} />;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollContent>
        <form.AppField name="dob" validators={{ onDynamic: validateRequired }}>
          {() => <DobInput hint={t('claims.dobHint')} />}
        </form.AppField>
        {isSkaterMinor && (
          <form.AppField
            name="hasGuardianConsent"
            validators={{ onDynamic: ({ value }) => (value ? undefined : t('skaters.form.consentRequired')) }}
          >
            {(field) => (
              <field.FormCheckbox label={t('skaters.form.consent')} hint={t('skaters.form.consentHint')} />
            )}
          </form.AppField>
        )}
      </ScrollContent>
      <ActionBar>
        <form.AppForm>
          <form.SubmitButton label={t('claims.confirm')} />
        </form.AppForm>
        <Button
          variant="link"
          requiresConnection
          label={t('claims.decline.action')}
          onPress={() => setIsDeclining(true)}
        />
      </ActionBar>
    </BottomSheet>
  );
}

function DeclineSheet({ claim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: () => declineClaim(claim.id),
    onSuccess: () => {
      onClose();
      showToast(t('claims.decline.done'));
    },
    meta: INLINE_ERROR,
  });

  return (
    <ConfirmationSheet
      title={t('claims.decline.title', { initials: claim.initials })}
      message={t('claims.decline.message', { clubName: claim.clubName })}
      confirmLabel={t('claims.decline.action')}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
