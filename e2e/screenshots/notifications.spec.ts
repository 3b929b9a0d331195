import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Venkata Naga Sai Lakshmi Narasimha Subrahmanya Chandrashekhara Bharadwaj Shastri';

test('inbox', async ({ page, logins, openApp, capture, captureStates, t }) => {
  await openApp('/notifications', logins.parent);
  await capture('inbox', { height: 1100 });

  await page.getByRole('button', { name: t('notifications.markAllRead') }).click();
  await page
    .getByRole('img', { name: t('notifications.unread') })
    .first()
    .waitFor({ state: 'detached' });
  await capture('inbox-read');

  await captureStates('inbox', { path: '/notifications', user: logins.clubAdmin, apiPath: '/notifications' });
});

test('empty inbox', async ({ server, openApp, capture }) => {
  await openApp('/notifications', await server.call('createUser'));
  await capture('inbox-empty');
});

test('banner with a long name', async ({ page, server, openApp, capture, t }) => {
  const { owner, clubAdmin, entry } = await server.call('createSubmittedEntryFixture', {
    skater: { fullName: LONG_NAME },
    event: { title: 'State Speed Championship' },
  });
  const streamResponse = page.waitForResponse('**/notifications/stream');
  await openApp('/notifications', owner);
  await streamResponse;

  await server.call('advanceMinutes', 1);
  await server.request(clubAdmin, 'POST', `/entries/${entry.id}/decision`, { decision: 'approve' });
  await page.getByText(t('notifications.unreadCount', { count: 2 })).waitFor();
  await page.getByTestId('notification-banner').waitFor();
  await capture('notification-banner');
});

test('permission tip', async ({ page, logins, openApp, capture, t }) => {
  await page.addInitScript(() => sessionStorage.setItem('pushPermission', 'denied'));
  await openApp('/', logins.parent);
  await page.getByText(t('notifications.permissionTip.title')).waitFor();
  await capture('home-permission-tip');
});
