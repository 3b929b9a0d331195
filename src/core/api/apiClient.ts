import createClient, { type Client } from 'openapi-fetch';

import { useConnectionStore } from '@/shared/state/connectionStore';
import { setServerTime } from '@/shared/state/serverTime';

import { ApiError } from './ApiError';
import { assertCompleteBody } from './assertCompleteBody';
import type { ErrorBody, paths } from './types';
import { getServices } from '../device/services';
import { i18n } from '../i18n/i18n';
import { useSessionStore } from '../session/sessionStore';

const DEFAULT_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
// The statuses that a proxy returns when its upstream server is unavailable.
const BAD_GATEWAY_STATUSES = [502, 504];

// Requests are numbered in the order in which they start.
let requestCount = 0;
let latestAnsweredIndex = -1;

export type ApiClient = Client<paths>;
export type ApiResult<Data> = { data?: Data; error?: ErrorBody; response: Response };

/** Returns a client for the current session and language whose requests end when `signal` aborts. */
export function createApiClient(signal: AbortSignal): ApiClient {
  const { apiBaseUrl, fetch } = getServices();
  const { token } = useSessionStore.getState();
  return createClient<paths>({
    baseUrl: apiBaseUrl,
    headers: { 'Accept-Language': i18n.language, Authorization: token && `Bearer ${token}` },
    fetch: (request) => fetch(request, { signal }),
  });
}

/** Returns the response body of the request that `sendRequest` makes, or throws an `ApiError`. */
export async function callApi<Data>(
  sendRequest: (apiClient: ApiClient) => Promise<ApiResult<Data>>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal: callerSignal }: { timeoutMs?: number; signal?: AbortSignal } = {},
): Promise<Data> {
  const { token } = useSessionStore.getState();
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const signal = callerSignal ? AbortSignal.any([timeoutSignal, callerSignal]) : timeoutSignal;
  const { suspensionCount } = useConnectionStore.getState();
  const requestIndex = requestCount++;
  const result = await sendRequest(createApiClient(signal))
    .then(assertCompleteBody)
    .catch(() => undefined);

  if (token !== useSessionStore.getState().token) throw createClientError('session_changed');
  if (!result && callerSignal?.aborted) throw createClientError('timeout');
  if (!result || BAD_GATEWAY_STATUSES.includes(result.response.status)) {
    // iOS breaks the open requests of an app that it suspends, which says nothing about the server.
    const wasSuspended = suspensionCount !== useConnectionStore.getState().suspensionCount;
    // Nor does a timeout, if a request that started later has been answered.
    const isOutdatedTimeout = timeoutSignal.aborted && latestAnsweredIndex > requestIndex;
    if (!wasSuspended && !isOutdatedTimeout) useConnectionStore.setState({ isServerReachable: false });
    throw createClientError(timeoutSignal.aborted ? 'timeout' : 'offline');
  }

  const { data, error, response } = result;
  latestAnsweredIndex = Math.max(latestAnsweredIndex, requestIndex);
  useConnectionStore.setState({ isServerReachable: true });
  const serverTime = response.headers.get('Date');
  if (serverTime) setServerTime(new Date(serverTime));
  if (response.ok) return data as Data;

  if (response.status === 401 && token)
    useSessionStore.setState({ token: null, user: null, hasExpired: true });
  throw new ApiError(
    response.status,
    error?.code ? error : { code: 'unknown', message: i18n.t('common.errors.unknown') },
  );
}

type RawBodyOptions = { body: string; bodySerializer: () => Uint8Array; headers: Record<string, string> };

/** Like `callApi`, for an operation with a raw body. Spread `rawBody` into the request's options. */
export function uploadBytes<Data>(
  bytes: Uint8Array,
  sendRequest: (apiClient: ApiClient, rawBody: RawBodyOptions) => Promise<ApiResult<Data>>,
): Promise<Data> {
  // OpenAPI types a binary body as a string; the serializer supplies the bytes.
  const rawBody = {
    body: '',
    bodySerializer: () => bytes,
    headers: { 'Content-Type': 'application/octet-stream' },
  };
  return callApi((apiClient) => sendRequest(apiClient, rawBody), { timeoutMs: UPLOAD_TIMEOUT_MS });
}

function createClientError(code: 'offline' | 'timeout' | 'session_changed'): ApiError {
  return new ApiError(0, { code, message: i18n.t(`common.errors.${code}`) });
}
