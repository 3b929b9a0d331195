import type { ErrorDefinition } from './definition.js';

export const entryListErrors = {} satisfies Record<string, ErrorDefinition>;
