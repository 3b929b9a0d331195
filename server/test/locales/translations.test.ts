import { expect, it } from 'vitest';

import { ERROR_CATALOG } from '../../src/locales/errors/index.js';
import { EXPORT_LABELS } from '../../src/locales/exports.js';
import { CODE_EMAIL, NEUTRAL_PUSH_TEXT, REMOVED_SKATER_LABEL } from '../../src/locales/labels.js';
import { NOTIFICATION_CATALOG } from '../../src/locales/notifications/index.js';
import { WEB_PAGE_TEXT } from '../../src/locales/webPages.js';

const PLACEHOLDER_PATTERN = /\{\w+\}/g;

function listTranslations(key: string, { en, kn }) {
  if (typeof en === 'string') return [{ key, en, kn }];
  return Object.keys(en).flatMap((name) =>
    listTranslations(`${key}.${name}`, { en: en[name], kn: kn[name] }),
  );
}

function listPlaceholders(template: string) {
  return (template.match(PLACEHOLDER_PATTERN) ?? []).toSorted();
}

const TRANSLATIONS = [
  ERROR_CATALOG,
  NOTIFICATION_CATALOG,
  EXPORT_LABELS,
  { CODE_EMAIL, NEUTRAL_PUSH_TEXT, REMOVED_SKATER_LABEL, WEB_PAGE_TEXT },
].flatMap((catalog) => Object.entries(catalog).flatMap(([key, text]) => listTranslations(key, text)));

it('gives each Kannada text the placeholders of its English text', () => {
  for (const { key, en, kn } of TRANSLATIONS) expect(listPlaceholders(kn), key).toEqual(listPlaceholders(en));
});

it('leaves no text in English but the link to the English page', () => {
  const untranslatedTexts = TRANSLATIONS.filter(
    ({ kn }) => kn.replace(PLACEHOLDER_PATTERN, '') !== '' && !/\p{Script=Kannada}/u.test(kn),
  );

  expect(untranslatedTexts.map(({ key }) => key)).toEqual(['WEB_PAGE_TEXT.otherLanguage']);
});
