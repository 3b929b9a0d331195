import { test } from '../support/screenshotFixtures';

test('event list', async ({ page, logins, openApp, capture, captureStates, t }) => {
  await openApp('/events', logins.parent);
  await capture('events');
  await page.getByRole('button', { name: t('events.search') }).click();
  await page.getByRole('searchbox').fill('Chennai');
  await page.getByRole('heading', { name: t('common.noMatches.title') }).waitFor();
  await capture('events-no-matches');
  await page.getByRole('button', { name: t('events.closeSearch') }).click();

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
  await capture('event-detail-full', { height: 2400 });

  await openApp(getPath('Inline Hockey League'), logins.parent);
  await capture('event-detail-closed');

  const path = getPath('Udupi Artistic Open');
  await captureStates('event-detail', { path, user: logins.parent, apiPath: path, height: 950 });
});

test('event detail of an adult skater', async ({ page, logins, openApp, capture, t }) => {
  await openApp('/events', logins.skater);
  await page.getByRole('button', { name: 'State Speed Championship' }).click();
  await page.getByText(t('events.detail.yourSkaters')).waitFor();
  await capture('event-detail-adult');
});

test('never-opened event offline', async ({ page, logins, openApp, capture, t }) => {
  await openApp('/events', logins.parent);
  const eventCard = page.getByRole('button', { name: 'State Speed Championship' });
  await eventCard.waitFor();
  await page.context().setOffline(true);
  await eventCard.click();
  await page.getByText(t('events.detail.unsaved.title')).waitFor();
  await capture('event-detail-unsaved', { height: 900 });
});

test('empty event list', async ({ server, openApp, capture }) => {
  await openApp('/events', await server.call('createUser'));
  await capture('events-empty');
});

test('the District filter', async ({ page, server, openApp, capture, t }) => {
  const district = await server.call('createDistrict', { name: 'Udupi', kannadaName: 'ಉಡುಪಿ' });
  await server.call('createEvent', { title: 'Udupi Open', districtId: district.id });
  await openApp('/events', await server.call('createUser'));
  await page
    .getByRole('button', { name: t('common.filterBy', { filter: t('events.filters.district') }) })
    .click();
  await page.getByRole('radio', { name: /Udupi|ಉಡುಪಿ/ }).click();
  await page.getByText(t('events.filters.stateEventsHidden')).waitFor();
  await capture('events-district-filter');
});
