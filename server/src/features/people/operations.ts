import type { Operation } from '../../http/operation.js';

export const peopleOperations: Operation[] = [];
