import { accountOperations } from '../features/account/operations.js';
import { authOperations } from '../features/auth/operations.js';
import { clubOperations } from '../features/clubs/operations.js';
import { districtOperations } from '../features/districts/operations.js';
import { entryOperations } from '../features/entries/operations.js';
import { eventOperations } from '../features/events/operations.js';
import { fileOperations } from '../features/files/operations.js';
import { membershipOperations } from '../features/memberships/operations.js';
import { roleOperations } from '../features/roles/operations.js';
import { skaterOperations } from '../features/skaters/operations.js';
import { systemOperations } from '../features/system/operations.js';
import type { Operation } from './operation.js';

export const OPERATIONS: Operation[] = [
  ...accountOperations,
  ...authOperations,
  ...clubOperations,
  ...districtOperations,
  ...entryOperations,
  ...eventOperations,
  ...fileOperations,
  ...membershipOperations,
  ...roleOperations,
  ...skaterOperations,
  ...systemOperations,
];
