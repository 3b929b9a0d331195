import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { createRawBodyParser, getRawBody } from '../../http/bodyParsers.js';
import type { Page } from '../../http/pagination.js';
import { deleteSkater } from './deletion.js';
import { deletePhoto, replacePhoto } from './photos.js';
import { readOwnSkaters, readSkater, revealIdNumber } from './reads.js';
import {
  newSkaterSchema,
  type RevealedIdNumber,
  type Skater,
  skaterChangesSchema,
  type SkaterDetail,
  skaterParamsSchema,
} from './schemas.js';
import { createSkater, editSkater } from './service.js';

export function registerSkaterRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/skaters', async (req, res: Response<Page<Skater>>) => {
    res.json(await readOwnSkaters(dependencies, req.user));
  });

  router.post('/skaters', async (req, res: Response<SkaterDetail>) => {
    res.status(201).json(await createSkater(dependencies, req.user, newSkaterSchema.parse(req.body)));
  });

  router.get('/skaters/:skaterId', async (req, res: Response<SkaterDetail>) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    res.json(await readSkater(dependencies, req.user, skaterId));
  });

  router.patch('/skaters/:skaterId', async (req, res: Response<SkaterDetail>) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    res.json(await editSkater(dependencies, req.user, skaterId, skaterChangesSchema.parse(req.body)));
  });

  router.delete('/skaters/:skaterId', async (req, res) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    await deleteSkater(dependencies, req.user, skaterId);
    res.sendStatus(204);
  });

  router.put(
    '/skaters/:skaterId/photo',
    createRawBodyParser('500kb'),
    async (req, res: Response<SkaterDetail>) => {
      const { skaterId } = skaterParamsSchema.parse(req.params);
      res.json(await replacePhoto(dependencies, req.user, skaterId, getRawBody(req)));
    },
  );

  router.delete('/skaters/:skaterId/photo', async (req, res) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    await deletePhoto(dependencies, req.user, skaterId);
    res.sendStatus(204);
  });

  router.post('/skaters/:skaterId/id-number/reveal', async (req, res: Response<RevealedIdNumber>) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    res.json(await revealIdNumber(dependencies, req.user, skaterId));
  });
}
