import { test } from '../support/screenshotFixtures';

test('event list', async ({ page, logins, openApp, capture, captureStates, t }) => {
  await openApp('/events', logins.parent);
  await capture('events');

  await page
    .getByRole('button', { name: t('events.filters.district') })
    .first()
    .click();
  await capture('events-district-filter');

  await captureStates('events', { path: '/events', user: logins.clubAdmin, apiPath: '/events' });
});

test('empty event list', async ({ server, openApp, capture }) => {
  await openApp('/events', await server.call('createUser'));
  await capture('events-empty');
});
