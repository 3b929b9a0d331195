import { convertKannadaDigits } from '@/shared/formatting/numbers';

import { i18n } from '../i18n/i18n';

/** Returns `undefined` unless `text` consists of digits. */
export function parseInteger(text: string): number | undefined {
  const digits = convertKannadaDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

export function createIntegerValidator(
  minValue: number,
  maxValue: number,
  { isOptional = false } = {},
): (field: { value: string }) => string | undefined {
  return ({ value }) => {
    if (isOptional && !value.trim()) return undefined;
    const integer = parseInteger(value);
    if (integer !== undefined && integer >= minValue && integer <= maxValue) return undefined;
    return i18n.t('common.form.integerRange', { minValue, maxValue });
  };
}
