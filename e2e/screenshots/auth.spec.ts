import { test } from '../support/screenshotFixtures';

test('sign-in and Role Setup', async ({ page, server, openApp, capture, t }) => {
  await openApp('/');
  await page.getByLabel(t('auth.contact')).fill('81234');
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByRole('alert').waitFor();
  await capture('sign-in-invalid');

  await page.getByLabel(t('auth.contact')).fill('81234 56789');
  await capture('sign-in');
  await page.context().setOffline(true);
  await page.getByText(t('common.offline.message')).waitFor();
  await capture('sign-in-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByLabel(t('auth.verify.code')).fill('482');
  await capture('verify-code');

  const code = await server.call('getLastCode');
  await page.getByLabel(t('auth.verify.code')).fill(code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').filter({ visible: true }).waitFor();
  await capture('verify-code-wrong');

  await page.getByLabel(t('auth.verify.code')).fill(code);
  await page.getByRole('button', { name: t('common.continue') }).click();
  await capture('role-setup-invalid');
  await page.getByLabel(t('onboarding.name')).fill('Lakshmi Rao');
  await page.getByRole('radio', { name: t('common.role.parent') }).click();
  await capture('role-setup');
});

test('an ended session', async ({ page, server, openApp, capture, t }) => {
  const user = await server.call('createUser');
  await openApp('/', user);
  await server.request(user, 'DELETE', '/auth/sessions');
  await page.getByText(t('auth.sessionExpired')).waitFor();
  await capture('sign-in-session-ended');
});

test('unknown link', async ({ server, openApp, capture }) => {
  await openApp('/unknown', await server.call('createUser'));
  await capture('not-found');
});
