import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subrahmanya Lakshminarayana Chandrashekhara Sharma';
const MAX_MOUNTED_ROW_COUNT = 60;

async function createNumberedEventFixture(server, entryCount) {
  const fixture = await server.call('createLargeEventFixture', entryCount);
  const { official, club, event } = fixture;
  await server.request(official, 'POST', `/events/${event.id}/chest-numbers`, { startNumber: 101 });
  await server.call('createListedEntry', club, event, { fullName: LONG_NAME, categoryCodes: ['R0'] });
  return { ...fixture, path: `/events/${event.id}/entry-list` };
}

test('entry list on the day', async ({ page, server, openApp, capture, captureStates, t }) => {
  const { official, clubs, event, path } = await createNumberedEventFixture(server, 8);
  await server.call('markEntriesCheckedIn', event, 3);
  await server.call('createListedEntry', clubs[1], event, { categoryCodes: ['R1'], isUndecided: true });
  await openApp(path, official);
  await capture('entry-list');

  await page.getByRole('searchbox').fill('109');
  await expect(page.getByText('Ananya Rao')).toHaveCount(0);
  await capture('entry-list-search');
  await clickButton(page, t('common.clearSearch'));

  await clickButton(page, t('common.filterBy', { filter: t('entryList.filters.status') }));
  await capture('entry-list-status-filter');
  await page.getByRole('radio', { name: t('common.entryStatus.rejected') }).click();
  await page.getByText(t('entryList.empty.filteredMessage')).waitFor();
  await capture('entry-list-no-matches');

  await clickButton(page, t('entryList.exports.title'));
  await capture('entry-list-export');

  await captureStates('entry-list', { path, user: official, apiPath: `/events/${event.id}/entry-summary` });
});

test('totals and chest numbers', async ({ page, server, logins, openApp, capture, t }) => {
  const openEntryList = async (search) => {
    const { items } = await server.request(logins.stateAdmin, 'GET', `/events?search=${search}`);
    await openApp(`/manage-events/${items[0].id}`, logins.stateAdmin);
    await clickButton(page, t('entryList.organizerSummary'));
    await page.getByRole('searchbox').waitFor();
  };

  await openEntryList('State Speed');
  await clickButton(page, t('entryList.summary.title'));
  await capture('entry-list-totals', { height: 1500 });

  await openEntryList('District Trials');
  await capture('entry-list-unnumbered');
  await clickButton(page, t('entryList.numbers.title'));
  await capture('entry-list-numbers');
  await page.getByLabel(t('entryList.numbers.startNumber')).fill('0');
  await clickButton(page, t('entryList.numbers.action'));
  await page.getByText(t('common.form.integerRange', { minValue: 1, maxValue: 99_999 })).waitFor();
  await capture('entry-list-numbers-invalid');
});

test('a club’s entry lists', async ({ page, server, logins, openApp, capture, captureStates, t }) => {
  const { clubId } = await server.request(logins.clubAdmin, 'GET', '/me');
  const path = `/clubs/${clubId}/entry-lists`;
  await openApp(path, logins.clubAdmin);
  await capture('club-entry-lists');
  await clickButton(page, 'State Speed Championship');
  await page.getByRole('searchbox').waitFor();
  await capture('entry-list-club');

  await captureStates('club-entry-lists', {
    path,
    user: logins.clubAdmin,
    apiPath: `/clubs/${clubId}/entered-events`,
  });

  const { official, clubAdmin, club, event } = await server.call('createEntryListFixture');
  await openApp(`/clubs/${club.id}/entry-lists`, clubAdmin);
  await capture('club-entry-lists-empty');
  await openApp(`/events/${event.id}/entry-list`, official);
  await page.getByText(t('entryList.empty.message')).waitFor();
  await capture('entry-list-empty');
});

test('1,500 entries scroll and search with a bounded number of rows', async ({
  page,
  server,
  openApp,
  capture,
}) => {
  const { official, path } = await createNumberedEventFixture(server, 1500);
  await openApp(path, official);
  const rows = page.getByRole('button', { name: /Wheelers|Rollers|Blades|Gliders|ಹಾಸನ/ });
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText(LONG_NAME)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  await capture('entry-list-large');

  await page.getByRole('searchbox').fill('1234');
  await expect(rows).toHaveCount(1);
});

test('start list of 1,500 entries', async ({ page, server, openApp, t }, testInfo) => {
  const { official, path } = await createNumberedEventFixture(server, 1500);
  await openApp(path, official);
  await clickButton(page, t('entryList.exports.title'));

  const [printPage] = await Promise.all([
    page.waitForEvent('popup'),
    clickButton(page, t('entryList.exports.startList')),
  ]);

  await expect(printPage.locator('tbody tr')).toHaveCount(3001);
  await printPage.pdf({ path: `screenshots/${testInfo.project.name}/start-list.pdf`, format: 'A4' });
});
