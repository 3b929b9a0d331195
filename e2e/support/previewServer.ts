import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Serves the exported browser preview. A path without a file extension is a route of the app. */
export async function startPreviewServer() {
  const httpServer = createServer(async (req, res) => {
    const pathname = decodeURIComponent(new URL(req.url, 'http://localhost').pathname);
    const filePath = path.join(PREVIEW_DIRECTORY, path.extname(pathname) ? pathname : 'index.html');
    const content = await readFile(filePath).catch(() => undefined);
    res.writeHead(content ? 200 : 404).end(content);
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return { url: `http://127.0.0.1:${httpServer.address().port}`, stop: () => httpServer.close() };
}
