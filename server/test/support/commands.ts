import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { databaseUrl } from './context.js';

/** Runs a script of src/cli in its own process, on the test database. */
export function runCommand(scriptName: string, commandArguments: string[] = [], environment = {}) {
  const scriptPath = fileURLToPath(new URL(`../../src/cli/${scriptName}.ts`, import.meta.url));
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    env: { DATABASE_URL: databaseUrl, ...environment },
    encoding: 'utf8',
    timeout: 45_000,
  });
}

export function runGrantStateAdmin(commandArguments: string[], environment = {}) {
  return runCommand('grantStateAdmin', commandArguments, environment);
}
