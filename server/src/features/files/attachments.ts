import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { convertToJpeg, detectContentType, isImageContentType, PDF_CONTENT_TYPE } from './images.js';
import { type FileMetadata, insertFile, listAttachmentFiles } from './queries.js';
import type { Attachment } from './schemas.js';
import { buildFileUrl, type UrlSigner } from './signedUrls.js';

// Keeps the print of a photographed A4 page legible.
const MAX_PAGE_EDGE_PIXELS = 2600;

export async function uploadAttachment(
  dependencies: Dependencies,
  user: SessionUser,
  name: string,
  content: Buffer,
): Promise<Attachment> {
  const contentType = await detectContentType(content);
  const isPdf = contentType === PDF_CONTENT_TYPE;
  if (!isPdf && !isImageContentType(contentType)) throw new RequestError('attachment_type_unsupported');

  const file = await insertFile(dependencies.pool, {
    uploaderId: user.id,
    purpose: 'attachment',
    name: isPdf ? name : name.replace(/\.png$/i, '.jpg'),
    contentType: isPdf ? PDF_CONTENT_TYPE : 'image/jpeg',
    content: isPdf ? content : await convertToJpeg(content, MAX_PAGE_EDGE_PIXELS),
    createdAt: dependencies.clock.getCurrentTime(),
  });
  return describeFile(dependencies, file);
}

/** Refuses a file ID in `sources` that `user` did not upload, unless the record holds it in `storedSources`. */
export async function assertAttachable(
  database: Queryable,
  user: SessionUser,
  { sources, storedSources, field }: { sources: string[]; storedSources: string[]; field: string },
): Promise<void> {
  const addedFileIds = sources.filter((source) => !isLink(source) && !storedSources.includes(source));
  const files = await listAttachmentFiles(database, addedFileIds);
  if (files.filter((file) => file.uploaderId === user.id).length !== addedFileIds.length) {
    throw new RequestError('attachment_unavailable', { field });
  }
}

/** Call it only for a record that the user may read: the result holds signed URLs. */
export async function describeAttachments(
  signer: UrlSigner,
  database: Queryable,
  sources: string[],
): Promise<Attachment[]> {
  if (sources.length === 0) return [];
  const files = await listAttachmentFiles(
    database,
    sources.filter((source) => !isLink(source)),
  );

  return sources.flatMap((source) => {
    if (isLink(source))
      return { source, name: new URL(source).hostname, type: 'link', byteCount: null, url: source };
    return files.filter((file) => file.id === source).map((file) => describeFile(signer, file));
  });
}

function isLink(source: string): boolean {
  return source.startsWith('https:');
}

function describeFile(signer: UrlSigner, { id, name, contentType, byteCount }: FileMetadata): Attachment {
  const type = contentType === PDF_CONTENT_TYPE ? 'pdf' : 'image';
  return { source: id, name, type, byteCount, url: buildFileUrl(signer, id, 'original') };
}
