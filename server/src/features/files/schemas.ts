import { z } from 'zod';

import { createTextSchema, idSchema } from '../../http/fields.js';

const MAX_ATTACHMENT_COUNT = 10;

export const attachmentSchema = z
  .object({
    source: z.string().describe('The file ID or https URL that a record stores'),
    name: z.string().describe('The title or, without one, the file name or host name'),
    type: z.enum(['pdf', 'image', 'link']),
    byteCount: z.int().nullable(),
    url: z.string().describe('For an uploaded file, a signed URL that is valid for 10 to 20 minutes'),
  })
  .meta({ id: 'Attachment' });

const linkSchema = z.url({ protocol: /^https$/, normalize: true }).max(2000);

const sourceSchema = z.union([idSchema, linkSchema], 'attachment_unavailable');

const attachmentInputSchema = z
  .union(
    [sourceSchema, z.object({ source: sourceSchema, title: createTextSchema(1, 200) })],
    'attachment_unavailable',
  )
  .describe(
    'The ID of an uploaded file, or a link. Without a title, it keeps the one that the record has for it',
  )
  .meta({ id: 'AttachmentInput' });

export const attachmentInputsSchema = z.array(attachmentInputSchema).max(MAX_ATTACHMENT_COUNT);

export const fileParamsSchema = z.object({ fileId: idSchema });
export const uploadQuerySchema = z.object({ name: createTextSchema(1, 200) });
export const downloadQuerySchema = z.object({
  variant: z.enum(['original', 'thumbnail']),
  expires: z.coerce.number().int(),
  signature: z.string(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentInput = z.infer<typeof attachmentInputSchema>;
export type DownloadQuery = z.infer<typeof downloadQuerySchema>;
export type FileVariant = DownloadQuery['variant'];
