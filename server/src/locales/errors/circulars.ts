import type { ErrorDefinition } from './definition.js';

export const circularErrors = {} satisfies Record<string, ErrorDefinition>;
