import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { dependencies } from '../support/context.js';

async function getPrivacyNotice(language: string) {
  return (await createClient().get('/privacy-notice').set('Accept-Language', language)).body;
}

it.each(['en', 'kn'])(
  'names the association and its support contact in %s, without a session',
  async (language) => {
    const { summary, sections } = await getPrivacyNotice(language);

    expect(summary).toContain(dependencies.settings.associationName);
    expect(sections.at(-1).paragraphs[0]).toContain(dependencies.settings.supportContact);
  },
);

it('has a Kannada paragraph for each English paragraph', async () => {
  const { sections: englishSections } = await getPrivacyNotice('en');

  const { sections: kannadaSections } = await getPrivacyNotice('kn');

  const kannadaText = expect.stringMatching(/\p{Script=Kannada}/u);
  expect(kannadaSections).toEqual(
    englishSections.map(({ paragraphs }) => ({
      heading: kannadaText,
      paragraphs: paragraphs.map(() => kannadaText),
    })),
  );
});
