import { test } from '../support/screenshotFixtures';

test('profile', async ({ page, server, logins, openApp, capture, t }) => {
  await openApp('/profile', logins.parent);
  await capture('profile');
  await capture('profile-full', { height: 1850 });

  for (const [name, labelKey] of [
    ['profile-add-role', 'account.addRole.skater.title'],
    ['profile-language', 'auth.language'],
    ['profile-sign-out', 'account.signOut.action'],
    ['profile-sign-out-everywhere', 'account.signOutEverywhere.action'],
  ]) {
    await page.getByText(t(labelKey), { exact: true }).click();
    await capture(name);
    await page.getByRole('button', { name: t('common.close') }).click();
  }
  await page.context().setOffline(true);
  await page.getByText(t('common.offline.message')).waitFor();
  await capture('profile-offline');
  await page.getByText(t('account.signOut.action'), { exact: true }).click();
  await capture('profile-sign-out-offline');
  await page.context().setOffline(false);

  const name = 'Venkatanarasimharajuvaripeta Lakshminarayana Subramanya Chandrashekhara Bharadwaj'.slice(
    0,
    80,
  );
  await server.request(logins.clubAdmin, 'PATCH', '/me', { name, roles: ['parent'] });
  await openApp('/profile', logins.clubAdmin);
  await capture('profile-long-name');
});

test('profile states', async ({ logins, captureStates }) => {
  await captureStates('profile-skaters', { path: '/profile', user: logins.skater, apiPath: '/skaters' });
});

test('profile with ten skaters', async ({ server, openApp, capture }) => {
  const { owner, club } = await server.call('createMembershipFixture', {
    fullName: 'Annapoorneshwari Subrahmanyam',
    membershipStatus: 'pending',
  });
  for (let index = 0; index < 9; index += 1)
    await server.call('createSkater', owner, { districtId: club.districtId });
  await openApp('/profile', owner);
  await capture('profile-skater-limit', { height: 1500 });
});

test('settings', async ({ page, server, openApp, capture, t }) => {
  const user = await server.call('createUser', { name: 'Lakshmi Rao' });
  await openApp('/settings/name', user);
  await capture('settings-name');

  await server.request(user, 'PATCH', '/me', { mutedTopics: ['events'] });
  await openApp('/settings/notifications', user);
  await capture('settings-notifications');

  await openApp('/settings/contact', user);
  await page.getByRole('textbox').fill('lakshmi@example.org');
  await capture('settings-contact');
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByLabel(t('auth.verify.code')).fill('482');
  await capture('settings-contact-code');
});

test('account deletion', async ({ page, server, openApp, capture, t }) => {
  await openApp('/settings/delete-account', await server.call('createStateAdmin'));
  await capture('settings-delete-account', { height: 1100 });
  await page.getByRole('button', { name: t('account.deletion.action') }).click();
  await capture('settings-delete-account-confirmation');
  await page.getByRole('button', { name: t('account.deletion.confirm') }).click();
  await page.getByRole('alert').waitFor();
  await capture('settings-delete-account-refused');
});

test('privacy notice', async ({ openApp, capture, captureStates }) => {
  await openApp('/privacy');
  await capture('privacy');
  await captureStates('privacy', { path: '/privacy', user: undefined, apiPath: '/privacy-notice' });
});
