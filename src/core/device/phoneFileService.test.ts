/** The libraries' JavaScript runs unchanged. The stand-ins for their native modules follow the Android sources. */
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import ImageModule from 'expo-image/src/ImageModule';
import ManipulatorModule from 'expo-image-manipulator/src/NativeImageManipulatorModule';
import PickerModule from 'expo-image-picker/src/ExponentImagePicker';
import PrintModule from 'expo-print/build/ExponentPrint';

import { phoneFileService } from './phoneFileService';

jest.mock('expo-image/src/ImageModule', () => ({ loadAsync: jest.fn(), clearDiskCache: jest.fn() }));
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({ manipulate: jest.fn() }));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-print/build/ExponentPrint', () => ({ printToFileAsync: jest.fn() }));

const LIMITS = { maxEdgePixels: 800, maxByteCount: 500 * 1024 };
const BYTES_PER_PIXEL = { jpeg: 0.2, png: 2 };

function writeFile(text) {
  const file = new File(Paths.cache, randomUUID());
  file.write(text);
  return file.uri;
}

/** A saved image is a JSON description of itself, padded to a plausible size. */
function createImage({ width, height }) {
  return {
    width,
    height,
    saveAsync: async ({ format }) => ({
      uri: writeFile(
        JSON.stringify({ width, height, format }).padEnd(width * height * BYTES_PER_PIXEL[format]),
      ),
    }),
  };
}

function createContext(size) {
  return { crop: createContext, renderAsync: async () => createImage(size) };
}

/** Returns the picker's result for a picture of that size, which the picker reports as 0 by 0. */
function storePicture({ width, height, mimeType = 'image/jpeg' }) {
  ImageModule.loadAsync.mockImplementation(async (_source, { maxWidth, maxHeight }) => {
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return createImage({ width: Math.round(width * scale), height: Math.round(height * scale) });
  });
  return { canceled: false, assets: [{ uri: 'file:///picture', width: 0, height: 0, mimeType }] };
}

function describeResult({ file }) {
  return JSON.parse(Buffer.from(file.bytes).toString());
}

async function pickPicture(picture) {
  PickerModule.launchImageLibraryAsync.mockResolvedValue(storePicture(picture));
  return describeResult(await phoneFileService.pickCompressedImage({ source: 'library', ...LIMITS }));
}

beforeEach(() => {
  jest.clearAllMocks();
  ManipulatorModule.manipulate.mockImplementation(createContext);
});

it('resizes a picture whose size the picker reports as 0', async () => {
  expect(await pickPicture({ width: 3000, height: 4000 })).toEqual({
    width: 600,
    height: 800,
    format: 'jpeg',
  });
});

it('never passes a full-size picture to the manipulator', async () => {
  await pickPicture({ width: 12_000, height: 9000 });

  expect(ManipulatorModule.manipulate.mock.calls).toMatchObject([[{ width: 800, height: 600 }]]);
});

it('keeps the format of a PNG, which can be transparent', async () => {
  const image = await pickPicture({ width: 400, height: 300, mimeType: 'image/png' });

  expect(image).toEqual({ width: 400, height: 300, format: 'png' });
});

it('shrinks a PNG until it is within maxByteCount', async () => {
  const image = await pickPicture({ width: 2000, height: 1500, mimeType: 'image/png' });

  expect(image).toEqual({ width: 560, height: 420, format: 'png' });
});

it('recovers and crops the picture that was taken while Android ended the app', async () => {
  PickerModule.getPendingResultAsync.mockResolvedValue(storePicture({ width: 3000, height: 4000 }));

  const result = await phoneFileService.recoverPickedImage({ ...LIMITS, isSquare: true });

  expect(describeResult(result)).toEqual({ width: 600, height: 600, format: 'jpeg' });
});

it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])('recovers no picture from %j', async (result) => {
  PickerModule.getPendingResultAsync.mockResolvedValue(result);

  expect(await phoneFileService.recoverPickedImage(LIMITS)).toEqual({ status: 'cancelled' });
});

it('deletes the decoder’s copies of pictures with the temporary files', () => {
  phoneFileService.deleteTemporaryFiles();

  expect(ImageModule.clearDiskCache).toHaveBeenCalledTimes(1);
});

it('prints at a text size that ignores the phone’s setting', async () => {
  PrintModule.printToFileAsync.mockResolvedValue({ uri: writeFile('%PDF') });

  await phoneFileService.sharePdf({ html: '<p>Receipt</p>', fileName: 'Receipt.pdf' });

  expect(PrintModule.printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});
