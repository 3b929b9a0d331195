import { accountErrors } from './accounts.js';
import { approvalErrors } from './approvals.js';
import { associationErrors } from './association.js';
import { checkInErrors } from './checkIns.js';
import { circularErrors } from './circulars.js';
import { claimErrors } from './claims.js';
import { entryErrors } from './entries.js';
import { entryListErrors } from './entryLists.js';
import { eventErrors } from './events.js';
import { fieldErrors } from './fields.js';
import { fileErrors } from './files.js';
import { importErrors } from './imports.js';
import { paymentErrors } from './payments.js';
import { requestErrors } from './requests.js';
import { skaterErrors } from './skaters.js';
import { spreadsheetErrors } from './spreadsheets.js';
import { transferErrors } from './transfers.js';

/** Every error that the API returns: its HTTP status and its message in each language. */
export const ERROR_CATALOG = {
  ...accountErrors,
  ...approvalErrors,
  ...associationErrors,
  ...checkInErrors,
  ...circularErrors,
  ...claimErrors,
  ...entryErrors,
  ...entryListErrors,
  ...eventErrors,
  ...fieldErrors,
  ...fileErrors,
  ...importErrors,
  ...paymentErrors,
  ...requestErrors,
  ...skaterErrors,
  ...transferErrors,
  ...spreadsheetErrors,
};

export type ErrorCode = keyof typeof ERROR_CATALOG;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(ERROR_CATALOG, value);
}
