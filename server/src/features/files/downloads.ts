import type { Dependencies } from '../../dependencies.js';
import { getFileContent } from './queries.js';
import type { DownloadQuery } from './schemas.js';
import { assertValidSignature } from './signedUrls.js';

export type FileContent = { name: string; contentType: string; content: Buffer };

/** The signature in `query` authorizes the read. */
export function readFileContent(
  dependencies: Dependencies,
  fileId: string,
  query: DownloadQuery,
): Promise<FileContent> {
  assertValidSignature(dependencies, fileId, query);
  return getFileContent(dependencies.pool, fileId, query.variant);
}
