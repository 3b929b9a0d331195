import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshminarayana Subrahmanyeshwara Krishnamurthy Rao';

async function findUnpaidEntry(server, parent) {
  const { items } = await server.request(parent, 'GET', '/entries');
  return items.find((entry) => entry.status === 'pending_payment');
}

test('payment', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const entry = await findUnpaidEntry(server, logins.parent);
  const path = `/entries/${entry.id}/payment`;
  const captureStep = async (step) => {
    await page.getByRole('heading', { name: t(`payments.titles.${step}`) }).waitFor();
    await capture(`payment-${step}`);
  };
  await captureStates('payment', { path, user: logins.parent, apiPath: `/entries/${entry.id}/checkout` });

  await openApp(path, logins.parent);
  await capture('payment');

  await server.call('setNextPaymentResult', 'timeout');
  await page.getByRole('button', { name: t('entries.pay', { amount: '₹750' }) }).click();
  await captureStep('checking');

  await server.call('settleOpenOrders', 'failed');
  await captureStep('failed');

  await server.call('payEntry', logins.parent, entry, {
    status: 'created',
    checkoutUrl: `${server.url}/dev/payments`,
  });
  await captureStep('checkout');

  await server.call('settleOpenOrders', 'success');
  await captureStep('paid');

  await server.request(logins.parent, 'POST', `/entries/${entry.id}/withdraw`);
  await openApp(path, logins.parent);
  await captureStep('inactive');
});

test('payment with a sibling', async ({ page, server, openApp, capture, t }) => {
  const { owner, club, entry } = await server.call('createUnpaidEntryFixture', {
    skater: { fullName: 'Ananya Rao' },
  });
  await server.call('createSkater', owner, { fullName: 'Arjun Rao', clubId: club.id });
  await openApp(`/entries/${entry.id}/payment`, owner);
  await page.getByRole('button', { name: t('entries.pay', { amount: '₹750' }) }).click();
  await page.getByRole('button', { name: t('entries.enterNext', { name: 'Arjun Rao' }) }).waitFor();
  await capture('payment-next-skater');
});

test('payment that cannot be made', async ({ page, server, openApp, capture, t }) => {
  const { owner, entry } = await server.call('createUnpaidEntryFixture', { skater: { fullName: LONG_NAME } });
  const path = `/entries/${entry.id}/payment`;
  await openApp(path, owner);
  await capture('payment-long-name');

  await server.call('disablePayments');
  await openApp(path, owner);
  await page.getByRole('heading', { name: t('payments.titles.unavailable') }).waitFor();
  await capture('payment-unavailable');

  await server.call('advanceMinutes', 30);
  await page.getByRole('heading', { name: t('payments.titles.expired') }).waitFor();
  // A reload removes the expiry notification's banner, which would cover the title bar.
  await openApp(path, owner);
  await capture('payment-expired');
});
