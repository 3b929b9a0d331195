import AxeBuilder from '@axe-core/playwright';

import { test as baseTest, expect } from './fixtures';

export { expect };

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone has no document title, and its scroll views need no keyboard focus.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    // react-native-web removes the role, but not aria-modal, from a sheet that another sheet covers.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

export const test = baseTest.extend({
  /** Seeds the sample season, and returns a session for each test login. */
  logins: async ({ server }, use) => {
    await server.call('seedSeason');
    const logins = {};
    for (const role of ['parent', 'skater', 'clubAdmin', 'districtOfficial', 'stateAdmin']) {
      logins[role] = await server.call('signInTestLogin', role);
    }
    await use(logins);
  },

  /** Saves screenshots/<project>/<name>.png and checks the screen with axe. `height` shows more of a long screen. */
  capture: async ({ page, t }, use, testInfo) => {
    await use(async (name, { height = undefined, isLoading = false } = {}) => {
      const viewport = page.viewportSize();
      if (height) await page.setViewportSize({ ...viewport, height });
      if (!isLoading)
        await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);

      expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
      await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
        animations: 'disabled',
      });
      await page.setViewportSize(viewport);
    });
  },

  /** Captures `<name>-loading`, `<name>-error` and `<name>-offline`, by holding and failing the GETs of `apiPath`. */
  captureStates: async ({ page, server, openApp, capture, t }, use) => {
    await use(async (name, { path, user, apiPath, height = undefined }) => {
      const matchesApiPath = (url) => url.origin === server.url && url.pathname === apiPath;
      const errorResponse = { status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} };
      let releaseRequests;
      const releasePromise = new Promise((resolve) => (releaseRequests = resolve));
      await page.route(matchesApiPath, (route) => releasePromise.then(() => route.fulfill(errorResponse)));

      await openApp(path, user);
      await capture(`${name}-loading`, { height, isLoading: true });

      releaseRequests();
      const retryButtons = page.getByRole('button', { name: t('common.retry') });
      await retryButtons.first().waitFor();
      await capture(`${name}-error`, { height });

      await page.unroute(matchesApiPath);
      await openApp(path, user);
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
      await page.context().setOffline(true);
      await page.getByText(t('common.offline.message')).filter({ visible: true }).first().waitFor();
      await capture(`${name}-offline`);
      await page.context().setOffline(false);
    });
  },
});
