const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** Starts the real server on its own database, with the fakes and a clock that only tests move. */
async function startServerProcess() {
  const child = fork('test/support/serverProcess.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', './dev/registerTsx.js'],
  });
  const exitPromise = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exitPromise]);
  if (!message?.url) throw new Error(`The test server exited during startup: exitCode=${message}`);
  const { url, controlUrl } = message;

  /** Calls a function that server/test/support/controls.ts exports, and returns its result. */
  async function call(controlName, ...args) {
    const response = await fetch(`${controlUrl}/${controlName}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(args),
    });
    const body = await response.json();
    if (!response.ok) throw new Error(`Server control failed: controlName=${controlName} ${body.error}`);
    return body.result;
  }

  /** Sends an API request as `user`, who acts on another device, and returns the response body. */
  async function request(user, method, requestPath, body) {
    const response = await fetch(`${url}${requestPath}`, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${user.token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`API request failed: ${method} ${requestPath} status=${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async function stop() {
    child.disconnect();
    await exitPromise;
  }

  return { url, call, request, stop };
}

module.exports = { startServerProcess };
