import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { ImageLimits, PickResult } from './services';

// Android's JPEG encoder turns transparent pixels black, so these stay transparent until the server flattens them.
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp'];
const PNG_ENCODINGS = [1, 0.7, 0.4].map((scale) => ({ format: SaveFormat.PNG, compress: 1, scale }));
const JPEG_ENCODINGS = [0.8, 0.6, 0.4, 0.2].map((compress) => ({
  format: SaveFormat.JPEG,
  compress,
  scale: 1,
}));

/** Ignores the `width` and `height` of `asset`, which can be 0. */
export async function compressImage(
  { uri, mimeType = '' }: ImagePickerAsset,
  { maxEdgePixels, maxByteCount, isSquare }: ImageLimits,
): Promise<PickResult> {
  const encodings = TRANSPARENT_MIME_TYPES.includes(mimeType) ? PNG_ENCODINGS : JPEG_ENCODINGS;

  for (const { scale, ...saveOptions } of encodings) {
    const image = await decodeImage(uri, Math.round(maxEdgePixels * scale));
    const savedImage = await (isSquare ? await cropToSquare(image) : image).saveAsync(saveOptions);
    const file = new File(savedImage.uri);
    if (file.size <= maxByteCount)
      return { status: 'picked', file: { uri: file.uri, bytes: await file.bytes() } };
  }
  return { status: 'too_large' };
}

/** expo-image downsamples while it decodes. Given a URI, the manipulator needs 432 MB for 108 megapixels. */
async function decodeImage(uri: string, maxEdgePixels: number): Promise<ImageRef> {
  const image = await Image.loadAsync(uri, { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels });
  return ImageManipulator.manipulate(image).renderAsync();
}

/** A picture that is recovered after Android ended the app has skipped the picker's own cropping. */
function cropToSquare(image: ImageRef): Promise<ImageRef> {
  const edge = Math.min(image.width, image.height);
  const originX = Math.floor((image.width - edge) / 2);
  const originY = Math.floor((image.height - edge) / 2);
  return ImageManipulator.manipulate(image)
    .crop({ originX, originY, width: edge, height: edge })
    .renderAsync();
}
