import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Sri Venkateshwara Lakshminarayana Subrahmanyam Roller Skating Academy Doddaballa';

test('records and audit log', async ({ page, logins, openApp, capture, captureStates, t }) => {
  const user = logins.stateAdmin;
  await openApp('/records', user);
  await capture('records-skaters');
  for (const recordType of ['entries', 'payments'] as const) {
    await page
      .getByRole('tab', { name: t(`records.${recordType}.title`) })
      .last()
      .click();
    await capture(`records-${recordType}`);
  }

  await openApp('/audit-log', user);
  await capture('audit-log');

  await captureStates('records', { path: '/records', user, apiPath: '/records/skaters' });
  await captureStates('audit-log', { path: '/audit-log', user, apiPath: '/audit-records' });
});

test('records with long names', async ({ page, server, openApp, capture, t }) => {
  await server.call('createRefundFixture', { skater: { fullName: LONG_NAME } });
  await openApp('/records', await server.call('createStateAdmin'));
  for (const recordType of ['skaters', 'entries', 'payments'] as const) {
    await page
      .getByRole('tab', { name: t(`records.${recordType}.title`) })
      .last()
      .click();
    await capture(`records-${recordType}-long-name`);
  }
});

test('empty records', async ({ server, openApp, capture }) => {
  await openApp('/records', await server.call('createStateAdmin'));
  await capture('records-empty');
});

test('empty audit log', async ({ server, openApp, capture }) => {
  await openApp('/audit-log', await server.call('createStateAdmin'));
  await capture('audit-log-empty');
});
