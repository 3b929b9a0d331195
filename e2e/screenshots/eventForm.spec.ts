import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/screenshotFixtures';

test('new event form', async ({ page, logins, openApp, capture, t }) => {
  await openApp('/manage-events/new', logins.districtOfficial);
  await capture('event-form-new');
  await clickButton(page, t('eventEditor.form.saveDraft'));
  await capture('event-form-invalid', { height: 2000 });

  await clickButton(page, t('eventEditor.generator.title'));
  await page.getByLabel(t('eventEditor.generator.races')).fill('Rink 500 m\nRink 1,000 m\nRoad 3,000 m');
  await capture('event-form-generator');
  await clickButton(page, t('eventEditor.generator.addAgeGroup'));
  await capture('event-form-age-group');
});

test('edit and copy forms', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const user = logins.stateAdmin;
  const { items } = await server.request(user, 'GET', '/events?search=State Speed');
  const path = `/manage-events/${items[0].id}`;
  const apiPath = path.replace('manage-', '');
  await captureStates('event-form', { path: `${path}/edit`, user, apiPath });
  await openApp(path, user);
  await clickButton(page, t('eventEditor.manage.copy'));
  await capture('event-form-copy', { height: 2000 });

  await openApp(`${path}/edit`, user);
  await capture('event-form-edit', { height: 2000 });
  await page.getByText('Reporting and age check').click();
  await capture('event-form-schedule-item');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('eventEditor.categories.review'));
  await capture('event-form-categories');
  await clickButton(page, t('eventEditor.categories.removeShown', { count: 36 }));
  await capture('event-form-categories-remove');
  await clickButton(page, t('common.notNow'));
  await page.getByText('6–7 Girls · Rink 500 m').click();
  await capture('event-form-category');

  await openApp(`${path}/edit`, user);
  await page.getByLabel(t('eventEditor.fields.venue')).fill('Chamundi Vihar Stadium, Mysuru');
  await server.request(user, 'PATCH', apiPath, { venue: 'City Rink, Mysuru', feeInr: 80_000 });
  await clickButton(page, t('eventEditor.form.saveChanges'));
  await page.getByText(t('eventEditor.conflictTitle')).waitFor();
  await capture('event-form-conflict');
});

test('list of 300 categories', async ({ page, server, openApp, capture, t }) => {
  const category = await server.call('buildCategory');
  const categories = Array.from({ length: 300 }, (_, index) => ({ ...category, code: `Race ${index + 1}` }));
  const event = await server.call('createEvent', { categories });
  const rows = page.getByText(/^Race \d+$/).filter({ visible: true });
  await openApp(`/manage-events/${event.id}/edit`, await server.call('createStateAdmin'));

  await clickButton(page, t('eventEditor.categories.review'));
  await capture('event-form-categories-300');
  expect(await rows.count()).toBeLessThan(50);

  await page.getByLabel(t('eventEditor.categories.search')).fill('299');
  await expect(rows).toHaveText(['Race 299']);
});
