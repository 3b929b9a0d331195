import { constants } from 'node:zlib';

import compression from 'compression';
import type { RequestHandler } from 'express';

// Files are compressed already, and a compressor would buffer the event stream.
const COMPRESSED_TYPE_PATTERN = /^(application\/json|text\/csv|text\/html)/;

export const compressResponse: RequestHandler = compression({
  filter: (_req, res) => COMPRESSED_TYPE_PATTERN.test(res.get('Content-Type') ?? ''),
  // A smaller body fits in one TCP segment.
  threshold: 1400,
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
