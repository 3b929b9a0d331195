import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

test('districts', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const user = logins.stateAdmin;
  await openApp('/manage-districts', user);
  await capture('manage-districts');

  const apiPath = `/districts/${(await server.request(user, 'GET', '/districts?search=Mysuru')).items[0].id}`;
  const path = `${apiPath}/edit`;
  await openApp(path, logins.districtOfficial);
  await capture('manage-districts-contact');
  await openApp(path, user);
  await capture('manage-districts-edit');
  await clickButton(page, t('districts.deactivate.action'));
  await capture('manage-districts-deactivate-sheet');
  await clickButton(page, t('districts.deactivate.confirm'));
  await page.getByText(t('districts.inactiveMessage')).waitFor();
  await capture('manage-districts-inactive');

  await captureStates('manage-districts', { path: '/manage-districts', user, apiPath: '/districts' });
  await captureStates('manage-districts-edit', { path, user, apiPath });
});

test('first district', async ({ page, server, openApp, capture, t }) => {
  await openApp('/manage-districts', await server.call('createStateAdmin'));
  await capture('manage-districts-empty');
  await clickButton(page, t('districts.add'));
  await clickButton(page, t('common.save'));
  await capture('manage-districts-new');
});
