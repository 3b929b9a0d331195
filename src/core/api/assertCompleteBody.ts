/**
 * On Android, expo/fetch resolves an interrupted body with the bytes that have arrived. Part of a JSON body fails to
 * parse, but openapi-fetch accepts an empty one. A CSV file is checked against a header of its own, because
 * compression removes `Content-Length`.
 */
export function assertCompleteBody<Result extends { data?: unknown; response: Response }>(
  result: Result,
): Result {
  const { ok, status, headers } = result.response;
  if (!ok || status === 204) return result;
  if (result.data === undefined) throw new Error(`Empty response body: status=${status}`);
  if (!headers.get('Content-Type')?.startsWith('text/csv')) return result;

  const expectedByteCount = Number(headers.get('Decoded-Content-Length'));
  const { byteLength } = result.data as ArrayBuffer;
  if (byteLength !== expectedByteCount) {
    throw new Error(
      `Truncated response body: byteLength=${byteLength} expectedByteCount=${expectedByteCount}`,
    );
  }
  return result;
}
