import { accountOperations } from '../features/account/operations.js';
import { approvalOperations } from '../features/approvals/operations.js';
import { auditOperations } from '../features/audit/operations.js';
import { authOperations } from '../features/auth/operations.js';
import { checkInOperations } from '../features/checkIns/operations.js';
import { circularOperations } from '../features/circulars/operations.js';
import { clubOperations } from '../features/clubs/operations.js';
import { districtOperations } from '../features/districts/operations.js';
import { entryOperations } from '../features/entries/operations.js';
import { entryListOperations } from '../features/entryLists/operations.js';
import { eventOperations } from '../features/events/operations.js';
import { fileOperations } from '../features/files/operations.js';
import { membershipOperations } from '../features/memberships/operations.js';
import { notificationOperations } from '../features/notifications/operations.js';
import { overviewOperations } from '../features/overview/operations.js';
import { paymentOperations } from '../features/payments/operations.js';
import { peopleOperations } from '../features/people/operations.js';
import { recordOperations } from '../features/records/operations.js';
import { refundOperations } from '../features/refunds/operations.js';
import { roleOperations } from '../features/roles/operations.js';
import { skaterOperations } from '../features/skaters/operations.js';
import { systemOperations } from '../features/system/operations.js';
import { webPageOperations } from '../features/webPages/operations.js';
import type { Operation } from './operation.js';

export const OPERATIONS: Operation[] = [
  ...accountOperations,
  ...approvalOperations,
  ...auditOperations,
  ...authOperations,
  ...checkInOperations,
  ...circularOperations,
  ...clubOperations,
  ...districtOperations,
  ...entryOperations,
  ...entryListOperations,
  ...eventOperations,
  ...fileOperations,
  ...membershipOperations,
  ...notificationOperations,
  ...overviewOperations,
  ...paymentOperations,
  ...peopleOperations,
  ...recordOperations,
  ...refundOperations,
  ...roleOperations,
  ...skaterOperations,
  ...systemOperations,
  ...webPageOperations,
];
