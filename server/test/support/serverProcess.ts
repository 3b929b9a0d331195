/** The server that the app's tests fork: its own database, the fakes, and a second port for the controls. */
import { once } from 'node:events';

import express from 'express';

import { createDevelopmentMiddleware } from '../../dev/middleware.js';
import { startServer } from '../../src/app/startServer.js';
import { closeContext, dependencies } from './context.js';
import * as controls from './controls.js';

// The scheduled jobs would act on the half-written database of these controls.
const CONTROLS_WITHOUT_SERVER = ['resetContext', 'seedSeason'];

const middleware = createDevelopmentMiddleware(dependencies);
let server = await startServer(dependencies, { port: 0, middleware });
const { port } = server;
dependencies.settings.publicUrl = `http://127.0.0.1:${port}`;

async function runControl(controlName: string, controlArguments: unknown[]) {
  if (!CONTROLS_WITHOUT_SERVER.includes(controlName)) return controls[controlName](...controlArguments);
  await server.stop();
  try {
    return await controls[controlName](...controlArguments);
  } finally {
    server = await startServer(dependencies, { port, middleware });
  }
}

const controlServer = express()
  .post('/:controlName', express.json({ limit: '20mb' }), async (req, res) => {
    try {
      res.json({ result: await runControl(req.params.controlName, req.body) });
    } catch (error) {
      res.status(500).json({ error: error.stack });
    }
  })
  .listen(0, '127.0.0.1');
await once(controlServer, 'listening');
process.send!({
  url: dependencies.settings.publicUrl,
  controlUrl: `http://127.0.0.1:${controlServer.address().port}`,
});

process.once('disconnect', async () => {
  controlServer.close();
  await server.stop();
  await closeContext();
});
