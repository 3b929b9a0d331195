import type { Request } from 'express';

import type { Language } from '../locales/language.js';

export function getRequestLanguage(req: Request): Language {
  return req.acceptsLanguages('en', 'kn') === 'kn' ? 'kn' : 'en';
}
