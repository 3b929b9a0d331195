import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshminarayana Subrahmanyeshwara Krishnamurthy Rao';

test('refund queue', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  await server.call('createRefundFixture', { skater: { fullName: LONG_NAME }, event: { feeInr: 9950 } });
  await openApp('/refunds', logins.stateAdmin);
  await capture('refunds');

  const refundRow = page.getByRole('button', { name: 'Tejas Murthy' });
  await refundRow.click();
  await capture('refund-sheet');

  await page.getByRole('radio', { name: t('refunds.methods.bank_transfer.title') }).click();
  await page.getByRole('button', { name: t('refunds.methods.bank_transfer.action') }).click();
  await page.getByText(t('common.form.required')).waitFor();
  await capture('refund-sheet-bank-transfer');

  await server.call('setNextRefundResult', 'timeout');
  await page.getByRole('radio', { name: t('refunds.methods.provider.title') }).click();
  await page.getByRole('button', { name: t('refunds.methods.provider.action', { amount: '₹750' }) }).click();
  await refundRow.getByText(t('refunds.processing.title')).waitFor();
  await capture('refunds-processing');

  await refundRow.click();
  await capture('refund-sheet-processing');

  await captureStates('refunds', { path: '/refunds', user: logins.stateAdmin, apiPath: '/refunds' });
});

test('all refunds at once', async ({ page, server, logins, openApp, capture, t }) => {
  await openApp('/refunds', logins.stateAdmin);
  await clickButton(page, t('refunds.bulk.all'));
  await capture('refund-bulk-sheet');

  await server.call('setNextRefundResult', 'timeout');
  await clickButton(page, t('refunds.methods.provider.action', { amount: '₹3,000' }));
  await page.getByText(t('refunds.bulk.unconfirmed')).waitFor();
  await capture('refund-bulk-sheet-stopped');
});

test('refused refund', async ({ page, server, openApp, capture, t }) => {
  const { skater } = await server.call('createRefundFixture');
  await server.call('setNextRefundResult', 'failed');
  await openApp('/refunds', await server.call('createStateAdmin'));
  await clickButton(page, skater.fullName);
  await clickButton(page, t('refunds.methods.provider.action', { amount: '₹750' }));
  await page.getByText(t('refunds.refused.message')).waitFor();
  await capture('refund-sheet-refused');
});

test('empty refund queue', async ({ server, openApp, capture }) => {
  await openApp('/refunds', await server.call('createStateAdmin'));
  await capture('refunds-empty');
});

test('stalled refund', async ({ page, server, openApp, capture }) => {
  const { skater, stateAdmin } = await server.call('createStalledRefundFixture');
  await openApp('/refunds', stateAdmin);
  await capture('refunds-stalled');

  await clickButton(page, skater.fullName);
  await capture('refund-sheet-stalled');
});

test('refund of a UPI payment', async ({ page, server, openApp, capture, t }) => {
  const earlierFixture = await server.call('createUpiRefundFixture');
  await server.call('recordRefund', earlierFixture.organizer, earlierFixture.refund, {
    bankReference: '612345678901',
  });
  const { owner, skater, entry } = await server.call('createUpiRefundFixture', {
    skater: { fullName: 'Kiran Gowda' },
  });

  await openApp(`/entries/${entry.id}`, owner);
  await clickButton(page, t('refunds.upiId.label'));
  await page.getByRole('textbox').fill('suresh.gowda@examplebank');
  await capture('refund-upi-id-sheet');
  await clickButton(page, t('common.save'));
  await page.getByRole('button', { name: 'suresh.gowda@examplebank' }).waitFor();
  await capture('entry-refund-upi-id');

  await openApp('/refunds', await server.call('createStateAdmin'));
  await clickButton(page, skater.fullName);
  await capture('refund-sheet-upi');

  await page.getByRole('textbox', { name: t('refunds.bankReference') }).fill('612345678901');
  await clickButton(page, t('refunds.methods.bank_transfer.action'));
  await page.getByText(t('refunds.repeatedReference.message')).waitFor();
  await capture('refund-sheet-repeated-reference');

  await clickButton(page, t('refunds.repeatedReference.action'));
  await page.getByText(t('refunds.empty.due')).waitFor();
  await clickButton(page, t('refunds.statuses.refunded'));
  await capture('refunds-finished');

  await clickButton(page, skater.fullName);
  await capture('refund-sheet-finished');

  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-refunded-by-bank');
});
