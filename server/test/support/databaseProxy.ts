import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { onTestFinished } from 'vitest';

import { databaseUrl } from './context.js';

/** A startup message is a length, a protocol version, and NUL-terminated names and values. */
function listParameterNames(startupMessage: Buffer) {
  const strings = startupMessage.subarray(8, -2).toString().split('\0');
  return strings.filter((_string, index) => index % 2 === 0);
}

/** Forwards TCP connections to the test database until the test ends. */
export async function startDatabaseProxy() {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const startupParameterNames = [];
  let isAvailable = true;

  const netServer = createServer({ allowHalfOpen: true }, (socket) => {
    if (!isAvailable) return socket.destroy();
    const databaseSocket = connect(target);
    socket.pipe(databaseSocket).pipe(socket);
    socket.once('data', (message) => startupParameterNames.push(...listParameterNames(message)));
    for (const openSocket of [socket, databaseSocket]) sockets.add(openSocket.on('error', () => {}));
  }).listen(0, '127.0.0.1');
  await once(netServer, 'listening');

  /** `false` drops the open connections and refuses new ones. */
  function setAvailable(newValue: boolean) {
    isAvailable = newValue;
    if (!isAvailable) for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    setAvailable(false);
    netServer.close();
  });

  url.host = `127.0.0.1:${netServer.address().port}`;
  return {
    databaseUrl: url.href,
    startupParameterNames,
    setAvailable,
    /** Stops forwarding on the open connections without closing them, as a failover does. */
    silenceConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
