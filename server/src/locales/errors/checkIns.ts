import type { ErrorDefinition } from './definition.js';

export const checkInErrors = {} satisfies Record<string, ErrorDefinition>;
