import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const LONG_TITLE = 'Karnataka State Inter-District Sub-Junior and Cadet Speed Skating Championship';

test('managed event list', async ({ page, logins, openApp, capture, captureStates, t }) => {
  await openApp('/manage-events', logins.stateAdmin);
  await capture('manage-events');
  await page.getByRole('tab', { name: t('eventEditor.list.drafts.tab') }).click();
  await capture('manage-events-drafts');
  await captureStates('manage-events', {
    path: '/manage-events',
    user: logins.stateAdmin,
    apiPath: '/events',
  });
});

test('empty managed event list', async ({ server, openApp, capture }) => {
  await openApp('/manage-events', await server.call('createStateAdmin'));
  await capture('manage-events-empty');
});

test('published event', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const { items } = await server.request(logins.stateAdmin, 'GET', '/events?search=State Speed');
  const path = `/manage-events/${items[0].id}`;
  await captureStates('manage-event', {
    path,
    user: logins.stateAdmin,
    apiPath: path.replace('manage-', ''),
  });
  await openApp(path, logins.stateAdmin);
  await capture('manage-event-published');

  await clickButton(page, t('eventEditor.close.action'));
  await capture('manage-event-close');
  await clickButton(page, t('eventEditor.close.action'));
  await clickButton(page, t('eventEditor.reopen.action'));
  await page.getByText(t('eventEditor.reopen.title')).waitFor();
  await capture('manage-event-reopen');
  await clickButton(page, t('common.notNow'));

  await clickButton(page, t('eventEditor.cancel.action'));
  await page.getByRole('radio', { name: t('eventEditor.cancel.reasons.weather') }).click();
  await capture('manage-event-cancel');
  await clickButton(page, t('eventEditor.cancel.action'));
  await page.getByText(t('events.detail.cancelled')).waitFor();
  await capture('manage-event-cancelled');
});

test('ended event', async ({ page, server, openApp, capture, t }) => {
  const { event, official } = await server.call('createCheckedInFixture', { event: { title: LONG_TITLE } });
  await server.call('setCurrentTime', '2027-03-01T04:00:00Z');
  await openApp(`/manage-events/${event.id}`, official);
  await capture('manage-event-ended', { height: 1300 });

  await openApp(`/manage-events/${event.id}`, await server.call('createStateAdmin'));
  await clickButton(page, t('eventEditor.cancel.action'));
  await page.getByText(t('eventEditor.cancel.checkedIn', { checkedInCount: 1 })).waitFor();
  await capture('manage-event-ended-cancel');
});

test('draft event', async ({ page, server, openApp, capture, t }) => {
  const event = await server.call('createEvent', { title: LONG_TITLE, status: 'draft' });
  await openApp(`/manage-events/${event.id}`, await server.call('createStateAdmin'));
  await capture('manage-event-draft');
  await clickButton(page, t('eventEditor.publish.action'));
  await capture('manage-event-publish');
  await clickButton(page, t('common.notNow'));
  await clickButton(page, t('eventEditor.delete.action'));
  await capture('manage-event-delete');
});

test('draft that cannot be published', async ({ server, openApp, capture }) => {
  const event = await server.call('createEvent', { status: 'draft', categories: [] });
  await openApp(`/manage-events/${event.id}`, await server.call('createStateAdmin'));
  await capture('manage-event-incomplete');
});
