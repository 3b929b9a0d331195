import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Sri Venkateshwara Lakshminarayana Subrahmanyam Roller Skating Academy Doddaballa';

test('Manage tab', async ({ logins, openApp, capture, captureStates }) => {
  await openApp('/manage', logins.stateAdmin);
  await capture('manage-state');
  await capture('manage-state-full', { height: 1300 });
  await openApp('/manage', logins.districtOfficial);
  await capture('manage-district');
  await openApp('/manage', logins.clubAdmin);
  await capture('manage-club');

  await captureStates('manage', { path: '/manage', user: logins.stateAdmin, apiPath: '/overview' });
});

test('Manage tab of a new deployment', async ({ server, openApp, capture }) => {
  await openApp('/manage', await server.call('createStateAdmin'));
  await capture('manage-setup');
});

test('Manage tab of a suspended club', async ({ server, openApp, capture }) => {
  const { club, clubAdmin } = await server.call('createClubFixture', { name: LONG_NAME });
  await server.request(await server.call('createStateAdmin'), 'POST', `/clubs/${club.id}/suspend`, {
    reason: 'Annual fee is unpaid',
  });
  await openApp('/manage', clubAdmin);
  await capture('manage-suspended');
});

test('Manage tab with a saved check-in list', async ({ page, server, openApp, capture, t }) => {
  const { official, event } = await server.call('createCheckInFixture');
  await openApp(`/events/${event.id}/check-in`, official);
  await page.waitForFunction(() => sessionStorage.getItem('cache.checkInLists'));
  await page.goto(new URL('/manage', page.url()).href);
  await page.getByText(t('manage.checkInHint')).waitFor();
  await capture('manage-check-in');
});
