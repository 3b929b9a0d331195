import { callApi, uploadBytes } from '@/core/api/apiClient';

import type { SkaterFormValues } from './skaterFormValues';

type Photo = SkaterFormValues['photo'];

/** Applies the form's photo to a saved skater. Returns false instead of throwing, because the photo is optional. */
export async function savePhoto(skaterId: string, photo: Photo, storedPhoto: Photo = null): Promise<boolean> {
  const params = { path: { skaterId } };
  try {
    if (photo?.bytes) {
      await uploadBytes(photo.bytes, (apiClient, rawBody) =>
        apiClient.PUT('/skaters/{skaterId}/photo', { params, ...rawBody }),
      );
    } else if (!photo && storedPhoto) {
      await callApi((apiClient) => apiClient.DELETE('/skaters/{skaterId}/photo', { params }));
    }
    return true;
  } catch {
    return false;
  }
}
