import type { Attachment } from './types';

/** The value of a `FormAttachmentsInput`, as a request takes it. */
export function buildAttachmentInputs(attachments: Attachment[]): { source: string; title: string }[] {
  return attachments.map(({ source, name }) => ({ source, title: name }));
}
