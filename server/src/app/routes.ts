import type { Router } from 'express';

import type { Dependencies } from '../dependencies.js';
import { registerAccountDeletionRoutes } from '../features/accountDeletion/routes.js';
import { registerApprovalRoutes } from '../features/approvals/routes.js';
import { registerAuditRoutes } from '../features/audit/routes.js';
import { createAuthenticationMiddleware } from '../features/auth/middleware.js';
import { registerAuthRoutes } from '../features/auth/routes.js';
import { registerCheckInRoutes } from '../features/checkIns/routes.js';
import { registerCircularRoutes } from '../features/circulars/routes.js';
import { registerClubRoutes } from '../features/clubs/routes.js';
import { registerDistrictRoutes } from '../features/districts/routes.js';
import { registerEntryRoutes } from '../features/entries/routes.js';
import { registerEntryListRoutes } from '../features/entryLists/routes.js';
import { registerEventManagementRoutes } from '../features/eventManagement/routes.js';
import { registerEventRoutes } from '../features/events/routes.js';
import { registerFileRoutes } from '../features/files/routes.js';
import { registerMembershipRoutes } from '../features/memberships/routes.js';
import { registerNotificationRoutes } from '../features/notifications/routes.js';
import { registerOverviewRoutes } from '../features/overview/routes.js';
import { registerPaymentRoutes } from '../features/payments/routes.js';
import { registerRecordRoutes } from '../features/records/routes.js';
import { registerRefundRoutes } from '../features/refunds/routes.js';
import { registerRoleRoutes } from '../features/roles/routes.js';
import { registerRosterRoutes } from '../features/rosters/routes.js';
import { registerSkaterManagementRoutes } from '../features/skaterManagement/routes.js';
import { registerSkaterRoutes } from '../features/skaters/routes.js';
import { registerSystemRoutes } from '../features/system/routes.js';
import { registerTransferRoutes } from '../features/transfers/routes.js';
import { registerUserRoutes } from '../features/users/routes.js';
import { registerWebPageRoutes } from '../features/webPages/routes.js';
import type { ApiRouter } from '../http/registerRoute.js';

/** Features share one router, because leaving a nested one costs a request a turn of the event loop. */
export function registerRoutes(expressRouter: Router, dependencies: Dependencies): ApiRouter {
  const authenticate = createAuthenticationMiddleware(dependencies);
  const router: ApiRouter = { expressRouter, authenticate, operations: [] };

  registerAccountDeletionRoutes(router, dependencies);
  registerApprovalRoutes(router, dependencies);
  registerAuditRoutes(router, dependencies);
  registerAuthRoutes(router, dependencies);
  registerCheckInRoutes(router, dependencies);
  registerCircularRoutes(router, dependencies);
  registerClubRoutes(router, dependencies);
  registerDistrictRoutes(router, dependencies);
  registerEntryListRoutes(router, dependencies);
  registerEntryRoutes(router, dependencies);
  registerEventManagementRoutes(router, dependencies);
  registerEventRoutes(router, dependencies);
  registerFileRoutes(router, dependencies);
  registerMembershipRoutes(router, dependencies);
  registerNotificationRoutes(router, dependencies);
  registerOverviewRoutes(router, dependencies);
  registerPaymentRoutes(router, dependencies);
  registerRecordRoutes(router, dependencies);
  registerRefundRoutes(router, dependencies);
  registerRoleRoutes(router, dependencies);
  registerRosterRoutes(router, dependencies);
  registerSkaterManagementRoutes(router, dependencies);
  registerSkaterRoutes(router, dependencies);
  registerSystemRoutes(router, dependencies);
  registerTransferRoutes(router, dependencies);
  registerUserRoutes(router, dependencies);
  registerWebPageRoutes(router, dependencies);
  return router;
}
