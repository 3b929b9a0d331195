import { assertSkaterOwner } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { convertToJpeg } from '../files/images.js';
import { insertFile } from '../files/queries.js';
import { deletePhotoFiles, getSkater, lockSkater, updatePhotoFileId } from './queries.js';
import { readSkater } from './reads.js';
import type { SkaterDetail } from './schemas.js';

const PHOTO_EDGE_PIXELS = 800;
const THUMBNAIL_EDGE_PIXELS = 192;

export async function replacePhoto(
  dependencies: Dependencies,
  user: SessionUser,
  skaterId: string,
  image: Buffer,
): Promise<SkaterDetail> {
  const { pool, clock } = dependencies;
  // The conversion is slow, so it runs after the authorization and outside the transaction.
  assertSkaterOwner(user, (await getSkater(pool, skaterId)).ownerUserId);
  const content = await convertToJpeg(image, PHOTO_EDGE_PIXELS);
  const thumbnail = await convertToJpeg(content, THUMBNAIL_EDGE_PIXELS);

  await runInTransaction(pool, async (client) => {
    await lockSkater(client, skaterId);
    await deletePhotoFiles(client, [skaterId]);
    const file = await insertFile(client, {
      uploaderId: user.id,
      purpose: 'photo',
      name: 'photo.jpg',
      contentType: 'image/jpeg',
      content,
      thumbnail,
      createdAt: clock.getCurrentTime(),
    });
    await updatePhotoFileId(client, skaterId, file.id);
  });
  return readSkater(dependencies, user, skaterId);
}

export function deletePhoto({ pool }: Dependencies, user: SessionUser, skaterId: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const skater = await lockSkater(client, skaterId);
    assertSkaterOwner(user, skater.ownerUserId);
    await deletePhotoFiles(client, [skaterId]);
  });
}
