import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const TRANSFERS = [
  { names: ['Kiran Gowda'], reference: '412399810042', bankRupees: 700 },
  { names: ['Nisha Patil'], reference: '041922107735' },
  { names: ['Ananya Rao', 'Arjun Rao'], reference: '412345678901', bankRupees: 1500 },
  { names: ['Venkatanarasimharajuvaripeta Lakshminarayana Rao'], reference: '412400715560', bankRupees: 750 },
  { names: ['Dhruv Shetty'], reference: '412411802217', bankRupees: 750 },
];

async function createQueue(server) {
  const fixture = await server.call('createUpiEntryFixture', {
    event: { title: 'Mysuru District Championship' },
    skater: { fullName: 'Esha Murthy' },
  });
  const transfers = [];
  for (const { names, reference } of TRANSFERS) {
    const entries = [];
    for (const fullName of names)
      entries.push(await server.call('submitSiblingEntry', fixture, { fullName }));
    transfers.push(await server.call('submitTransfer', fixture.owner, entries, reference));
    await server.call('advanceSeconds', 1);
  }
  return { ...fixture, transfers, path: `/events/${fixture.event.id}/payments` };
}

async function chooseFile(page, buttonName, text) {
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (
    await chooserPromise
  ).setFiles({ name: 'statement.xls', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('transfers to verify', async ({ page, server, openApp, capture, captureStates, t }) => {
  const { organizer, event, path } = await createQueue(server);
  await openApp(path, organizer);
  await capture('payments-to-verify');

  await page.getByRole('checkbox', { name: 'Kiran Gowda' }).click();
  await page.getByRole('checkbox', { name: 'Nisha Patil' }).click();
  await capture('payments-selected');
  await clickButton(page, t('ledger.markSelected', { formattedCount: '2', amount: '₹1,500' }));
  await capture('payments-confirmation-sheet');
  await clickButton(page, t('common.notNow'));

  await chooseFile(page, t('ledger.statement.choose'), '%PDF-1.7');
  await page.getByText('PDF').waitFor();
  await capture('payments-statement-refused');

  const rows = TRANSFERS.filter(({ bankRupees }) => bankRupees).map(
    ({ reference, bankRupees }) => `UPI/${reference}/Fee,,${bankRupees}`,
  );
  await chooseFile(page, t('ledger.statement.choose'), ['Description,Debit,Credit', ...rows].join('\n'));
  await page.getByText(t('ledger.sections.unmatched')).waitFor();
  await capture('payments-statement-matched');

  await clickButton(page, 'Kiran Gowda');
  await capture('transfer-sheet');
  await clickButton(page, t('ledger.notReceived.action'));
  await capture('transfer-not-received-sheet');

  await captureStates('payments-to-verify', {
    path,
    user: organizer,
    apiPath: `/events/${event.id}/transfers`,
  });
});

test('received payments', async ({ page, server, openApp, capture, captureStates, t }) => {
  const { organizer, owner, entry, transfers, path } = await createQueue(server);
  await server.call('rejectTransfer', organizer, transfers[0]);
  for (const transfer of transfers.slice(1)) await server.call('approveTransfer', organizer, transfer);
  const refund = await server.call('withdrawPaidEntry', owner, transfers[1].entries[0]);
  await server.call('recordRefund', organizer, refund, { bankReference: '612345678901' });
  await server.call('withdrawPaidEntry', owner, transfers[4].entries[0]);
  await server.call('payInCash', organizer, entry);

  await openApp(path, organizer);
  await capture('payments-to-verify-empty');
  await clickButton(page, t('ledger.notReceived.listTitle', { formattedCount: '1' }));
  await capture('payments-not-received-list');

  await openApp(`${path}?tab=refunds`, organizer);
  await capture('payments-refunds');

  await openApp(`${path}?tab=received`, organizer);
  await capture('payments-received');
  await clickButton(page, 'Ananya Rao');
  await capture('payment-sheet');
  await clickButton(page, t('ledger.reversal.action'));
  await capture('payment-reversal-sheet');

  await openApp(`${path}?tab=received`, organizer);
  await clickButton(page, t('ledger.cash.title'));
  await capture('cash-entry-list');
  await clickButton(page, 'Kiran Gowda');
  await capture('cash-confirmation-sheet');

  await openApp('/payment-totals', organizer);
  await capture('payment-totals');
  await captureStates('payment-totals', {
    path: '/payment-totals',
    user: organizer,
    apiPath: '/payment-totals',
  });
});

test('late payment', async ({ page, server, openApp, capture, t }) => {
  const { organizer, event, skater } = await server.call('createLatePaymentFixture');
  await openApp(`/events/${event.id}/payments?tab=received`, organizer);
  await capture('payments-late');

  await clickButton(page, t('ledger.reinstate.title'));
  await page.getByRole('button', { name: new RegExp(`^${skater.fullName}`) }).click();
  await capture('reinstatement-sheet');
});

test('no payments', async ({ server, openApp, capture }) => {
  const { organizer, event } = await server.call('createUpiEntryFixture');
  await openApp(`/events/${event.id}/payments?tab=received`, organizer);
  await capture('payments-received-empty');
});
