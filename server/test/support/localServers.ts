/** Fakes of the operator's services, on loopback ports that close when the test ends. */
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import express, { type Response } from 'express';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';

import { FAKE_GATEWAY_SECRET } from './fakePaymentProvider.js';

/** Records each request whose signature is valid, and lets `respond` answer it. */
export async function startGateway(respond: (res: Response, path: string) => unknown) {
  const requests = [];
  const httpServer = express()
    .use(express.raw({ type: () => true }), (req, res) => {
      requests.push({ path: req.path, body: new Webhook(FAKE_GATEWAY_SECRET).verify(req.body, req.headers) });
      respond(res, req.path);
    })
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => void httpServer.close().closeAllConnections());
  return { url: `http://127.0.0.1:${httpServer.address().port}`, requests };
}

export async function startSmtpServer(options: SMTPServerOptions = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: async (stream, { envelope }, callback) => {
      messages.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      callback();
    },
    ...options,
  });
  const netServer = smtpServer.listen(0, '127.0.0.1');
  await once(netServer, 'listening');
  onTestFinished(() => smtpServer.close());
  return { url: `smtp://127.0.0.1:${netServer.address().port}`, messages };
}
