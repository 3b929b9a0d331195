import { test } from '../support/screenshotFixtures';

async function findClub(server, user, search) {
  return (await server.request(user, 'GET', `/clubs?search=${search}`)).items[0];
}

test('directory', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  await openApp('/directory', logins.parent);
  await capture('directory-clubs');
  await page.getByRole('tab', { name: t('directory.districts') }).click();
  await capture('directory-districts');

  const [skater] = (await server.request(logins.parent, 'GET', '/skaters')).items;
  await openApp(`/directory?skaterId=${skater.id}`, logins.parent);
  await capture('directory-for-skater');

  await captureStates('directory', { path: '/directory', user: logins.parent, apiPath: '/clubs' });
});

test('empty directory', async ({ server, openApp, capture }) => {
  await openApp('/directory', await server.call('createUser'));
  await capture('directory-empty');
});

test('club and district', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const ownClub = await findClub(server, logins.parent, 'Wheelers');
  const path = `/clubs/${ownClub.id}`;
  await openApp(path, logins.parent);
  await capture('directory-club-joined', { height: 1100 });

  await openApp(`/clubs/${(await findClub(server, logins.parent, 'Chamundi')).id}`, logins.parent);
  await capture('directory-club');
  await page.getByRole('button', { name: t('directory.join.action') }).click();
  await capture('directory-join-request');
  await page.getByRole('radio').first().click();
  await capture('directory-join-request-selected');
  await captureStates('directory-club', { path, user: logins.parent, apiPath: path });

  const districtPath = `/districts/${ownClub.districtId}`;
  await openApp(districtPath, logins.parent);
  await capture('directory-district');
  await captureStates('directory-district', {
    path: districtPath,
    user: logins.parent,
    apiPath: districtPath,
  });
});

test('club application', async ({ page, server, openApp, capture, t }) => {
  const district = await server.call('createDistrict', { name: 'Kodagu', kannadaName: 'ಕೊಡಗು' });
  const user = await server.call('createUser');
  await openApp(`/districts/${district.id}`, user);
  await capture('directory-district-empty');

  await page.getByRole('button', { name: t('directory.registration.title') }).click();
  await page.getByLabel(t('directory.registration.name')).fill('Madikeri Hill Skaters');
  await capture('directory-register');
  await page.getByRole('button', { name: t('directory.registration.submit') }).click();
  await page.getByText(t('directory.club.notice.pending')).waitFor();
  await capture('directory-application-pending');

  const [club] = (await server.request(user, 'GET', '/clubs?scope=applied&status=any')).items;
  await server.request(await server.call('createStateAdmin'), 'POST', `/clubs/${club.id}/decision`, {
    decision: 'reject',
    reason: 'Please add the address of your rink.',
  });
  await openApp(`/clubs/${club.id}`, user);
  await capture('directory-application-rejected');
  await openApp('/directory', user);
  await capture('directory-applications');
});
