import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { callApi } from '@/core/api/apiClient';
import { useConnectionStore } from '@/shared/state/connectionStore';

import { fetchOnAndroid } from '../support/androidFetch';
import { createDeferred } from '../support/createDeferred';
import { press } from '../support/interactions';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const FAILURE_MESSAGE = 'Rollbook could not be reached. Check your connection and try again.';

/** The share of the compressed body that the proxy sends before it drops the connection, by path. */
const deliveredShares = new Map();

const compressingProxy = createServer(async (req, res) => {
  const response = await fetch(server.url + req.url, {
    headers: { Authorization: req.headers.authorization },
  });
  const body = gzipSync(Buffer.from(await response.arrayBuffer()));
  const { 'content-length': _contentLength, ...headers } = Object.fromEntries(response.headers);
  res.writeHead(response.status, { ...headers, 'content-encoding': 'gzip' });

  const share = deliveredShares.get(req.url);
  if (share === undefined) res.end(body);
  else res.write(body.subarray(0, Math.ceil(body.length * share)), () => res.socket.end());
});

beforeAll(() => once(compressingProxy.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => deliveredShares.clear());
afterAll(() => void compressingProxy.close().closeAllConnections());

/** Opens the refund queue on an Android phone whose requests for `path` pass through the proxy. */
async function renderBehindProxy(path) {
  await server.call('createRefundFixture', { skater: { fullName: 'Ananya Rao' } });
  const phone = createPhone();
  phone.services.fetch.mockImplementation((request, init) =>
    request.url === server.url + path
      ? fetchOnAndroid(`http://127.0.0.1:${compressingProxy.address().port}${path}`, {
          ...init,
          headers: [...request.headers],
        })
      : fetch(request, init),
  );
  await renderApp({ user: await server.call('createStateAdmin'), path: '/refunds', phone });
  return phone.services.fileService;
}

it('shares no part of an interrupted CSV file, and says so', async () => {
  const { shareCsv } = await renderBehindProxy('/refunds.csv');
  deliveredShares.set('/refunds.csv', 0.8);

  await press('Export refunds');

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(shareCsv).not.toHaveBeenCalled();
});

it('shares the whole CSV file on the next attempt', async () => {
  const { shareCsv } = await renderBehindProxy('/refunds.csv');
  deliveredShares.set('/refunds.csv', 0.8);
  await press('Export refunds');
  await screen.findByText(FAILURE_MESSAGE);
  deliveredShares.clear();

  await press('Export refunds');

  await waitFor(() => expect(shareCsv).toHaveBeenCalledTimes(1));
  expect(Buffer.from(shareCsv.mock.lastCall[0].bytes).toString()).toMatch(/^\uFEFF[^]*Ananya Rao.*\r?\n$/);
});

it.each([
  ['before its first byte', 0.01],
  ['in the middle', 0.8],
])('rejects a JSON body that is interrupted %s', async (_position, share) => {
  await renderBehindProxy('/me');
  deliveredShares.set('/me', share);

  await expect(callApi((apiClient) => apiClient.GET('/me'))).rejects.toMatchObject({ code: 'offline' });
});

it('stays online when iOS breaks a request by suspending the app', async () => {
  await renderApp();
  const response = createDeferred();
  const request = callApi(() =>
    response.promise.then(() => Promise.reject(new TypeError('Connection lost'))),
  );

  for (const state of ['background', 'active']) {
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }
  response.resolve();

  await expect(request).rejects.toMatchObject({ code: 'offline' });
  expect(useConnectionStore.getState().isServerReachable).toBe(true);
});
