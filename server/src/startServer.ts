import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import express, { type RequestHandler } from 'express';

import type { Dependencies } from './dependencies.js';
import { createHttpApp } from './http/createHttpApp.js';
import { scheduleJobs } from './jobs/scheduleJobs.js';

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
  const httpServer = express()
    .use([...middleware, createHttpApp(dependencies)])
    .listen(port);
  await once(httpServer, 'listening');
  const stopJobs = scheduleJobs(dependencies);

  return {
    port: (httpServer.address() as AddressInfo).port,
    stop: async () => {
      await Promise.all([promisify(httpServer.close.bind(httpServer))(), stopJobs()]);
    },
  };
}
