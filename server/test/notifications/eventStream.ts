import { expect, onTestFinished, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 15_000 };

/** Opens the user's event stream on the server at `port`, and collects its events until the test ends. */
export async function openEventStream(port: number, user: { token: string }) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const response = await fetch(`http://127.0.0.1:${port}/notifications/stream`, {
    headers: { authorization: `Bearer ${user.token}` },
    signal: controller.signal,
  });
  expect(response.headers.get('content-type')).toBe('text/event-stream');

  let receivedText = '';
  const textCollector = new WritableStream({ write: (text) => void (receivedText += text) });
  const listEvents = (eventName: string) =>
    [...receivedText.matchAll(/^event:(.*)\nid:.*\ndata:(.*)\n\n/gm)]
      .filter(([, name]) => name === eventName)
      .map(([, , data]) => JSON.parse(data));

  return {
    listEvents,
    disconnect: () => controller.abort(),
    /** Resolves to the data of the first event named `eventName`. */
    waitForEvent: (eventName: string) => vi.waitUntil(() => listEvents(eventName)[0], WAIT_OPTIONS),
    /** Resolves to true when the server ends the stream, and to false when the connection breaks. */
    hasEnded: response
      .body!.pipeThrough(new TextDecoderStream())
      .pipeTo(textCollector)
      .then(
        () => true,
        () => false,
      ),
  };
}
