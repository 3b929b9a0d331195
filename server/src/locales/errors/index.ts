import { accountErrors } from './accounts.js';
import { associationErrors } from './association.js';
import { entryErrors } from './entries.js';
import { eventErrors } from './events.js';
import { fieldErrors } from './fields.js';
import { fileErrors } from './files.js';
import { requestErrors } from './requests.js';
import { skaterErrors } from './skaters.js';

/** Every error that the API returns: its HTTP status and its message in each language. */
export const ERROR_CATALOG = {
  ...accountErrors,
  ...associationErrors,
  ...entryErrors,
  ...eventErrors,
  ...fieldErrors,
  ...fileErrors,
  ...requestErrors,
  ...skaterErrors,
};

export type ErrorCode = keyof typeof ERROR_CATALOG;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(ERROR_CATALOG, value);
}
