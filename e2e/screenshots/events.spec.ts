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

test('event detail', async ({ page, logins, openApp, capture, captureStates, server, t }) => {
  const { items: events } = await server.request(logins.parent, 'GET', '/events');
  const getPath = (title) => `/events/${events.find((event) => event.title === title).id}`;

  await openApp(getPath('State Speed Championship'), logins.parent);
  await capture('event-detail');
  await page.getByRole('button', { name: t('events.ages', { range: '12–14' }) }).click();
  await capture('event-detail-full', { height: 2000 });

  await openApp(getPath('Inline Hockey League'), logins.parent);
  await capture('event-detail-closed');

  const path = getPath('Udupi Artistic Open');
  await captureStates('event-detail', { path, user: logins.parent, apiPath: path });
});

test('empty event list', async ({ server, openApp, capture }) => {
  await openApp('/events', await server.call('createUser'));
  await capture('events-empty');
});
