import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const OPTIONS = { skater: { fullName: 'Ananya Rao' }, event: { title: 'Mysuru Skating Festival' } };

test('paying by UPI', async ({ page, server, openApp, capture, t }) => {
  const fixture = await server.call('createUpiEntryFixture', OPTIONS);
  const { owner, organizer, club, event, entry } = fixture;
  const path = `/entries/${entry.id}/payment`;
  const reference = page.getByLabel(t('payments.transfer.reference'), { exact: true });
  const sibling = await server.call('createSkater', owner, { fullName: 'Arjun Rao', clubId: club.id });
  await openApp(path, owner);
  await capture('transfer-next-skater');

  await server.call('submitEntry', owner, event, sibling);
  await openApp(path, owner);
  await capture('transfer');
  await clickButton(page, t('payments.transfer.showCode'));
  await capture('transfer-code');
  await clickButton(page, t('common.close'));
  await reference.fill('T2702021234567890123456');
  await clickButton(page, t('payments.transfer.submit'));
  await capture('transfer-invalid', { height: 1100 });

  await reference.fill('4123 4567 8901');
  await clickButton(page, t('payments.transfer.submit'));
  await page.getByRole('heading', { name: t('payments.titles.verifying') }).waitFor();
  await capture('transfer-verifying');
  await clickButton(page, t('payments.transfer.correct'));
  await capture('transfer-correction');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-verifying');
  await openApp('/entries', owner);
  await capture('entries-verifying');

  const { items } = await server.request(organizer, 'GET', `/events/${event.id}/transfers`);
  await server.call('rejectTransfer', organizer, items[0]);
  await openApp('/', owner);
  await capture('home-transfer-not-received');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-transfer-not-received');
  await openApp(path, owner);
  await capture('transfer-not-received', { height: 1200 });
});

test('reporting after the expiry', async ({ server, openApp, capture }) => {
  const { owner, entry } = await server.call('createUpiEntryFixture', OPTIONS);
  await server.call('expirePaymentWindows');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-already-paid');
  await openApp(`/entries/${entry.id}/payment`, owner);
  await capture('transfer-expired');
});

test('a gateway order that outlasts its entry', async ({ server, openApp, capture }) => {
  const { owner, entry } = await server.call('createOpenOrderFixture', OPTIONS);
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-checking');
  await server.call('expirePaymentWindows');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-expired-checking');
  await server.call('settleOpenOrders', 'success');
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-paid-late');
});

test('an event’s payee', async ({ page, logins, openApp, capture, t }) => {
  await openApp('/manage-events/new', logins.districtOfficial);
  await page.getByLabel(t('eventEditor.fields.feeRupees')).fill('400');
  await page.getByRole('radio', { name: t('eventEditor.form.feeMethods.upi') }).click();
  await page.getByText(t('eventEditor.form.useLastPayee')).waitFor();
  await capture('event-form-payee', { height: 2200 });
});
