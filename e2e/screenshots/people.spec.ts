import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Sri Venkateshwara Lakshminarayana Subrahmanyam Roller Skating Academy Doddaballa';

test('people and roles', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const user = logins.stateAdmin;
  const club = await server.call('createClub', { name: LONG_NAME });
  const person = await server.call('createUser', {
    name: LONG_NAME,
    roles: [{ role: 'parent' }, { role: 'club_admin', clubId: club.id }],
  });
  await server.request(user, 'POST', '/role-grants', {
    contact: 'treasurer@example.org',
    staffRole: { role: 'state_admin' },
  });
  await openApp('/people', user);
  await capture('people');

  await clickButton(page, t('people.grant.title'));
  await clickButton(page, t('people.grant.submit'));
  await capture('people-grant');
  await page.getByRole('button', { name: t('people.grant.person'), exact: true }).click();
  await page.getByRole('searchbox').last().fill('81234 56789');
  await page.getByText(t('people.grant.unknownContact')).waitFor();
  await capture('people-grant-new-contact');

  await openApp(`/people/${person.id}`, user);
  await capture('people-long-name');
  const path = `/people/${logins.clubAdmin.id}`;
  await openApp(path, user);
  await capture('people-person');
  await clickButton(page, t('people.revoke.label', { role: '' }));
  await capture('people-revoke-sheet');

  await captureStates('people', { path: '/people', user, apiPath: '/users' });
  await captureStates('people-person', { path, user, apiPath: `/users/${logins.clubAdmin.id}` });
});
