import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

async function createFamily(server) {
  const district = await server.call('createDistrict', { name: 'Mysuru', kannadaName: 'ಮೈಸೂರು' });
  const club = await server.call('createClub', { name: 'Mysuru Wheelers', districtId: district.id });
  const parent = await server.call('createUser', { name: 'Lakshmi Rao' });
  const details = { contact: parent.contact, parentName: parent.name };
  const skater = await server.call('createUnclaimedSkater', club, {
    ...details,
    fullName: 'Ananya Rao',
    oldRegistrationNo: 'KA/2021/0412',
  });
  const sibling = await server.call('createUnclaimedSkater', club, {
    ...details,
    fullName: 'Dhruv Rao',
    dob: '2018-02-11',
  });
  return { district, club, parent, skater, sibling };
}

async function pickDob(page, t, dob) {
  await clickButton(page, t('skaters.form.dob'));
  await page.locator('input[type=date]').fill(dob);
  await clickButton(page, t('common.done'));
}

test('claiming', async ({ page, server, openApp, capture, captureStates, t }) => {
  const { parent, skater } = await createFamily(server);
  await captureStates('claims', { path: '/claims', user: parent, apiPath: '/me/claims' });
  await openApp('/', parent);
  await page.getByText(t('claims.offerHint')).waitFor();
  await capture('claims-home');
  await page.getByText(t('claims.offerHint')).click();
  await capture('claims');

  await page.getByText('A. R.').click();
  await pickDob(page, t, '2015-06-16');
  await page.getByRole('checkbox').click();
  await Promise.all([page.waitForResponse(/me\/claims\//), clickButton(page, t('claims.confirm'))]);
  await capture('claims-wrong-date');
  await server.call('sendWrongDobs', parent, skater, 3);
  await clickButton(page, t('claims.confirm'));
  await page.getByRole('button', { name: t('common.done') }).waitFor();
  await capture('claims-detached');

  await openApp('/claims', parent);
  await page.getByText('D. R.').click();
  await clickButton(page, t('claims.decline.action'));
  await capture('claims-decline');
  await clickButton(page, t('claims.decline.action'));
  await page.getByText(t('claims.empty.title')).waitFor();
  await capture('claims-empty');
});

test('unclaimed members', async ({ page, server, openApp, capture, t }) => {
  const { club, parent, skater, sibling } = await createFamily(server);
  const clubAdmin = await server.call('createClubAdmin', club);
  await server.request(parent, 'DELETE', `/me/claims/${sibling.id}`);
  await openApp(`/clubs/${club.id}/console?tab=roster`, clubAdmin);
  await page.getByText(t('claims.unclaimed.filter')).waitFor();
  await capture('roster-unclaimed', { height: 1000 });

  await page.getByText(t('claims.addMember.title')).click();
  await page.getByLabel(t('skaters.form.fullName')).fill('Meera Naik');
  await pickDob(page, t, '2016-03-01');
  await capture('member-add', { height: 1400 });

  await openApp(`/skaters/${skater.id}`, clubAdmin);
  await capture('skater-unclaimed', { height: 1500 });
  await clickButton(page, t('claims.unclaimed.correct'));
  await capture('skater-claim-contact');
});

test('set-up', async ({ server, openApp, capture }) => {
  await openApp('/manage', await server.call('createStateAdmin'));
  await capture('setup-districts');

  const { district, club } = await createFamily(server);
  const official = await server.call('createDistrictOfficial', district);
  await openApp(`/clubs/new?districtId=${district.id}`, official);
  await capture('setup-register-club', { height: 1200 });
  await openApp(`/clubs/${club.id}/appoint-admin`, official);
  await capture('setup-appoint-admin');
});
