import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

test('a parent’s call', async ({ page, server, openApp, capture, captureStates, t }) => {
  const { owner, skater, entry } = await server.call('createPaidEntryFixture', {
    skater: { fullName: 'Ananya Rao' },
    event: { title: 'State Speed Championship' },
  });
  const club = await server.call('createClub', { name: 'Mysuru Wheelers' });
  await server.call('createSkater', owner, {
    fullName: 'Arjun Rao',
    clubId: club.id,
    membershipStatus: 'pending',
  });
  const user = await server.call('createStateAdmin');
  await server.request(user, 'POST', `/entries/${entry.id}/decision`, {
    decision: 'reject',
    reason: 'Entered in the wrong age group',
  });

  await openApp('/records', user);
  await page.getByPlaceholder(t('records.searchPlaceholder')).fill(owner.contact);
  await page.getByText(t('people.title')).filter({ visible: true }).waitFor();
  await capture('records-search-parent');

  await openApp(`/people/${owner.id}`, user);
  await capture('person-skaters', { height: 1200 });
  await openApp(`/skaters/${skater.id}`, user);
  await capture('skater-profile-state-admin', { height: 1500 });
  await openApp(`/entries/${entry.id}`, user);
  await capture('entry-state-admin', { height: 1400 });
  await openApp(`/entries/${entry.id}/payment-attempts`, user);
  await capture('entry-payment-attempts');
  await openApp(`/staff-actions/${entry.id}`, user);
  await capture('staff-actions');
  await openApp(`/staff-actions/${owner.id}`, user);
  await capture('staff-actions-empty');
  await captureStates('staff-actions', {
    path: `/staff-actions/${entry.id}`,
    user,
    apiPath: `/records/${entry.id}/history`,
  });
});

test('changes in the audit log', async ({ server, openApp, capture, page, t }) => {
  const club = await server.call('createClub', { name: 'Mysore Wheelers' });
  const user = await server.call('createStateAdmin');
  await server.request(user, 'PATCH', `/clubs/${club.id}`, { name: 'Mysuru Wheelers' });
  await server.request(user, 'POST', `/clubs/${club.id}/suspend`, { reason: 'Affiliation fee is unpaid' });

  await openApp('/audit-log', user);
  await clickButton(page, t('audit.fromDate.label'));
  await clickButton(page, t('common.done'));
  await capture('audit-log-changes');

  await clickButton(page, t('audit.subject'));
  await page.getByRole('radio', { name: t('audit.subjects.refund') }).click();
  await capture('audit-log-no-matches');
});

test('register export and club search', async ({ server, openApp, capture, page, t }) => {
  const { district, club } = await server.call('createClubApplicationFixture', { name: 'Hassan Gliders' });
  await server.call('createClub', { name: 'Dharwad Gliders' });
  const user = await server.call('createStateAdmin');
  await server.request(user, 'PATCH', `/districts/${district.id}`, { active: false });

  await openApp('/manage', user);
  await clickButton(page, t('records.export.title'));
  await capture('register-export');

  await openApp('/manage-clubs', user);
  await page.getByPlaceholder(t('clubAdministration.searchPlaceholder')).fill('gliders');
  await page.getByText(club.name).waitFor();
  await capture('manage-clubs-search');

  await openApp(`/manage-clubs/${club.id}`, user);
  await capture('manage-club-inactive-district');
});
