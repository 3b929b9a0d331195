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

type NewFile = {
  uploaderId: string;
  purpose: 'attachment' | 'photo';
  name: string;
  contentType: string;
  content: Buffer;
  thumbnail?: Buffer;
  createdAt: Date;
};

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

export function getFileContent(
  database: Queryable,
  fileId: string,
  variant: FileVariant,
): Promise<{ name: string; contentType: string; content: Buffer }> {
  const contentColumn = variant === 'thumbnail' ? sql`thumbnail` : sql`content`;
  return queryRow(
    database,
    sql`SELECT name, content_type AS "contentType", ${contentColumn} AS content FROM files WHERE id = ${fileId}`,
  );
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
