export type Direction = 'credit' | 'debit';

/** `direction` is set when the cell itself has a sign, or Cr or Dr. */
export type Amount = { paise: number; direction?: Direction };

const AMOUNT_PATTERN = /^(?<prefix>[-−+(]|[cd]r\.?)?(?<digits>[\d.,]+?)(?<suffix>[-)]|\(?[cd]r\.?\)?)?$/;
// 1,20,000.00 and 1.200,00. Neither accepts 1.200, which could be either.
const DECIMAL_POINT_PATTERN =
  /^(?<rupees>\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(?<fraction>\d{1,2}|\d\d00+))?$/;
const DECIMAL_COMMA_PATTERN = /^(?<rupees>\d+|\d{1,3}(?:\.\d{2,3})*\.\d{3}),(?<fraction>\d{1,2})$/;
const MAX_AMOUNT_LENGTH = 40;

export function parseDirection(text: string): Direction | undefined {
  const word = text.toLowerCase().replace(/[^a-z]/g, '');
  if (/^(c|cr|credit|deposit)$/.test(word)) return 'credit';
  return /^(d|dr|db|debit|withdrawal)$/.test(word) ? 'debit' : undefined;
}

/** An empty cell or a placeholder is zero. Returns `undefined` for any other text that is not an amount. */
export function parseAmount(cell: string): Amount | undefined {
  if (!cell) return { paise: 0 };
  const text = cell.toLowerCase().replace(/[\s'’₹\p{Cf}]|inr|rs\.?|\/-$/gu, '');
  if (/^([-–—]*|n\/?a|nil|null)$/.test(text)) return { paise: 0 };
  if (text.length > MAX_AMOUNT_LENGTH) return undefined;

  const { prefix = '', digits = '', suffix = '' } = AMOUNT_PATTERN.exec(text)?.groups ?? {};
  const groups = (DECIMAL_POINT_PATTERN.exec(digits) ?? DECIMAL_COMMA_PATTERN.exec(digits))?.groups;
  if (!digits || !groups) return undefined;

  const { rupees = '', fraction = '' } = groups;
  const paise = Number(rupees.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0').slice(0, 2));
  if (/^[-−(]$/.test(prefix) || suffix === '-') return { paise, direction: 'debit' };
  return { paise, direction: prefix === '+' ? 'credit' : parseDirection(prefix + suffix) };
}
