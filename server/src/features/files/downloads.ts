import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import type { Dependencies } from '../../dependencies.js';
import { getFileChunk, getStoredFile, type StoredFile } from './queries.js';
import type { DownloadQuery } from './schemas.js';
import { assertValidSignature } from './signedUrls.js';

const CHUNK_BYTE_COUNT = 256 * 1024;
// 32 MB: three attachments of the largest size.
const MAX_CACHED_CHUNK_COUNT = 128;
// Leaves the other pool connections to the API.
const MAX_CONCURRENT_CHUNK_QUERIES = 2;

export type FileDownload = Omit<StoredFile, 'content'> & { chunks: Buffer[] | AsyncIterable<Buffer> };

/** The signature in `query` authorizes the read. */
type FileReader = (fileId: string, query: DownloadQuery) => Promise<FileDownload>;

/**
 * A download holds one chunk at a time and no connection, however slow its client. Downloads of one file share its
 * chunks, which is safe because a file's content never changes.
 */
export function createFileReader(dependencies: Dependencies): FileReader {
  const { pool } = dependencies;
  const limitQueries = pLimit(MAX_CONCURRENT_CHUNK_QUERIES);
  const chunkCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    max: MAX_CACHED_CHUNK_COUNT,
    fetchMethod: (_key, _staleChunk, { context: queryChunk }) => limitQueries(queryChunk),
    // An eviction must not fail the downloads that wait for the chunk.
    ignoreFetchAbort: true,
  });

  return async (fileId, query) => {
    assertValidSignature(dependencies, fileId, query);
    const { variant } = query;
    const { content, ...file } = await getStoredFile(pool, fileId, variant, CHUNK_BYTE_COUNT);

    async function* readChunks(): AsyncIterable<Buffer> {
      for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
        yield await chunkCache.forceFetch(`${fileId} ${variant} ${offset}`, {
          context: () => getFileChunk(pool, fileId, variant, { offset, byteCount: CHUNK_BYTE_COUNT }),
        });
      }
    }
    return { ...file, chunks: content ? [content] : readChunks() };
  };
}
