import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Sri Venkateshwara Lakshminarayana Subrahmanyam Roller Skating Academy Doddaballa';

function clickButton(page, name: string) {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

async function findRecord(server, user, path: string) {
  return (await server.request(user, 'GET', path)).items[0];
}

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

test('consoles of a new deployment', async ({ page, server, openApp, capture, t }) => {
  const stateAdmin = await server.call('createStateAdmin');
  await openApp('/manage', stateAdmin);
  await capture('manage-setup');

  for (const name of ['manage-districts', 'manage-clubs', 'records', 'audit-log']) {
    await openApp(`/${name}`, stateAdmin);
    await capture(`${name}-empty`);
  }

  await openApp('/manage-districts/new', stateAdmin);
  await clickButton(page, t('common.save'));
  await capture('manage-districts-new');
});

test('suspended club', async ({ page, server, openApp, capture, t }) => {
  const { club, clubAdmin } = await server.call('createClubFixture', { name: LONG_NAME });
  await openApp(`/manage-clubs/${club.id}`, await server.call('createStateAdmin'));
  await clickButton(page, t('clubAdministration.suspend.action'));
  await page.getByRole('radio').last().click();
  await capture('manage-clubs-suspend-sheet');

  await clickButton(page, t('clubAdministration.suspend.confirm'));
  await page.getByRole('button', { name: t('clubAdministration.reinstate.action') }).waitFor();
  await capture('manage-clubs-suspended');
  await clickButton(page, t('clubAdministration.reinstate.action'));
  await capture('manage-clubs-reinstate-sheet');

  await openApp('/manage', clubAdmin);
  await capture('manage-suspended');
});

test('club administration', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const user = logins.stateAdmin;
  await openApp('/manage-clubs', user);
  await capture('manage-clubs');
  await openApp('/manage-clubs?filter=pending', user);
  await capture('manage-clubs-pending');

  await clickButton(page, 'Nanjangud Speed Club');
  await capture('manage-clubs-application');
  await clickButton(page, t('clubAdministration.reject.action'));
  await capture('manage-clubs-reject-sheet');

  await openApp('/manage-clubs?filter=without_admin', user);
  await clickButton(page, 'Coastal Inline Club');
  await capture('manage-clubs-without-admin');
  await clickButton(page, t('clubAdministration.withoutAdmin.action'));
  await capture('people-grant-applicant');

  const path = `/manage-clubs/${(await findRecord(server, user, '/clubs?search=Wheelers')).id}`;
  await openApp(path, logins.districtOfficial);
  await capture('manage-clubs-approved');

  await captureStates('manage-clubs', { path: '/manage-clubs', user, apiPath: '/clubs' });
  await captureStates('manage-clubs-detail', { path, user, apiPath: path.replace('manage-', '') });
});

test('districts', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const user = logins.stateAdmin;
  await openApp('/manage-districts', user);
  await capture('manage-districts');

  const apiPath = `/districts/${(await findRecord(server, user, '/districts?search=Mysuru')).id}`;
  const path = `${apiPath}/edit`;
  await openApp(path, logins.districtOfficial);
  await capture('manage-districts-contact');
  await openApp(path, user);
  await capture('manage-districts-edit');
  await clickButton(page, t('districts.deactivate.action'));
  await capture('manage-districts-deactivate-sheet');

  await captureStates('manage-districts', { path: '/manage-districts', user, apiPath: '/districts' });
  await captureStates('manage-districts-edit', { path, user, apiPath });
});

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

test('records and audit log', async ({ page, logins, openApp, capture, captureStates, t }) => {
  const user = logins.stateAdmin;
  await openApp('/records', user);
  await capture('records-skaters');
  for (const recordType of ['entries', 'payments'] as const) {
    await page
      .getByRole('tab', { name: t(`records.${recordType}.title`) })
      .last()
      .click();
    await capture(`records-${recordType}`);
  }

  await openApp('/audit-log', user);
  await capture('audit-log');

  await captureStates('records', { path: '/records', user, apiPath: '/records/skaters' });
  await captureStates('audit-log', { path: '/audit-log', user, apiPath: '/audit-records' });
});
