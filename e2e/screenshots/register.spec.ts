import { test } from '../support/screenshotFixtures';

async function createChangedSkater(server) {
  const fixture = await server.call('createCheckInFixture', { event: { title: 'Mysuru District Trials' } });
  await server.request(fixture.owner, 'PATCH', `/skaters/${fixture.skater.id}`, {
    dob: '2016-06-15',
    rsfiId: 'KA/0417',
  });
  return { ...fixture, path: `/skaters/${fixture.skater.id}` };
}

test('age verification', async ({ page, server, openApp, capture, t }) => {
  const { owner, official, event, entry, path } = await createChangedSkater(server);
  await openApp(`/events/${event.id}/entry-list`, official);
  await capture('entry-list-changed-skater');
  await openApp(`/events/${event.id}/check-in`, official);
  await page.getByRole('tab', { name: t('checkIn.tabs.search') }).click();
  await page.getByText('Ananya Rao').click();
  await page.getByRole('checkbox').click();
  await page.getByRole('checkbox', { checked: true }).waitFor();
  await capture('check-in-changed-skater');

  await openApp(path, official);
  await capture('skater-verified', { height: 1400 });
  await openApp(`${path}/edit`, owner);
  await capture('skater-edit-verified', { height: 1200 });
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-pass-date-of-birth');
});

test('correction', async ({ page, server, openApp, capture, captureStates, t }) => {
  const { official, path } = await createChangedSkater(server);
  await openApp(`${path}/correct`, official);
  await page.getByRole('button', { name: t('skaters.form.dob') }).click();
  await page.locator('input[type=date]').fill('2018-06-15');
  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByRole('checkbox', { name: 'U10' }).click();
  await page.getByLabel(t('common.form.reason')).fill('As on the birth certificate');
  await capture('skater-correction', { height: 1200 });
  await page.getByRole('button', { name: t('skaters.correction.submit') }).click();
  await page.getByText(t('common.saved')).waitFor();

  await openApp(`${path}/history`, official);
  await capture('skater-history');
  await captureStates('skater-history', {
    path: `${path}/history`,
    user: official,
    apiPath: `${path}/history`,
  });

  const { owner, skater } = await server.call('createMembershipFixture');
  await openApp(`/skaters/${skater.id}/history`, owner);
  await capture('skater-history-empty');
});

test('move and merge', async ({ page, server, openApp, capture, captureStates, t }) => {
  const { stateAdmin, skater } = await server.call('createDuplicateSkaterFixture');
  const path = `/skaters/${skater.id}`;
  await openApp(path, stateAdmin);
  await capture('skater-duplicate', { height: 1500 });
  await openApp(`${path}/move`, stateAdmin);
  await capture('skater-move');
  await page.getByText('Suresh Rao').click();
  await capture('skater-move-confirm');

  await captureStates('skater-merge', {
    path: `${path}/merge`,
    user: stateAdmin,
    apiPath: `${path}/merge-candidates`,
  });
  await openApp(`${path}/merge`, stateAdmin);
  await capture('skater-merge');
  await page.getByRole('button', { name: t('skaters.merge.title') }).click();
  await capture('skater-merge-confirm');
  await page.getByRole('button', { name: t('skaters.merge.confirm'), exact: true }).click();
  await page.getByText(t('skaters.merge.done')).waitFor();
  await openApp(`${path}/merge`, stateAdmin);
  await capture('skater-merge-empty');
});

test('contacts and recovery', async ({ page, server, openApp, capture, t }) => {
  await openApp('/settings/contact?contactType=phone', await server.call('createUserWithBothContacts'));
  await capture('contact-change-or-remove');
  await page.getByRole('button', { name: t('account.phone.remove') }).click();
  await capture('contact-remove');

  const user = await server.call('createParentWithoutSms');
  await openApp('/settings/contact?contactType=email', user);
  await capture('contact-change');
  await openApp('/settings/phone-to-call', user);
  await capture('phone-to-call');
  await server.request(user, 'PATCH', '/me', { unverifiedPhone: '9123456789' });
  const stateAdmin = await server.call('createStateAdmin');
  await openApp(`/people/${user.id}`, stateAdmin);
  await capture('person-unverified-phone');
  await openApp(`/people/recover?userId=${user.id}`, stateAdmin);
  await capture('account-recovery');
});
