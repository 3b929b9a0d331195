import { useStore } from '@tanstack/react-form';
import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';

import { useFormContext } from './formContexts';
import { markFormSaved } from './savedForms';
import type { FormError } from './useFormSubmission';

type ButtonProps = Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'icon' | 'requiresConnection'
> & {
  /** Indicates that a field is invalid, for a form whose fields can be scrolled out of view. */
  hasErrorSummary?: boolean;
};

/** Submits the form, and shows the error that belongs to no field. */
export function SubmitButton({ hasErrorSummary, ...buttonProps }: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const hasFieldError = useStore(form.store, (state) => !state.isFieldsValid);
  const formError = useStore(form.store, (state) => state.errorMap.onServer as FormError | undefined);
  const errorMessage =
    formError?.message ?? (hasErrorSummary && hasFieldError ? t('common.form.invalid') : undefined);
  const recordPath = formError?.recordPath;

  const openRecord = (path: Href): void => {
    markFormSaved(form);
    router.replace(path);
  };

  return (
    <>
      {errorMessage ? (
        <InlineAlert
          message={errorMessage}
          action={
            recordPath
              ? { label: t('common.form.openSaved'), onPress: () => openRecord(recordPath) }
              : undefined
          }
        />
      ) : null}
      <Button
        requiresConnection
        {...buttonProps}
        isLoading={isSubmitting}
        onPress={() => void form.handleSubmit()}
      />
    </>
  );
}

export function SubmitBar({ hint, ...buttonProps }: ButtonProps & { hint?: string }): ReactElement {
  return (
    <ActionBar hint={hint}>
      <SubmitButton hasErrorSummary {...buttonProps} />
    </ActionBar>
  );
}
