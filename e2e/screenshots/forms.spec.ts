import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/screenshotFixtures';

const ERROR_RESPONSE = { status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} };

test('first error', async ({ page, server, openApp, capture, t }) => {
  await openApp('/skaters/new', await server.call('createUser'));
  await page.getByLabel(t('skaters.form.idNumber')).fill('AB123456');
  await clickButton(page, t('skaters.form.submit'));

  await expect(page.getByText(t('skaters.form.fullName'), { exact: true })).toBeInViewport({ ratio: 1 });
  await capture('form-first-error');
});

test('failed option list', async ({ page, server, openApp, capture, t }) => {
  await page.route(`${server.url}/districts?*`, (route) => route.fulfill(ERROR_RESPONSE));
  await openApp('/clubs/new', await server.call('createUser'));
  await clickButton(page, t('directory.registration.district'));
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture('form-options-error');
});

test('change after a lost response', async ({ page, server, openApp, capture, t }) => {
  const district = await server.call('createDistrict', { name: 'Mysuru' });
  await openApp(`/clubs/new?districtId=${district.id}`, await server.call('createUser'));
  await page.route(
    `${server.url}/clubs`,
    (route) => route.fetch().then(() => route.fulfill(ERROR_RESPONSE)),
    { times: 1 },
  );
  await page.getByLabel(t('directory.registration.name')).fill('Lakeside Skaters');
  await clickButton(page, t('directory.registration.submit'));
  await page.getByText(t('common.errors.unknown')).waitFor();
  await page.getByLabel(t('directory.registration.phone')).fill('0821 2423800');
  await clickButton(page, t('directory.registration.submit'));
  await page.getByText(t('common.form.changedLater')).waitFor();
  await capture('form-already-created');
});

test('stale correction', async ({ page, server, openApp, capture, t }) => {
  const author = await server.call('createStateAdmin');
  const { id } = await server.call('createCircular', { author });
  await openApp(`/manage-circulars/${id}`, author);
  await page.getByLabel(t('circulars.form.title')).fill('State trials');
  await server.request(author, 'PATCH', `/circulars/${id}`, {
    title: 'Trials',
    body: 'The trials are on 7 March.',
  });
  await clickButton(page, t('circulars.correction.submit'));
  await page.getByText(t('circulars.correction.conflictTitle')).waitFor();
  await capture('circular-correction-conflict');
});
