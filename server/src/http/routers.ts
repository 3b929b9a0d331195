import type { RequestHandler } from 'express';

import type { Dependencies } from '../dependencies.js';
import { createAccountRouter, createPrivacyNoticeRouter } from '../features/account/routes.js';
import { createApprovalRouter } from '../features/approvals/routes.js';
import { createAuditRouter } from '../features/audit/routes.js';
import { createSignInRouter, createSignOutRouter } from '../features/auth/routes.js';
import { createCheckInRouter } from '../features/checkIns/routes.js';
import { createCircularRouter } from '../features/circulars/routes.js';
import { createClubRouter } from '../features/clubs/routes.js';
import { createDistrictRouter } from '../features/districts/routes.js';
import { createEntryRouter } from '../features/entries/routes.js';
import { createEntryListRouter } from '../features/entryLists/routes.js';
import { createEventRouter } from '../features/events/routes.js';
import { createFileDownloadRouter, createFileUploadRouter } from '../features/files/routes.js';
import { createMembershipRouter } from '../features/memberships/routes.js';
import { createNotificationRouter } from '../features/notifications/routes.js';
import { createOverviewRouter } from '../features/overview/routes.js';
import { createPaymentCallbackRouter, createPaymentRouter } from '../features/payments/routes.js';
import { createPeopleRouter } from '../features/people/routes.js';
import { createRecordRouter } from '../features/records/routes.js';
import { createRefundRouter } from '../features/refunds/routes.js';
import { createRoleRouter } from '../features/roles/routes.js';
import { createSkaterRouter } from '../features/skaters/routes.js';
import { createSystemRouter } from '../features/system/routes.js';
import { createWebPageRouter } from '../features/webPages/routes.js';
import { parseJsonBody } from './bodyParsers.js';

/** Routes that need no session. Each one parses its own body. */
export function createPublicRouters(dependencies: Dependencies): RequestHandler[] {
  return [
    createFileDownloadRouter(dependencies),
    createPaymentCallbackRouter(dependencies),
    createPrivacyNoticeRouter(dependencies),
    createSignInRouter(dependencies),
    createSystemRouter(dependencies),
    createWebPageRouter(dependencies),
  ];
}

export function createSessionRouters(dependencies: Dependencies): RequestHandler[] {
  return [
    parseJsonBody,
    createAccountRouter(dependencies),
    createApprovalRouter(dependencies),
    createAuditRouter(dependencies),
    createCheckInRouter(dependencies),
    createCircularRouter(dependencies),
    createClubRouter(dependencies),
    createDistrictRouter(dependencies),
    createEntryRouter(dependencies),
    createEntryListRouter(dependencies),
    createEventRouter(dependencies),
    createFileUploadRouter(dependencies),
    createMembershipRouter(dependencies),
    createNotificationRouter(dependencies),
    createOverviewRouter(dependencies),
    createPaymentRouter(dependencies),
    createPeopleRouter(dependencies),
    createRecordRouter(dependencies),
    createRefundRouter(dependencies),
    createRoleRouter(dependencies),
    createSignOutRouter(dependencies),
    createSkaterRouter(dependencies),
  ];
}
