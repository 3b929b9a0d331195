import { createFormHook, revalidateLogic } from '@tanstack/react-form';

import { FormCheckbox } from './FormCheckbox';
import { FormChoiceChips, FormMultiChoiceChips } from './FormChoiceChips';
import { fieldContext, formContext } from './formContexts';
import { FormDateInput } from './FormDateInput';
import { FormSelect } from './FormSelect';
import { FormTextInput } from './FormTextInput';
import { SubmitBar, SubmitButton } from './SubmitBar';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

export const { useAppForm, withFieldGroup, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    FormCheckbox,
    FormChoiceChips,
    FormDateInput,
    FormMultiChoiceChips,
    FormSelect,
    FormTextInput,
  },
  formComponents: { SubmitBar, SubmitButton, UnsavedChangesGuard },
});

/** `onDynamic` validators run on submit, then on each change. The submit button stays enabled, to show why. */
export const FORM_OPTIONS = { validationLogic: revalidateLogic(), canSubmitWhenInvalid: true };
