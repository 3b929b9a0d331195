// en-IN in both languages: kn-IN groups digits as 150,000 instead of 1,50,000.
const integerFormat = new Intl.NumberFormat('en-IN');
const decimalFormat = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

const KANNADA_ZERO_CODE_POINT = 0x0ce6;

export function formatCount(count: number): string {
  return integerFormat.format(count);
}

/** `₹1,800` or `₹99.50` */
export function formatRupees(amountPaise: number): string {
  return `₹${(amountPaise % 100 === 0 ? integerFormat : decimalFormat).format(amountPaise / 100)}`;
}

export function convertKannadaDigits(text: string): string {
  return text.replace(/[೦-೯]/g, (digit) => String(digit.charCodeAt(0) - KANNADA_ZERO_CODE_POINT));
}
