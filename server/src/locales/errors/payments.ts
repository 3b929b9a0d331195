import type { ErrorDefinition } from './definition.js';

export const paymentErrors = {} satisfies Record<string, ErrorDefinition>;
