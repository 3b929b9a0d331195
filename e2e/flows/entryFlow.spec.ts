import { expect, test } from '../support/fixtures';

/** Screens below the top one stay in the document, hidden. */
function press(page, name, role = 'button') {
  return page.getByRole(role, { name }).filter({ visible: true }).last().click();
}

async function approveFirstRequest({ page, openApp }, clubAdmin, queueName) {
  await openApp('/manage', clubAdmin);
  await expect(page.getByRole('tab', { name: 'Manage, 1 waiting' })).toBeVisible();
  await press(page, queueName);
  await press(page, /Ananya Rao/, 'checkbox');
  await press(page, 'Approve 1');
  await expect(page.getByRole('checkbox', { name: /Ananya Rao/ })).toHaveCount(0);
  await press(page, /^Back$/);
  await expect(page.getByRole('tab', { name: 'Manage', exact: true })).toBeVisible();
}

test('takes a new parent from sign-in to a confirmed entry with a receipt', async ({
  page,
  server,
  openApp,
}) => {
  const district = await server.call('createDistrict', { name: 'Mysuru' });
  const club = await server.call('createClub', { name: 'Mysuru Wheelers', districtId: district.id });
  const clubAdmin = await server.call('createClubAdmin', club);
  await server.call('createEvent', { title: 'State Championship' });

  await test.step('sign up', async () => {
    await openApp('/');
    await page.getByLabel('Mobile number or e-mail').fill('81234 56789');
    await press(page, 'Send code');
    await page.getByText('Enter your code').waitFor();
    await page.getByLabel('6-digit code').fill(await server.call('getLastCode'));
    await page.getByLabel('Your name').fill('Lakshmi Rao');
    await press(page, /^Parent/, 'radio');
    await press(page, 'Continue');
  });

  await test.step('add a child and ask to join the club', async () => {
    await page.getByLabel('Full name').fill('Ananya Rao');
    await press(page, 'Date of birth');
    await page.locator('input[type=date]').fill('2015-06-15');
    await press(page, 'Done');
    await press(page, 'Female', 'radio');
    await press(page, /parent or guardian/, 'checkbox');
    await press(page, 'Speed', 'checkbox');
    await press(page, /^District$/);
    await press(page, 'Mysuru', 'radio');
    await press(page, /^Club$/);
    await press(page, /Mysuru Wheelers/, 'radio');
    await press(page, 'Save skater');
    await page.getByText('We have asked Mysuru Wheelers to approve the membership').waitFor();
  });
  const parent = { token: await page.evaluate(() => sessionStorage.getItem('token')) };

  await test.step('approve the membership', () =>
    approveFirstRequest({ page, openApp }, clubAdmin, /^Membership requests/));

  await test.step('enter the event', async () => {
    await openApp('/events', parent);
    await press(page, /State Championship/);
    await press(page, 'Enter skater');
    await press(page, 'Submit entry');
    await page.getByText('Entry sent to the club').first().waitFor();
  });

  await test.step('confirm the entry', () =>
    approveFirstRequest({ page, openApp }, clubAdmin, /^Entry requests/));

  await openApp('/entries', parent);
  const [receiptPage] = await Promise.all([page.waitForEvent('popup'), press(page, 'Receipt')]);
  await expect(receiptPage.locator('body')).toContainText(
    /State Championship.*Confirmed.*Ananya Rao.*RB-000001/s,
  );
});

test('asks before Back discards a changed form', async ({ page, server, openApp }) => {
  await openApp('/profile', await server.call('createUser'));
  await press(page, /^Add a skater/);
  await page.getByLabel('Full name').fill('Ananya Rao');

  await press(page, /^Back$/);
  await press(page, 'Keep editing');

  await expect(page.getByLabel('Full name')).toHaveValue('Ananya Rao');
});

test('goes Home on Back from a deep link', async ({ page, server, openApp }) => {
  const event = await server.call('createEvent');
  await openApp(`/events/${event.id}`, await server.call('createUser'));

  await press(page, /^Back$/);

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('enters and pays for three siblings with three taps each', async ({ page, server, openApp }) => {
  const { owner, club, event } = await server.call('createEntryFixture', {
    skater: { fullName: 'Ananya Rao' },
    event: { feeInr: 75_000 },
  });
  for (const fullName of ['Arjun Rao', 'Meera Rao'])
    await server.call('createSkater', owner, { fullName, clubId: club.id });
  await openApp(`/events/${event.id}`, owner);

  for (const enterLabel of ['Enter skater', /^Enter .* too$/, /^Enter .* too$/]) {
    await press(page, enterLabel);
    await press(page, 'Continue to pay ₹750');
    await press(page, /^Pay ₹750$/);
  }
  await page.getByText('Payment received').waitFor();
  await press(page, /^Back$/);

  await expect(page.getByText('Waiting for club').filter({ visible: true })).toHaveCount(3);
});
