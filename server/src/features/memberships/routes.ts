import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { decisionBodySchema, reasonBodySchema } from '../../http/fields.js';
import { skaterParamsSchema } from '../skaters/schemas.js';
import { decideMembershipRequest } from './decisions.js';
import {
  type MembershipRequest,
  membershipRequestParamsSchema,
  newMembershipRequestSchema,
} from './schemas.js';
import { leaveClub, removeMember, requestMembership } from './service.js';

export function registerMembershipRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/membership-requests', async (req, res: Response<MembershipRequest>) => {
    res
      .status(201)
      .json(await requestMembership(dependencies, req.user, newMembershipRequestSchema.parse(req.body)));
  });

  router.post('/membership-requests/:requestId/decision', async (req, res: Response<MembershipRequest>) => {
    const { requestId } = membershipRequestParamsSchema.parse(req.params);
    res.json(
      await decideMembershipRequest(dependencies, req.user, requestId, decisionBodySchema.parse(req.body)),
    );
  });

  router.delete('/skaters/:skaterId/membership', async (req, res) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    await leaveClub(dependencies, req.user, skaterId);
    res.sendStatus(204);
  });

  router.post('/skaters/:skaterId/membership/removal', async (req, res) => {
    const { skaterId } = skaterParamsSchema.parse(req.params);
    await removeMember(dependencies, req.user, skaterId, reasonBodySchema.parse(req.body).reason);
    res.sendStatus(204);
  });
}
