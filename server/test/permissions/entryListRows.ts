import type { PermissionTable } from './rows.js';

export const ENTRY_LIST_ROWS: PermissionTable = {};
