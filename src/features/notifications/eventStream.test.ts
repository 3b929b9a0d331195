import { installServices } from '@/core/device/services';

import { maintainEventStream } from './eventStream';

/** Starts the client against a server that sends only what the test writes to `connections`. */
async function startClient() {
  const connections = [];
  const fetch = async (_request, { signal }) => {
    const body = new ReadableStream({
      start: (controller) => {
        signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
        connections.push(controller);
      },
    });
    return { ok: true, status: 200, headers: new Headers(), body };
  };
  installServices({ apiBaseUrl: 'http://localhost', fetch });

  const handlers = { onChange: jest.fn(), onNotification: jest.fn(), onDisconnect: jest.fn() };
  void maintainEventStream(handlers, new AbortController().signal);
  await jest.advanceTimersByTimeAsync(0);
  return { connections, handlers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('decodes a Kannada notification that arrives one byte at a time', async () => {
  const { connections, handlers } = await startClient();

  for (const byte of Buffer.from('event:notification\ndata:{"title":"ಸುತ್ತೋಲೆ"}\n\n')) {
    connections[0].enqueue(Uint8Array.of(byte));
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(handlers.onNotification.mock.calls).toEqual([[{ title: 'ಸುತ್ತೋಲೆ' }]]);
});

it('reconnects after 45 seconds without a heartbeat', async () => {
  const { connections } = await startClient();

  await jest.advanceTimersByTimeAsync(46_000);

  expect(connections).toHaveLength(2);
});

it('keeps a connection that receives heartbeats', async () => {
  const { connections } = await startClient();

  for (let index = 0; index < 5; index += 1) {
    await jest.advanceTimersByTimeAsync(20_000);
    connections[0].enqueue(Buffer.from('event:heartbeat\ndata:{}\n\n'));
  }

  expect(connections).toHaveLength(1);
});
