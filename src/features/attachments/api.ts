import { uploadBytes } from '@/core/api/apiClient';
import type { Attachment } from '@/core/api/types';
import type { PickedFile } from '@/core/device/services';

const MAX_NAME_LENGTH = 200;

export function uploadFile({ name, bytes }: PickedFile): Promise<Attachment> {
  const query = { name: [...name].slice(0, MAX_NAME_LENGTH).join('') };
  return uploadBytes(bytes, (apiClient, rawBody) =>
    apiClient.POST('/files', { ...rawBody, params: { query } }),
  );
}
