import { i18n } from '@/core/i18n/i18n';
import { convertKannadaDigits, formatRupees } from '@/shared/formatting/numbers';

const MAX_FEE_PAISE = 10_000_000;
// A comma only groups digits, so "99,50" is refused instead of being read as ₹9,950.
const RUPEES_PATTERN =
  /^(?:₹|Rs\.?|INR|ರೂ\.?)?\s*(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{1,2}))?\s*(?:\/[-=]?)?$/i;

/** Returns the paise of an amount typed in rupees, 0 for blank text, or `undefined` for anything else. */
export function parseFee(text: string): number | undefined {
  const [, rupees, fraction = ''] = RUPEES_PATTERN.exec(convertKannadaDigits(text).trim() || '0') ?? [];
  return rupees === undefined ? undefined : Number(rupees.replaceAll(',', '') + fraction.padEnd(2, '0'));
}

export function formatFeeInput(amountPaise: number): string {
  return amountPaise === 0 ? '' : formatRupees(amountPaise).replace('₹', '');
}

export function validateFee({ value }: { value: string }): string | undefined {
  const amountPaise = parseFee(value);
  if (amountPaise === undefined) return i18n.t('eventEditor.form.feeInvalid');
  if (amountPaise <= MAX_FEE_PAISE) return undefined;
  return i18n.t('eventEditor.form.feeTooHigh', { limit: formatRupees(MAX_FEE_PAISE) });
}
