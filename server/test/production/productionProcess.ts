/** Runs the compiled server from a directory that holds only what a deployment does. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { afterAll, onTestFinished, vi } from 'vitest';

import { databaseUrl } from '../support/context.js';
import { FAKE_GATEWAY_SECRET } from '../support/fakePaymentProvider.js';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');
const executeFile = promisify(execFile);

async function createDeploymentDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'rollbook-'));
  const tscArguments = [
    'tsc',
    '-p',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    path.join(directory, 'dist'),
  ];
  await executeFile('npx', tscArguments, { cwd: SERVER_DIRECTORY });
  for (const name of ['package.json', 'migrations']) {
    await cp(path.join(SERVER_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }

  const { dependencies } = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
  for (const packageName of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', packageName);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.join(SERVER_DIRECTORY, 'node_modules', packageName), linkPath);
  }
  return directory;
}

const deploymentDirectory = await createDeploymentDirectory();
afterAll(() => rm(deploymentDirectory, { recursive: true }));

export const PRODUCTION_ENVIRONMENT = {
  DATABASE_URL: databaseUrl,
  PORT: '0',
  PUBLIC_URL: 'https://api.example.org',
  SECRET_KEY: 'ab'.repeat(32),
  // Tests that send mail replace this with their own SMTP server.
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'no-reply@example.org',
  ASSOCIATION_NAME: 'Test Association',
  SUPPORT_CONTACT: 'support@example.org',
  TRUSTED_PROXY_COUNT: '0',
  GATEWAY_SECRET: FAKE_GATEWAY_SECRET,
};

/** Returns the exit code and output of a script of the deployment, whether or not it succeeds. */
export function runScript(scriptPath: string, env: Record<string, string>) {
  return executeFile(process.execPath, [scriptPath], { cwd: deploymentDirectory, env }).then(
    (output) => ({ code: 0, ...output }),
    (error) => error,
  );
}

export async function startProductionServer(env: Record<string, string> = {}) {
  const childProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: deploymentDirectory,
    env: { ...PRODUCTION_ENVIRONMENT, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(childProcess, 'close');
  /** Resolves with the exit code. */
  const sendSignal = async (signal: NodeJS.Signals) => {
    childProcess.kill(signal);
    return (await exitPromise)[0];
  };
  onTestFinished(() => sendSignal('SIGKILL'));

  const logRecords = [];
  createInterface(childProcess.stdout).on('line', (line) => logRecords.push(JSON.parse(line)));
  const { port } = await vi.waitUntil(() => logRecords.find((record) => record.port), 30_000);
  return {
    url: `http://127.0.0.1:${port}`,
    logRecords,
    sendSignal,
    isRunning: () => childProcess.exitCode === null,
  };
}
