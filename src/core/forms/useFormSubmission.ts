import type { AnyFormApi } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import type { Href } from 'expo-router';

import { markFormSaved } from './savedForms';
import { AlreadyCreatedError } from '../api/AlreadyCreatedError';
import { ApiError } from '../api/ApiError';
import { getErrorMessage, INLINE_ERROR } from '../api/queryClient';

/** The error that is shown above the submit button. */
export type FormError = { message: string; recordPath?: Href };

type Submission<Values> = { value: Values; formApi: AnyFormApi };

type Options<Values, Result> = {
  mutationFn: (values: Values) => Promise<Result>;
  onSuccess?: (result: Result, values: Values) => void;
};

/** Returns a form's `onSubmit`. A failure keeps the input, and shows each error beside its field. */
export function useFormSubmission<Values, Result>({
  mutationFn,
  onSuccess,
}: Options<Values, Result>): (submission: Submission<Values>) => Promise<void> {
  const { mutateAsync } = useMutation({
    mutationFn: ({ value }: Submission<Values>) => mutationFn(value),
    onSuccess: (result, { value, formApi }) => {
      markFormSaved(formApi);
      onSuccess?.(result, value);
    },
    meta: INLINE_ERROR,
  });

  return async (submission) => {
    await mutateAsync(submission).catch((error: unknown) => showServerError(submission.formApi, error));
  };
}

/** An error that belongs to no mounted field is shown above the submit button. */
function showServerError(formApi: AnyFormApi, error: unknown): void {
  const fields: Record<string, string> = {};
  const formMessages: string[] = [];
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});

  for (const [path, message] of fieldErrors) {
    const [fieldName = path] = path.split('.');
    if (formApi.getFieldInfo(fieldName).instance) fields[fieldName] ??= message;
    else formMessages.push(message);
  }
  const message = fieldErrors.length > 0 ? formMessages[0] : getErrorMessage(error);
  formApi.setErrorMap({ onServer: { form: buildFormError(error, message), fields } });
}

function buildFormError(error: unknown, message: string | undefined): FormError | undefined {
  if (error instanceof AlreadyCreatedError) return { message: error.message, recordPath: error.recordPath };
  return message ? { message } : undefined;
}
