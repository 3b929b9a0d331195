import type { ErrorDefinition } from './definition.js';

export const approvalErrors = {} satisfies Record<string, ErrorDefinition>;
