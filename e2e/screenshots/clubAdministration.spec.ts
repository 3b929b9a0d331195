import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Sri Venkateshwara Lakshminarayana Subrahmanyam Roller Skating Academy Doddaballa';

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

  const path = `/manage-clubs/${(await server.request(user, 'GET', '/clubs?search=Wheelers')).items[0].id}`;
  await openApp(path, logins.districtOfficial);
  await capture('manage-clubs-approved');
  await clickButton(page, t('clubAdministration.rename.action'));
  await capture('manage-clubs-rename-sheet');

  await captureStates('manage-clubs', { path: '/manage-clubs', user, apiPath: '/clubs' });
  await captureStates('manage-clubs-detail', { path, user, apiPath: path.replace('manage-', '') });
});

test('suspended club', async ({ page, server, openApp, capture, t }) => {
  const { club } = await server.call('createClubFixture', { name: LONG_NAME });
  await openApp(`/manage-clubs/${club.id}`, await server.call('createStateAdmin'));
  await clickButton(page, t('clubAdministration.suspend.action'));
  await page.getByRole('radio').last().click();
  await capture('manage-clubs-suspend-sheet');

  await clickButton(page, t('clubAdministration.suspend.confirm'));
  await page.getByRole('button', { name: t('clubAdministration.reinstate.action') }).waitFor();
  await capture('manage-clubs-suspended');
  await clickButton(page, t('clubAdministration.reinstate.action'));
  await capture('manage-clubs-reinstate-sheet');
});

test('empty club list', async ({ server, openApp, capture }) => {
  await openApp('/manage-clubs', await server.call('createStateAdmin'));
  await capture('manage-clubs-empty');
});
