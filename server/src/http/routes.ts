/** Features share one router, because leaving a nested one costs a request a turn of the event loop. */
import type { Router } from 'express';

import type { Dependencies } from '../dependencies.js';
import { registerAccountRoutes, registerPrivacyNoticeRoutes } from '../features/account/routes.js';
import { registerApprovalRoutes } from '../features/approvals/routes.js';
import { registerAuditRoutes } from '../features/audit/routes.js';
import { registerSignInRoutes, registerSignOutRoutes } from '../features/auth/routes.js';
import { registerCheckInRoutes } from '../features/checkIns/routes.js';
import { registerCircularRoutes } from '../features/circulars/routes.js';
import { registerClubRoutes } from '../features/clubs/routes.js';
import { registerDistrictRoutes } from '../features/districts/routes.js';
import { registerEntryRoutes } from '../features/entries/routes.js';
import { registerEntryListRoutes } from '../features/entryLists/routes.js';
import { registerEventRoutes } from '../features/events/routes.js';
import { registerFileDownloadRoutes, registerFileUploadRoutes } from '../features/files/routes.js';
import { registerMembershipRoutes } from '../features/memberships/routes.js';
import { registerNotificationRoutes } from '../features/notifications/routes.js';
import { registerOverviewRoutes } from '../features/overview/routes.js';
import { registerPaymentCallbackRoutes, registerPaymentRoutes } from '../features/payments/routes.js';
import { registerPeopleRoutes } from '../features/people/routes.js';
import { registerRecordRoutes } from '../features/records/routes.js';
import { registerRefundRoutes } from '../features/refunds/routes.js';
import { registerRoleRoutes } from '../features/roles/routes.js';
import { registerSkaterRoutes } from '../features/skaters/routes.js';
import { registerSystemRoutes } from '../features/system/routes.js';
import { registerWebPageRoutes } from '../features/webPages/routes.js';

/** Routes that need no session. Each one parses its own body. */
export function registerPublicRoutes(router: Router, dependencies: Dependencies): void {
  registerFileDownloadRoutes(router, dependencies);
  registerPaymentCallbackRoutes(router, dependencies);
  registerPrivacyNoticeRoutes(router, dependencies);
  registerSignInRoutes(router, dependencies);
  registerSystemRoutes(router, dependencies);
  registerWebPageRoutes(router, dependencies);
}

export function registerSessionRoutes(router: Router, dependencies: Dependencies): void {
  registerAccountRoutes(router, dependencies);
  registerApprovalRoutes(router, dependencies);
  registerAuditRoutes(router, dependencies);
  registerCheckInRoutes(router, dependencies);
  registerCircularRoutes(router, dependencies);
  registerClubRoutes(router, dependencies);
  registerDistrictRoutes(router, dependencies);
  registerEntryRoutes(router, dependencies);
  registerEntryListRoutes(router, dependencies);
  registerEventRoutes(router, dependencies);
  registerFileUploadRoutes(router, dependencies);
  registerMembershipRoutes(router, dependencies);
  registerNotificationRoutes(router, dependencies);
  registerOverviewRoutes(router, dependencies);
  registerPaymentRoutes(router, dependencies);
  registerPeopleRoutes(router, dependencies);
  registerRecordRoutes(router, dependencies);
  registerRefundRoutes(router, dependencies);
  registerRoleRoutes(router, dependencies);
  registerSignOutRoutes(router, dependencies);
  registerSkaterRoutes(router, dependencies);
}
