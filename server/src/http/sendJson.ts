import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import type { Request, Response } from 'express';

// A shorter body fits in one TCP segment.
const MIN_COMPRESSED_LENGTH = 1400;

// At these levels a page of 20 rows takes about 0.1 ms. The zlib streams of Express's compression middleware cost
// five times that, a third of a list's throughput.
const COMPRESSORS: Record<string, (text: string) => Buffer> = {
  br: (text) => brotliCompressSync(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } }),
  gzip: (text) => gzipSync(text, { level: constants.Z_BEST_SPEED }),
};

/** Sends `body` in an encoding that `req` accepts. */
export function sendJson(req: Request, res: Response, body: unknown): void {
  const text = JSON.stringify(body);
  const encoding = text.length >= MIN_COMPRESSED_LENGTH && req.acceptsEncodings(Object.keys(COMPRESSORS));
  const compress = encoding && COMPRESSORS[encoding];

  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.vary('Accept-Encoding');
  if (compress) res.setHeader('Content-Encoding', encoding);
  res.end(compress ? compress(text) : text);
}
