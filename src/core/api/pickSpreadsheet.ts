import { ApiError } from './ApiError';
import { getServices } from '../device/services';

const MAX_SPREADSHEET_BYTE_COUNT = 5 * 1024 * 1024;

/** Returns `undefined` when the user cancels. Refuses a file that the server would refuse for its size. */
export async function pickSpreadsheet(tooLargeMessage: string): Promise<Uint8Array | undefined> {
  const result = await getServices().fileService.pickSpreadsheet({
    maxByteCount: MAX_SPREADSHEET_BYTE_COUNT,
  });
  if (result.status === 'too_large')
    throw new ApiError(0, { code: 'body_too_large', message: tooLargeMessage });
  return result.status === 'picked' ? result.file.bytes : undefined;
}
