import type { ErrorBody } from './types';

/** A failed request. `message` is in the user's language, from the server or from the app. */
export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  /** `status` is 0 when no response arrived; `code` is then `offline`, `timeout` or `session_changed`. */
  constructor(
    readonly status: number,
    { code, message, fieldErrors = {} }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
