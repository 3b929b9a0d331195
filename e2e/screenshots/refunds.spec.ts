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

  await page.getByRole('radio', { name: t('refunds.methods.bankTransfer.title') }).click();
  await page.getByRole('button', { name: t('refunds.methods.bankTransfer.action') }).click();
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
