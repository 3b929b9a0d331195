import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanya Lakshminarayana Chandrashekhara Sharma';

async function getClubPath(server, clubAdmin) {
  const { clubId } = await server.request(clubAdmin, 'GET', '/me');
  return `/clubs/${clubId}`;
}

test('entry queue', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const path = `${await getClubPath(server, logins.clubAdmin)}/console?tab=entries`;
  await openApp(path, logins.clubAdmin);
  await capture('club-entries-unselected');
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await capture('club-entries');
  await capture('club-entries-full', { height: 1600 });

  await clickButton(page, t('approvals.details.open', { name: 'Fathima Khan' }));
  await capture('club-entry-details');
  await clickButton(page, t('common.close'));

  await clickButton(page, t('approvals.reject'));
  await page.getByRole('radio').first().waitFor();
  await clickButton(page, t('approvals.reject'));
  await page.getByText(t('common.form.reasonRequired')).waitFor();
  await capture('club-entries-rejection');

  await captureStates('club-entries', { path, user: logins.clubAdmin, apiPath: '/entry-requests' });
});

test('membership queue', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const path = `${await getClubPath(server, logins.clubAdmin)}/console?tab=memberships`;
  await openApp(path, logins.clubAdmin);
  await page.getByRole('checkbox').first().click();
  await capture('club-memberships');

  await clickButton(page, t('common.search'));
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(t('common.noMatches.title'), { exact: true }).waitFor();
  await capture('club-memberships-search');

  await captureStates('club-memberships', { path, user: logins.clubAdmin, apiPath: '/membership-requests' });
});

test('long name, duplicate and partial failure', async ({ page, server, openApp, capture, t }) => {
  const { club, clubAdmin } = await server.call('createClubFixture', { name: 'Mysuru Wheelers' });
  await server.call('createMember', club, { fullName: LONG_NAME });
  const skater = await server.call('createPendingMember', club, { fullName: LONG_NAME });
  await server.call('createPendingMember', club, { fullName: 'Meera Rao' });
  await openApp(`/clubs/${club.id}/console?tab=memberships`, clubAdmin);
  await clickButton(page, t('approvals.selectAllCounted', { count: 2 }));
  await page.getByText(t('approvals.approveSelected', { count: 2 })).waitFor();
  await capture('club-memberships-long-name');

  await clickButton(page, t('approvals.details.open', { name: LONG_NAME }));
  await capture('club-membership-details');
  await clickButton(page, t('approvals.reject'));
  await capture('club-membership-rejection');
  await clickButton(page, t('common.close'));

  // The request is decided while the approval is in transit, so that no live update deselects it first.
  const decisionPath = `/membership-requests/${skater.membershipRequestId}/decision`;
  await page.route('**/membership-requests/decisions', async (route) => {
    await server.request(await server.call('createClubAdmin', club), 'POST', decisionPath, {
      decision: 'approve',
    });
    await route.continue();
  });
  await clickButton(page, t('approvals.approveSelected', { count: 2 }));
  await page.getByText(t('approvals.memberships.empty.title')).waitFor();
  await capture('club-decision-failure');
  await clickButton(page, t('approvals.failures.open'));
  await capture('club-decision-failure-details');
});

test('a request that is cancelled while its sheet is open', async ({ page, server, openApp, capture, t }) => {
  const { club, clubAdmin } = await server.call('createClubFixture');
  const skater = await server.call('createPendingMember', club, { fullName: LONG_NAME });
  await openApp(`/clubs/${club.id}/console?tab=memberships`, clubAdmin);
  await clickButton(page, t('approvals.details.open', { name: LONG_NAME }));

  await server.request(skater.owner, 'DELETE', `/skaters/${skater.id}/membership`);
  await page.getByText(t('approvals.noLongerWaiting')).waitFor();
  await capture('club-membership-cancelled');
});

test('roster', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const clubPath = await getClubPath(server, logins.clubAdmin);
  const path = `${clubPath}/console?tab=roster`;
  await openApp(path, logins.clubAdmin);
  await capture('club-roster');
  await clickButton(page, `${t('common.edit')}:`);
  await capture('club-roster-editing');
  await clickButton(page, t('approvals.removal.open', { name: 'Ananya Rao' }));
  await capture('club-member-removal');

  await captureStates('club-roster', { path, user: logins.clubAdmin, apiPath: `${clubPath}/members` });
});

test('members who have not entered', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const user = logins.clubAdmin;
  const clubPath = await getClubPath(server, user);
  const { items } = await server.request(user, 'GET', `${clubPath}/open-events`);
  const path = `${clubPath}/unentered`;
  const apiPath = `${clubPath}/open-events`;
  await openApp(path, user);
  await clickButton(page, `${t('approvals.reminders.remind')}: ${items[1].title}`);
  await page.getByText(t('approvals.reminders.sentToday')).waitFor();
  await capture('club-open-events');
  await captureStates('club-open-events', { path, user, apiPath });

  await openApp(`${path}/${items[0].id}`, user);
  await capture('club-unentered');
  await captureStates('club-unentered', {
    path: `${path}/${items[0].id}`,
    user,
    apiPath: `${apiPath}/${items[0].id}/unentered`,
  });
});

test('contact details', async ({ server, logins, openApp, capture, captureStates }) => {
  const clubPath = await getClubPath(server, logins.clubAdmin);
  const path = `${clubPath}/contact`;
  await openApp(path, logins.clubAdmin);
  await capture('club-contact');

  await captureStates('club-contact', { path, user: logins.clubAdmin, apiPath: clubPath });
});

test('empty console', async ({ server, openApp, capture }) => {
  const { club, clubAdmin } = await server.call('createClubFixture', { name: 'Udupi Rollers' });
  await openApp(`/clubs/${club.id}/unentered`, clubAdmin);
  await capture('club-open-events-empty');
  const event = await server.call('createEvent');
  for (const tab of ['memberships', 'entries', 'roster']) {
    await openApp(`/clubs/${club.id}/console?tab=${tab}`, clubAdmin);
    await capture(`club-${tab}-empty`);
  }
  await openApp(`/clubs/${club.id}/unentered/${event.id}`, clubAdmin);
  await capture('club-unentered-empty');
});
