import express, { type Request, type RequestHandler } from 'express';

export function createJsonBodyParser(limit: string): RequestHandler {
  return express.json({ limit });
}

export const parseJsonBody = createJsonBodyParser('256kb');

/** Reads a body of any content type, up to `limit` (such as `500kb`). */
export function createRawBodyParser(limit: string): RequestHandler {
  return express.raw({ type: () => true, limit });
}

export function getRawBody(req: Request): Buffer {
  return Buffer.isBuffer(req.body) ? req.body : Buffer.alloc(0);
}
