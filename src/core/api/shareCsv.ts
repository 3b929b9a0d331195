import { buildFileName } from '@/shared/formatting/text';

import { type ApiClient, type ApiResult, callApi } from './apiClient';
import { getServices } from '../device/services';

/** Covers the download of an export's whole body on a slow network. */
export const EXPORT_TIMEOUT_MS = 60_000;

/** Downloads a CSV file and opens the share sheet. Spread `binaryResponse` into the request's options. */
export async function shareCsv(
  title: string,
  sendRequest: (
    apiClient: ApiClient,
    binaryResponse: { parseAs: 'arrayBuffer' },
  ) => Promise<ApiResult<ArrayBuffer>>,
): Promise<void> {
  const buffer = await callApi((apiClient) => sendRequest(apiClient, { parseAs: 'arrayBuffer' }), {
    timeoutMs: EXPORT_TIMEOUT_MS,
  });
  await getServices().fileService.shareCsv({
    bytes: new Uint8Array(buffer),
    fileName: buildFileName(title, 'csv'),
  });
}
