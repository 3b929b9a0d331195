/** The server that the app's tests fork: its own database, the fakes, and a route to each control function. */
import express, { Router } from 'express';

import { createDevelopmentMiddleware } from '../../dev/middleware.js';
import { startServer } from '../../src/startServer.js';
import { closeContext, dependencies } from './context.js';
import * as controls from './controls.js';

const controlRouter = Router().post(
  '/test/:controlName',
  express.json({ limit: '20mb' }),
  async (req, res) => {
    try {
      res.json({ result: await controls[req.params.controlName](...req.body) });
    } catch (error) {
      res.status(500).json({ error: error.stack });
    }
  },
);

const server = await startServer(dependencies, {
  port: 0,
  middleware: [...createDevelopmentMiddleware(dependencies), controlRouter],
});
dependencies.settings.publicUrl = `http://127.0.0.1:${server.port}`;
process.send!(dependencies.settings.publicUrl);

process.once('disconnect', async () => {
  await server.stop();
  await closeContext();
});
