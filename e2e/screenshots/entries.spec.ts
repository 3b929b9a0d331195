import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshminarayana Chandrashekhara Subrahmanya Sharmaa';

function getButton(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true }).last();
}

test('the season’s entries', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const user = logins.parent;
  const { items: entries } = await server.request(user, 'GET', '/entries?period=upcoming');
  const paidEntry = entries.find((entry) => entry.paymentId);
  const unpaidEntry = entries.find((entry) => entry.status === 'pending_payment');

  await openApp('/entries', user);
  await capture('entries');
  await openApp(`/entries/${unpaidEntry.id}`, user);
  await capture('entry-payment-due');

  const entryPath = `/entries/${paidEntry.id}`;
  await openApp(entryPath, user);
  await capture('entry-confirmed');
  await page.context().setOffline(true);
  await page.getByText(t('common.offline.message')).filter({ visible: true }).waitFor();
  await capture('entry-confirmed-offline');
  await page.context().setOffline(false);
  await getButton(page, t('entries.withdrawal.rowTitle')).click();
  await capture('entry-withdrawal');
  await getButton(page, t('entries.withdrawal.action')).click();
  await getButton(page, t('entries.enterAgain')).waitFor();
  await capture('entry-refund-due', { height: 1100 });

  const formPath = `/events/${paidEntry.eventId}/enter`;
  await openApp(formPath, user);
  await getButton(page, /₹/).click();
  await capture('enter-skater-invalid');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await capture('enter-skater');
  await page.getByRole('radio', { name: 'Arjun' }).click();
  await capture('enter-skater-entered');
  await page.getByRole('radio', { name: 'Meera' }).click();
  await capture('enter-skater-refused');

  await captureStates('entries', { path: '/entries', user, apiPath: '/entries' });
  await captureStates('enter-skater', {
    path: formPath,
    user,
    apiPath: `/events/${paidEntry.eventId}/eligibility`,
  });
});

test('entry states', async ({ server, openApp, capture, captureStates }) => {
  const { owner, clubAdmin, entry, event } = await server.call('createPaidEntryFixture', {
    skater: { fullName: LONG_NAME },
  });
  const path = `/entries/${entry.id}`;
  await openApp(path, owner);
  await capture('entry-waiting-long-name');
  await captureStates('entry', { path, user: clubAdmin, apiPath: path });

  await server.request(clubAdmin, 'POST', `${path}/decision`, {
    decision: 'reject',
    reason: 'Has not completed the club trials',
  });
  await openApp(path, owner);
  await capture('entry-rejected', { height: 1100 });
  await openApp('/entries', owner);
  await capture('entries-rejected-long-name');
  await openApp(`/events/${event.id}/enter`, owner);
  await capture('enter-skater-long-name');

  const stateAdmin = await server.call('createStateAdmin');
  await server.request(stateAdmin, 'POST', `/events/${event.id}/cancel`, { reason: 'The rink is flooded' });
  const { items: refunds } = await server.request(stateAdmin, 'GET', '/refunds');
  await server.request(stateAdmin, 'POST', `/refunds/${refunds[0].id}/process`, {});
  await openApp(path, owner);
  await capture('entry-cancelled-refunded', { height: 1100 });
});

test('expired entry', async ({ server, openApp, capture }) => {
  const { owner, entry } = await server.call('createUnpaidEntryFixture');
  await server.call('advanceMinutes', 30);
  await server.call('runJobs');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-expired');
});

test('fee-free entry with a sibling', async ({ page, server, openApp, capture, t }) => {
  const { owner, club, skater, event } = await server.call('createEntryFixture', {
    skater: { fullName: 'ಅನನ್ಯಾ ರಾವ್' },
    event: { title: 'Mysuru District Trials' },
  });
  await server.call('createSkater', owner, { fullName: 'ಅರ್ಜುನ್ ರಾವ್', clubId: club.id });
  await server.call('createSkater', owner, { fullName: 'ಮೀರಾ ರಾವ್' });
  await openApp(`/events/${event.id}/enter?skaterId=${skater.id}`, owner);
  await capture('enter-skater-free');

  await getButton(page, t('entries.form.submitFree')).click();
  await getButton(page, t('entries.enterNext', { name: 'ಅರ್ಜುನ್' })).waitFor();
  await capture('entry-next-skater');
  await openApp('/entries', owner);
  await capture('entries-siblings');
});

test('pass with a long name', async ({ server, openApp, capture }) => {
  const { owner, event, entry } = await server.call('createConfirmedEntryFixture', {
    skater: { fullName: LONG_NAME },
  });
  await server.request(await server.call('createStateAdmin'), 'POST', `/events/${event.id}/chest-numbers`, {
    startNumber: 1024,
  });
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-confirmed-long-name');

  await server.call('setCurrentTime', '2027-03-01T04:00:00Z');
  await openApp('/entries', owner);
  await capture('entries-past');
});

test('checked-in entry', async ({ server, openApp, capture }) => {
  const { owner, entry } = await server.call('createCheckedInFixture');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-checked-in', { height: 1400 });
});

test('rejected entry of a cancelled event', async ({ server, openApp, capture }) => {
  const { owner, entry } = await server.call('createCancelledRejectionFixture');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-cancelled-after-rejection', { height: 1100 });
});

test('no skaters', async ({ server, openApp, capture }) => {
  await openApp('/entries', await server.call('createUser'));
  await capture('entries-empty');
});

test('receipt', async ({ page, server, openApp, t }, testInfo) => {
  const { owner, entry } = await server.call('createRefundFixture', {
    skater: { fullName: "ಪರೀಕ್ಷಾ ಹೆಸರು <b>D'Test</b>" },
    event: { title: 'State Speed Championship' },
  });
  await openApp(`/entries/${entry.id}`, owner);

  const [receiptPage] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, t('receipts.download')).click(),
  ]);
  await receiptPage.getByText('<b>').waitFor();
  await receiptPage.pdf({ path: `screenshots/${testInfo.project.name}/receipt.pdf`, format: 'A4' });
});

test('siblings with long names', async ({ page, server, openApp, capture, t }) => {
  const familyName = 'Venkatanarasimha Rajuvaripeta Subrahmanya Lakshminarayana Sharma';
  const { owner, club, event, entry } = await server.call('createPaidEntryFixture', {
    skater: { fullName: `${familyName} Aditya` },
  });
  for (const givenName of ['Anirudh', 'Om'])
    await server.call('createSkater', owner, { fullName: `${familyName} ${givenName}`, clubId: club.id });
  await server.call('createSkater', owner, { fullName: 'Mohammed Zaid' });

  await openApp('/', owner);
  await capture('home-siblings', { height: 1100 });
  await openApp(`/events/${event.id}/enter`, owner);
  await capture('enter-skater-siblings');
  await openApp(`/entries/${entry.id}/payment`, owner);
  await capture('payment-siblings');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-siblings');
  await page.getByRole('button', { name: t('entries.withdrawal.rowTitle') }).click();
  await capture('withdrawal-long-name');
});
