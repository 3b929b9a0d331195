export const PDF_BYTES = new TextEncoder().encode('%PDF-1.4\n%%EOF\n');

export const ONE_PIXEL_PNG = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

/** What the file service returns when the user picks a file. */
export function buildPickResult(bytes) {
  return { status: 'picked', file: { uri: 'file:///picked', bytes } };
}
