import { test as baseTest, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { startPreviewServer } from './previewServer';
import { en } from '../../src/core/i18n/locales/en';
import { kn } from '../../src/core/i18n/locales/kn';
import { startServerProcess } from '../../test/support/serverProcess';

export { expect };

/** Playwright clicks faster than a person can, and the app would read two clicks on one point as a double tap. */
function spaceClickTimestamps() {
  let clickCount = 0;
  const setTimestamp = (event) => Object.defineProperty(event, 'timeStamp', { value: ++clickCount * 1000 });
  addEventListener('click', setTimestamp, { capture: true });
}

export const test = baseTest.extend({
  workerServers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern
    async ({}, use) => {
      const [server, previewServer] = await Promise.all([startServerProcess(), startPreviewServer()]);
      await use({ server, previewServer });
      previewServer.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** The real server, with an empty database. */
  server: async ({ workerServers }, use) => {
    await workerServers.server.call('resetContext');
    await use(workerServers.server);
  },

  language: ({ locale }, use) => use(locale.startsWith('kn') ? 'kn' : 'en'),

  /** The app's translations in the project's language. */
  t: async ({ language }, use) => {
    const resources = { en: { translation: en }, kn: { translation: kn } };
    await use(
      await createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } }),
    );
  },

  /** Opens the preview at `path`, with empty storage, signed in as `user` if one is given. */
  openApp: async ({ page, server, workerServers, language }, use) => {
    const { url } = workerServers.previewServer;
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript(spaceClickTimestamps);

    await use(async (path, user) => {
      const storedItems = { apiBaseUrl: server.url };
      if (user) {
        storedItems.token = user.token;
        storedItems['cache.user'] = JSON.stringify(await server.request(user, 'PATCH', '/me', { language }));
      }
      await page.goto(`${url}/metadata.json`);
      await page.evaluate((items) => {
        sessionStorage.clear();
        Object.assign(sessionStorage, items);
      }, storedItems);
      await page.goto(`${url}${path}`);
      await page.locator('[role=button], [role=tab]').filter({ visible: true }).first().waitFor();
    });
    expect(pageErrors).toEqual([]);
  },
});
