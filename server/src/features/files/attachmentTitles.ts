import { removeDuplicates } from '../../http/fields.js';
import type { Attachment, AttachmentInput } from './schemas.js';

/** The titles of a record's attachments, by source. */
export type AttachmentTitles = Record<string, string>;

/** Returns the two columns that a record stores. A bare source keeps its title in `storedTitles`. */
export function splitAttachmentInputs(
  inputs: AttachmentInput[],
  storedTitles: AttachmentTitles = {},
): { sources: string[]; titles: AttachmentTitles } {
  const attachments = inputs.map((input) =>
    typeof input === 'string' ? { source: input, title: storedTitles[input] } : input,
  );
  return {
    sources: removeDuplicates(attachments.map(({ source }) => source)),
    titles: Object.fromEntries(attachments.flatMap(({ source, title }) => (title ? [[source, title]] : []))),
  };
}

export function applyTitles(attachments: Attachment[], titles: AttachmentTitles): Attachment[] {
  return attachments.map((attachment) => ({
    ...attachment,
    name: titles[attachment.source] ?? attachment.name,
  }));
}
