import { z } from 'zod';

import { createTextSchema, idSchema, removeDuplicates } from '../../http/fields.js';

const MAX_ATTACHMENT_COUNT = 10;

export const attachmentSchema = z
  .object({
    source: z.string().describe('The file ID or https URL that a record stores'),
    name: z.string(),
    type: z.enum(['pdf', 'image', 'link']),
    byteCount: z.int().nullable(),
    url: z.string().describe('For an uploaded file, a signed URL that is valid for 10 to 20 minutes'),
  })
  .meta({ id: 'Attachment' });

const linkSchema = z.url({ protocol: /^https$/, normalize: true }).max(2000);

/** The attachments of a record in a request: IDs of uploaded files, and links. */
export const attachmentSourcesSchema = z
  .array(z.union([idSchema, linkSchema], 'attachment_unavailable'))
  .max(MAX_ATTACHMENT_COUNT)
  .overwrite(removeDuplicates);

export const fileParamsSchema = z.object({ fileId: idSchema });
export const uploadQuerySchema = z.object({ name: createTextSchema(1, 200) });
export const downloadQuerySchema = z.object({
  variant: z.enum(['original', 'thumbnail']),
  expires: z.coerce.number().int(),
  signature: z.string(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type DownloadQuery = z.infer<typeof downloadQuerySchema>;
export type FileVariant = DownloadQuery['variant'];
