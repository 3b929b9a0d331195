/** Field validators for `onDynamic`. They repeat the server's field limits; business rules stay on the server. */
import { i18n } from '../i18n/i18n';

type Validator<Value> = (field: { value: Value }) => string | undefined;

export const validateRequired: Validator<string | unknown[] | null | undefined> = ({ value }) =>
  (typeof value === 'string' ? value.trim() : value)?.length ? undefined : i18n.t('common.form.required');

export function createLengthValidator(
  minLength: number,
  maxLength: number,
  { isOptional = false } = {},
): Validator<string> {
  return ({ value }) => {
    const characterCount = [...value.trim()].length;
    if (characterCount === 0 && isOptional) return undefined;
    if (characterCount === 0) return i18n.t('common.form.required');
    if (characterCount >= minLength && characterCount <= maxLength) return undefined;
    return i18n.t(minLength > 1 ? 'common.form.length' : 'common.form.maxLength', { minLength, maxLength });
  };
}

export const validateName = createLengthValidator(2, 80);

export const validateOptionalName = createLengthValidator(2, 80, { isOptional: true });

export const validateReason: Validator<string> = (field) =>
  createLengthValidator(5, 300)(field) && i18n.t('common.form.reasonRequired');
