import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { compressImage } from './compressImage';
import type { FileService, ImageOptions, PickResult } from './services';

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

async function pickFile(mimeTypes: string, maxByteCount: number): Promise<PickResult> {
  const { result: file } = await File.pickFileAsync({ mimeTypes });
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'too_large' };
  return { status: 'picked', file: { uri: file.uri, bytes: await file.bytes() } };
}

export const phoneFileService: FileService = {
  pickCompressedImage,
  recoverPickedImage: async (limits) => {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result && result.assets?.[0];
    return asset ? compressImage(asset, limits) : { status: 'cancelled' };
  },
  pickPdf: ({ maxByteCount }) => pickFile('application/pdf', maxByteCount),
  pickSpreadsheet: ({ maxByteCount }) => pickFile('*/*', maxByteCount),
  sharePdf: async ({ html, fileName, marginPoints = 0 }) => {
    const margins = { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints };
    // Without textZoom, Android scales the text by the phone's font size.
    const { uri } = await printToFileAsync({ html, margins, textZoom: 100, ...A4_SIZE_POINTS });
    const printedFile = new File(uri);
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
    // expo-image keeps a copy of each picture that compressImage decodes.
    void Image.clearDiskCache();
  },
};
