import { deletePhoto, uploadPhoto } from './api';
import type { SkaterFormValues } from './skaterFormValues';

type Photo = SkaterFormValues['photo'];

/** Applies the form's photo to a saved skater. Returns false instead of throwing, because the photo is optional. */
export async function savePhoto(skaterId: string, photo: Photo, storedPhoto: Photo = null): Promise<boolean> {
  try {
    if (photo?.bytes) {
      await uploadPhoto(skaterId, photo.bytes);
    } else if (!photo && storedPhoto) {
      await deletePhoto(skaterId);
    }
    return true;
  } catch {
    return false;
  }
}
