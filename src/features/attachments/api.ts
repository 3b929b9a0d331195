import { uploadBytes } from '@/core/api/apiClient';
import type { Attachment } from '@/core/api/types';
import { buildFileName } from '@/shared/formatting/text';

export type NewFile = { title: string; type: 'pdf' | 'image'; bytes: Uint8Array };

/** A reader's browser saves the file under its title. The server stores every picture as a JPEG. */
export function uploadFile({ title, type, bytes }: NewFile): Promise<Attachment> {
  const query = { name: buildFileName(title, type === 'pdf' ? 'pdf' : 'jpg') };
  return uploadBytes(bytes, (apiClient, rawBody) =>
    apiClient.POST('/files', { ...rawBody, params: { query } }),
  );
}
