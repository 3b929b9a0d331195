import type { Localized } from '../language.js';

export type ErrorDefinition = Localized<string> & {
  status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;
};
