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

/** Whether the server may have applied the request that failed with `error`. */
export function isOutcomeUnknown(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status === 0 || error.status >= 500;
}

/** Whether `error` means that the record is deleted or outside the user's scope. */
export function isRecordUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

/** Resolves to `undefined` on the refusal `code`, which means that the request's result is already stored. */
export async function ignoreRefusal<Result>(
  request: Promise<Result>,
  code: string,
): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, code)) return undefined;
    throw error;
  }
}
