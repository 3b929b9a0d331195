import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { promisify } from 'node:util';

import type { RequestHandler } from 'express';

import type { Dependencies } from '../dependencies.js';
import { startSignalRelay } from '../features/notifications/signalRelay.js';
import { closeAllStreams } from '../features/notifications/streams.js';
import { createHttpServer } from './createHttpServer.js';
import { scheduleJobs } from './scheduleJobs.js';

const CONNECTION_SWEEP_INTERVAL_MS = 50;
// Longer than a request that waits for a gateway timeout.
const SHUTDOWN_TIMEOUT_MS = 15_000;

type Options = {
  /** 0 selects a free port. */
  port: number;
  /** Runs before the API's own middleware. */
  middleware?: RequestHandler[];
};

export type RunningServer = { port: number; stop: () => Promise<void> };

export async function startServer(
  dependencies: Dependencies,
  { port, middleware = [] }: Options,
): Promise<RunningServer> {
  const httpServer = createHttpServer(dependencies, middleware).listen(port);
  const sockets = trackSockets(httpServer);
  await once(httpServer, 'listening');
  const stopJobs = scheduleJobs(dependencies);
  const stopSignalRelay = startSignalRelay(dependencies);

  return {
    port: (httpServer.address() as AddressInfo).port,
    stop: async () => {
      await Promise.all([closeHttpServer(httpServer, sockets), stopJobs(), stopSignalRelay()]);
    },
  };
}

function trackSockets(httpServer: Server): Set<Socket> {
  const sockets = new Set<Socket>();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return sockets;
}

/** Waits for the requests in progress. Each can still open an event stream or leave an idle connection. */
async function closeHttpServer(httpServer: Server, sockets: Set<Socket>): Promise<void> {
  const sweepTimer = setInterval(() => {
    closeAllStreams();
    httpServer.closeIdleConnections();
    // Node does not count a connection as idle before its first request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }, CONNECTION_SWEEP_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  try {
    await promisify(httpServer.close.bind(httpServer))();
  } finally {
    clearInterval(sweepTimer);
    clearTimeout(shutdownTimer);
  }
}
