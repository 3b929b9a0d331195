import type { PermissionTable } from './rows.js';

export const CHECK_IN_ROWS: PermissionTable = {};
