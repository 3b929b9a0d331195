import type { FileService, PickResult } from '@/core/device/services';

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function convertToJpeg(file: File, maxEdgePixels: number): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
}

async function readPickedFile(blob: Blob, maxByteCount: number): Promise<PickResult> {
  if (blob.size > maxByteCount) return { status: 'too_large' };
  return {
    status: 'picked',
    file: { uri: URL.createObjectURL(blob), bytes: new Uint8Array(await blob.arrayBuffer()) },
  };
}

async function pickFile(accept: string, maxByteCount: number): Promise<PickResult> {
  const file = await chooseFile(accept);
  return file ? readPickedFile(file, maxByteCount) : { status: 'cancelled' };
}

export const browserFileService: FileService = {
  pickCompressedImage: async ({ maxEdgePixels, maxByteCount }) => {
    const file = await chooseFile('image/*');
    return file
      ? readPickedFile(await convertToJpeg(file, maxEdgePixels), maxByteCount)
      : { status: 'cancelled' };
  },
  recoverPickedImage: () => Promise.resolve({ status: 'cancelled' }),
  pickPdf: ({ maxByteCount }) => pickFile('application/pdf', maxByteCount),
  pickSpreadsheet: ({ maxByteCount }) => pickFile('', maxByteCount),
  // The new tab can be printed to PDF from the browser.
  sharePdf: async ({ html }) => {
    open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
  },
  shareCsv: async ({ bytes, fileName }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  deleteTemporaryFiles: () => undefined,
};
