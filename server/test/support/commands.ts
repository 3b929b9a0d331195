import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { databaseUrl } from './context.js';

const COMMAND_PATH = fileURLToPath(new URL('../../src/cli/grantStateAdmin.ts', import.meta.url));

/** Runs the production command in its own process, on the test database. */
export function runGrantStateAdmin(commandArguments: string[], environment = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...commandArguments], {
    env: { DATABASE_URL: databaseUrl, ...environment },
    encoding: 'utf8',
  });
}
