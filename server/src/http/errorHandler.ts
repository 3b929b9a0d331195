import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

import { isDatabaseUnavailable, isLockTimeout } from '../database/connectionErrors.js';
import { ERROR_CATALOG, isErrorCode } from '../locales/errors/index.js';
import type { Language } from '../locales/language.js';
import { RequestError } from './RequestError.js';
import { getRequestLanguage } from './requestLanguage.js';

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });

type ErrorBody = z.infer<typeof errorBodySchema>;

const UNIQUE_VIOLATION = '23505';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, req, res, _next) => {
    if (res.headersSent) {
      // A client that disconnects during a download is no fault of the server.
      if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        logger.error({ requestId: req.requestId, err: error }, 'Response was interrupted');
      }
      res.destroy();
      return;
    }
    const language = getRequestLanguage(req);

    if (error instanceof z.ZodError) {
      res.status(400).json(buildValidationErrorBody(error, language));
      return;
    }

    const requestError = convertToRequestError(error);
    if (requestError !== error && ERROR_CATALOG[requestError.code].status >= 500) {
      logger.error({ requestId: req.requestId, err: error }, 'Unhandled request error');
    }

    const { field, retryAfterSeconds } = requestError.options;
    if (retryAfterSeconds) res.set('Retry-After', String(retryAfterSeconds));
    const message = requestError.getLocalizedMessage(language);
    const body: ErrorBody = { code: requestError.code, message };
    if (field) body.fieldErrors = { [field]: message };
    res.status(ERROR_CATALOG[requestError.code].status).json(body);
  };
}

function convertToRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION)
    return convertUniqueViolation(error);

  if (isDatabaseUnavailable(error) || isLockTimeout(error)) return new RequestError('service_unavailable');

  // Express and its body parsers throw http-errors objects.
  const { status, limit } = error as { status?: number; limit?: number };
  if (status === 413 && limit) {
    return new RequestError('body_too_large', { parameters: { limit: formatByteCount(limit) } });
  }
  if (status && status < 500) return new RequestError('malformed_request');
  return new RequestError('internal_error');
}

function convertUniqueViolation({ constraint }: pg.DatabaseError): RequestError {
  if (constraint === 'districts_name_key') return new RequestError('district_name_taken', { field: 'name' });
  if (constraint === 'clubs_name_key') return new RequestError('club_name_taken', { field: 'name' });
  if (constraint === 'users_phone_key' || constraint === 'users_email_key') {
    return new RequestError('contact_taken', { field: 'contact' });
  }
  if (constraint === 'transfers_reference_key')
    return new RequestError('reference_taken', { field: 'reference' });
  // Concurrent create requests with one client-generated ID both pass assertNotCreated.
  return new RequestError(constraint?.endsWith('_pkey') ? 'already_created' : 'internal_error');
}

function formatByteCount(byteCount: number): string {
  const kilobyteCount = byteCount / 1024;
  return kilobyteCount < 1024 ? `${kilobyteCount} KB` : `${kilobyteCount / 1024} MB`;
}

function buildValidationErrorBody(error: z.ZodError, language: Language): ErrorBody {
  const fieldErrors: Record<string, string> = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= convertIssue(issue).getLocalizedMessage(language);
  }
  return { code: 'invalid_input', message: ERROR_CATALOG.invalid_input[language], fieldErrors };
}

/** A schema selects a catalog message by using its code as the zod message. */
function convertIssue(issue: z.core.$ZodIssue): RequestError {
  if (isErrorCode(issue.message)) {
    return new RequestError(issue.message, { parameters: issue.code === 'custom' ? issue.params : {} });
  }
  if (issue.code === 'too_big') {
    return new RequestError('field_too_large', { parameters: { limit: Number(issue.maximum) } });
  }
  if (issue.code === 'too_small') {
    return new RequestError('field_too_small', { parameters: { limit: Number(issue.minimum) } });
  }
  return new RequestError('field_invalid');
}

z.config({ customError: (issue) => (issue.input === undefined ? 'field_required' : undefined) });
