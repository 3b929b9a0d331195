import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Sri Lakshmi Venkata Naga Sai Annapoorneshwari Subrahmanyam Chandrashekhara Raoji';

async function getFirstSkater(server, owner) {
  return (await server.request(owner, 'GET', '/skaters')).items[0];
}

async function pickDob(page, t, dob) {
  await page.getByRole('button', { name: t('skaters.form.dob') }).click();
  await page.locator('input[type=date]').fill(dob);
  await page.getByRole('button', { name: t('common.done') }).click();
}

test('add skater', async ({ page, logins, openApp, capture, captureStates, t }) => {
  await openApp('/skaters/new?source=onboarding', logins.parent);
  await capture('skater-add');
  await page.getByRole('button', { name: t('skaters.form.submit') }).click();
  await capture('skater-add-invalid');

  await page.getByLabel(t('skaters.form.fullName')).fill('Kavya Rao');
  await pickDob(page, t, '2018-06-15');
  await page.getByRole('radio', { name: t('common.gender.female') }).click();
  await page.getByRole('checkbox', { name: t('common.discipline.speed') }).click();
  await page.getByRole('checkbox', { name: t('skaters.form.consent') }).click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('skaters.photo.library') }).click();
  await (await fileChooserPromise).setFiles('assets/icon.png');
  await page.getByRole('button', { name: t('skaters.photo.remove') }).waitFor();
  await capture('skater-add-filled', { height: 1500 });

  await page.getByRole('button', { name: `${t('skaters.form.club')},` }).click();
  await capture('skater-club-picker');
  await page.getByRole('radio', { name: 'Mysuru Wheelers' }).click();
  await page.getByRole('button', { name: t('skaters.form.submit') }).click();
  await page.getByRole('button', { name: t('skaters.saved.addAnother') }).waitFor();
  await capture('skater-added');

  await captureStates('skater-add', { path: '/skaters/new', user: logins.clubAdmin, apiPath: '/skaters' });
});

test('minor with the Skater role', async ({ page, server, openApp, capture, t }) => {
  await openApp(
    '/skaters/new',
    await server.call('createUser', { name: 'Rohan Shetty', roles: [{ role: 'skater' }] }),
  );
  await pickDob(page, t, '2012-06-15');
  await capture('skater-add-minor');
});

test('own skater', async ({ page, server, logins, openApp, capture, t }) => {
  const skater = await getFirstSkater(server, logins.parent);
  await openApp(`/skaters/${skater.id}`, logins.parent);
  await capture('skater-profile', { height: 1400 });

  for (const [name, label] of [
    ['skater-leave-club', t('skaters.membership.end.approved.action')],
    ['skater-delete', t('skaters.deletion.action')],
  ]) {
    await page.getByRole('button', { name: label }).click();
    await capture(name);
    await page.getByRole('button', { name: t('common.close') }).click();
  }

  await page.getByRole('button', { name: t('common.edit') }).click();
  await capture('skater-edit');
  await page.getByRole('button', { name: `${t('skaters.form.club')},` }).click();
  await capture('skater-change-club');
  await page.getByRole('radio', { name: 'Chamundi Skating Academy' }).click();
  await capture('skater-edit-changed-club', { height: 1300 });
});

test('rejected skater with a long name', async ({ server, openApp, capture }) => {
  const { owner, skater, clubAdmin } = await server.call('createMembershipFixture', {
    fullName: LONG_NAME,
    membershipStatus: 'pending',
    disciplines: ['artistic', 'freestyle'],
  });
  await server.request(clubAdmin, 'POST', `/membership-requests/${skater.membershipRequestId}/decision`, {
    decision: 'reject',
    reason: 'Our beginners’ batch is full until June.',
  });
  await openApp(`/skaters/${skater.id}`, owner);
  await capture('skater-profile-rejected', { height: 1100 });
});

test('skater as staff see it', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const skater = await getFirstSkater(server, logins.parent);
  const path = `/skaters/${skater.id}`;
  await server.request(logins.parent, 'PATCH', path, { idNumber: '1234 5678 9012' });
  await openApp(path, logins.stateAdmin);
  await capture('skater-profile-staff', { height: 1400 });
  await page.getByRole('button', { name: t('skaters.reveal.action'), exact: true }).click();
  await capture('skater-reveal-id-number');

  await captureStates('skater-profile', { path, user: logins.clubAdmin, apiPath: path });
  await captureStates('skater-edit', { path: `${path}/edit`, user: logins.parent, apiPath: path });
});
