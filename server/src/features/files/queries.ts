import sql from 'sql-template-tag';

import { executeStatement, type Queryable, queryRow, queryRows } from '../../database/query.js';
import type { FileVariant } from './schemas.js';

export type FileMetadata = {
  id: string;
  uploaderId: string;
  name: string;
  contentType: string;
  byteCount: number;
};

export type StoredFile = { name: string; contentType: string; byteCount: number; content: Buffer | null };

type NewFile = {
  uploaderId: string;
  purpose: 'attachment' | 'photo';
  name: string;
  contentType: string;
  content: Buffer;
  thumbnail?: Buffer;
  createdAt: Date;
};

const CONTENT_COLUMNS = { original: sql`content`, thumbnail: sql`thumbnail` };

const METADATA_COLUMNS = sql`
  id, uploader_id AS "uploaderId", name, content_type AS "contentType", octet_length(content) AS "byteCount"`;

export function insertFile(database: Queryable, file: NewFile): Promise<FileMetadata> {
  return queryRow<FileMetadata>(
    database,
    sql`
      INSERT INTO files (uploader_id, purpose, name, content_type, content, thumbnail, created_at)
      VALUES (
        ${file.uploaderId}, ${file.purpose}, ${file.name}, ${file.contentType}, ${file.content}, ${file.thumbnail},
        ${file.createdAt}
      )
      RETURNING ${METADATA_COLUMNS}`,
  );
}

export function listAttachmentFiles(database: Queryable, fileIds: string[]): Promise<FileMetadata[]> {
  return queryRows<FileMetadata>(
    database,
    sql`SELECT ${METADATA_COLUMNS} FROM files WHERE id = ANY(${fileIds}) AND purpose = 'attachment'`,
  );
}

/** Includes the content only when it has at most `maxByteCount` bytes. */
export function getStoredFile(
  database: Queryable,
  fileId: string,
  variant: FileVariant,
  maxByteCount: number,
): Promise<StoredFile> {
  const column = CONTENT_COLUMNS[variant];
  return queryRow<StoredFile>(
    database,
    sql`
      SELECT name, content_type AS "contentType", octet_length(${column}) AS "byteCount",
        CASE WHEN octet_length(${column}) <= ${maxByteCount} THEN ${column} END AS content
      FROM files WHERE id = ${fileId}`,
  );
}

export async function getFileChunk(
  database: Queryable,
  fileId: string,
  variant: FileVariant,
  { offset, byteCount }: { offset: number; byteCount: number },
): Promise<Buffer> {
  const { chunk } = await queryRow<{ chunk: Buffer }>(
    database,
    sql`SELECT substr(${CONTENT_COLUMNS[variant]}, ${offset + 1}, ${byteCount}) AS chunk FROM files WHERE id = ${fileId}`,
  );
  return chunk;
}

export async function deleteUnreferencedFiles(database: Queryable, latestCreatedAt: Date): Promise<void> {
  await executeStatement(
    database,
    sql`
      DELETE FROM files
      WHERE created_at <= ${latestCreatedAt}
        AND NOT EXISTS (SELECT FROM skaters WHERE photo_file_id = files.id)
        AND id::text NOT IN (SELECT unnest(documents) FROM events UNION SELECT unnest(attachments) FROM circulars)`,
  );
}
