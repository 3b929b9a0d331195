import { buildPickResult } from './pickedFiles';

/** Makes the phone's file picker return a statement with one credit per `[reference, rupees]`. */
export function setPickedStatement(phone, credits: [string, number][]) {
  const rows = credits.map(([reference, rupees]) => `02/02/2027,UPI/CR/${reference}/Fee,,${rupees}.00`);
  const bytes = new TextEncoder().encode(['Date,Description,Debit,Credit', ...rows].join('\n'));
  phone.services.fileService.pickSpreadsheet.mockResolvedValue(buildPickResult(bytes));
}
