import { createFormHook, revalidateLogic, type ValidationLogicFn } from '@tanstack/react-form';

import { FormCheckbox } from './FormCheckbox';
import { FormChoiceChips, FormMultiChoiceChips } from './FormChoiceChips';
import { fieldContext, formContext } from './formContexts';
import { FormDateInput } from './FormDateInput';
import { FormSelect } from './FormSelect';
import { FormTextInput } from './FormTextInput';
import { SubmitBar, SubmitButton } from './SubmitBar';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

export const FIELD_COMPONENTS = {
  FormCheckbox,
  FormChoiceChips,
  FormDateInput,
  FormMultiChoiceChips,
  FormSelect,
  FormTextInput,
};

export const { useAppForm, withFieldGroup, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: FIELD_COMPONENTS,
  formComponents: { SubmitBar, SubmitButton, UnsavedChangesGuard },
});

const runDynamicValidation = revalidateLogic();

/** The library clears a field's server error together with its validators, and skips a field that declares none. */
const runValidation: ValidationLogicFn = (props) =>
  runDynamicValidation(
    props.event.fieldName ? { ...props, validators: { onDynamic: undefined, ...props.validators } } : props,
  );

/** `onDynamic` validators run on submit, then on each change. The submit button stays enabled, to show why. */
export const FORM_OPTIONS = { validationLogic: runValidation, canSubmitWhenInvalid: true };
