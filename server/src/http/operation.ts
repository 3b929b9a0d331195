import type { z } from 'zod';

/** The contract of one route in openapi.json. Every path parameter is a UUID. */
export type Operation = {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** The route needs no session. */
  isPublic?: true;
  query?: z.ZodObject;
  /** A JSON schema, or the content type of a raw body. */
  body?: z.ZodType | string;
  /** A JSON schema, or the content type of a raw body. Without one the status is 204. */
  response?: z.ZodType | string;
  status?: 201;
};
