import type { RequestHandler, Response, Router } from 'express';

import { assertOrganizer } from '../../authorization/scopes.js';
import type { Dependencies } from '../../dependencies.js';
import { createRawBodyParser, getRawBody } from '../../http/bodyParsers.js';
import { uploadAttachment } from './attachments.js';
import { getFileContent } from './queries.js';
import { type Attachment, downloadQuerySchema, fileParamsSchema, uploadQuerySchema } from './schemas.js';
import { assertValidSignature } from './signedUrls.js';

// Runs before the body parser, so that only staff can make the server buffer 10 MB.
const requireOrganizer: RequestHandler = (req, _res, next) => {
  assertOrganizer(req.user);
  next();
};

export function registerFileUploadRoutes(router: Router, dependencies: Dependencies): void {
  router.post(
    '/files',
    requireOrganizer,
    createRawBodyParser('10mb'),
    async (req, res: Response<Attachment>) => {
      const { name } = uploadQuerySchema.parse(req.query);
      res.status(201).json(await uploadAttachment(dependencies, req.user, name, getRawBody(req)));
    },
  );
}

export function registerFileDownloadRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/files/:fileId', async (req, res) => {
    const { fileId } = fileParamsSchema.parse(req.params);
    const query = downloadQuerySchema.parse(req.query);
    assertValidSignature(dependencies, fileId, query);

    const { name, contentType, content } = await getFileContent(dependencies.pool, fileId, query.variant);
    // res.attachment encodes the file name; "inline" lets the browser show the file instead of saving it.
    res.attachment(name);
    res.set('Content-Disposition', res.get('Content-Disposition')?.replace('attachment', 'inline'));
    res.set({ 'Cache-Control': 'private, max-age=600', 'Cross-Origin-Resource-Policy': 'cross-origin' });
    // Safari applies the policy's object-src to its own PDF viewer, and then shows no document.
    res.removeHeader('Content-Security-Policy');
    res.type(contentType).send(content);
  });
}
