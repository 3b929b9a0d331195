import { Router } from 'express';
import { pino } from 'pino';

import { getDevelopmentDatabaseUrl } from '../dev/database.js';
import { createDevelopmentSettings, createFakeProviders } from '../dev/fakeDependencies.js';
import { registerRoutes } from '../src/app/routes.js';
import { createPool } from '../src/database/pool.js';
import type { Operation } from '../src/http/registerRoute.js';
import { systemClock } from '../src/time/clock.js';

const logger = pino({ level: 'silent' });

/** Every operation of the API. The routes receive no request, so the pool never connects. */
export const OPERATIONS: Operation[] = registerRoutes(Router(), {
  pool: createPool(getDevelopmentDatabaseUrl(), logger),
  logger,
  clock: systemClock,
  settings: createDevelopmentSettings('http://localhost'),
  ...createFakeProviders(logger),
}).operations;
