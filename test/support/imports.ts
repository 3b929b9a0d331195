import { press } from './interactions';
import { buildPickResult } from './pickedFiles';

export const SKATER_HEADER = 'Skater Name,D.O.B,Sex,Club Name,Mobile No.';

/** Picks a CSV file of `lines`. */
export async function chooseSpreadsheet(phone, lines: string[], buttonName = 'Choose a file') {
  const bytes = new TextEncoder().encode(lines.join('\n'));
  phone.services.fileService.pickSpreadsheet.mockResolvedValue(buildPickResult(bytes));
  await press(buttonName);
}

export async function importSkaters(buttonName: string) {
  await press(buttonName);
  await press('Declare and import');
}
