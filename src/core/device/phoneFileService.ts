import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileService, ImageOptions, PickResult } from './services';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];
const A4_SIZE_POINTS = { width: 595, height: 842 };
const EXPORT_DIRECTORY_NAME = 'Exports';
// The subdirectories of the cache directory that this module and the libraries above write to.
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator', 'Print'];

async function pickCompressedImage(options: ImageOptions): Promise<PickResult> {
  // The system's photo picker needs no permission; the camera does.
  if (options.source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'permission_denied' };
  }
  const launchPicker =
    options.source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: 'images',
    allowsEditing: options.isSquare,
    aspect: [1, 1],
  });
  return assets?.[0] ? compressImage(assets[0], options) : { status: 'cancelled' };
}

async function compressImage(
  asset: ImagePicker.ImagePickerAsset,
  { maxEdgePixels, maxByteCount }: ImageOptions,
): Promise<PickResult> {
  const longerEdge = asset.width >= asset.height ? 'width' : 'height';
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ [longerEdge]: Math.min(asset[longerEdge], maxEdgePixels) })
    .renderAsync();

  for (const quality of JPEG_QUALITIES) {
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
    if (file.size <= maxByteCount) return readPickedFile(file);
  }
  return { status: 'too_large' };
}

async function readPickedFile(file: File): Promise<PickResult> {
  return { status: 'picked', file: { name: file.name, uri: file.uri, bytes: await file.bytes() } };
}

export const phoneFileService: FileService = {
  pickCompressedImage,
  pickPdf: async ({ maxByteCount }) => {
    const { result: file } = await File.pickFileAsync({ mimeTypes: 'application/pdf' });
    if (!file) return { status: 'cancelled' };
    return file.size > maxByteCount ? { status: 'too_large' } : readPickedFile(file);
  },
  sharePdf: async ({ html, fileName, marginPoints = 0 }) => {
    const margins = { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints };
    const printedFile = new File((await printToFileAsync({ html, margins, ...A4_SIZE_POINTS })).uri);
    const namedFile = new File(printedFile.parentDirectory, fileName);
    await printedFile.move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  shareCsv: async ({ bytes, fileName }) => {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  deleteTemporaryFiles: () => {
    const directories = TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    for (const directory of directories) if (directory.exists) directory.delete();
  },
};
