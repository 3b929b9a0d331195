import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const NAMES = ['Ananya Rao', 'Arjun Rao', 'ಎಸ್. ರಾಧಾ', 'Dhruv Shetty', 'Esha Murthy', 'Kiran Gowda'];
const SKATER_LINES = [
  'Members 2026-27',
  'Sl. No,Skater Name,Janana,Sex,Club Name,Mobile No.,Father’s Name,Aadhaar',
  ...NAMES.map(
    (name, index) => `${index + 1},${name},1${index}/05/2015,F,Mysuru Wheelers,984501234${index},Suresh`,
  ),
  '7,Rao Ananya,10/05/2015,F,Mysuru Wheelers,9845012340',
  '8,Tejas K. S.,31/02/2016,M,Mysuru Wheelers,9845012345',
  '9,Meera Naik,02/05/2015,F,Mysore Wheelrs,9845012345',
  '10,Zoya Khan,02/05/2015,F,Mysuru Wheelers,9.85E+09',
];

async function chooseFile(page, t, lines) {
  const chooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, t('imports.chooseFile'));
  await (
    await chooserPromise
  ).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

/** Holds the next upload until `captureProgress` has finished. */
async function holdUpload(page, sendUpload, captureProgress) {
  let releaseRequest;
  const releasePromise = new Promise((resolve) => (releaseRequest = resolve));
  await page.route(/\/imports\/skaters\?dryRun/, (route) => releasePromise.then(() => route.continue()), {
    times: 1,
  });
  await sendUpload();
  await captureProgress();
  releaseRequest();
}

test('importing skaters', async ({ page, server, openApp, capture, captureStates, t }) => {
  await server.call('createClub', { name: 'Mysuru Wheelers' });
  const user = await server.call('createStateAdmin');
  const countOptions = { count: NAMES.length, formattedCount: String(NAMES.length) };
  const path = '/imports/skaters';
  await openApp(path, user);
  await capture('import-start');

  await chooseFile(page, t, ['%PDF-1.7']);
  await page.getByText('PDF').waitFor();
  await capture('import-refused');

  await holdUpload(
    page,
    () => chooseFile(page, t, SKATER_LINES),
    () => capture('import-reading'),
  );
  await page.getByText('Janana').waitFor();
  await capture('import-column-question');
  await clickButton(page, 'Janana');
  await page.getByText('Zoya Khan').waitFor();
  await capture('import-preview');

  await clickButton(page, t('imports.firstRows.action'));
  await capture('import-first-rows');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('imports.columns.title'));
  await capture('import-columns');
  await clickButton(page, 'Aadhaar');
  await capture('import-column-field');
  await page.getByRole('radio', { name: t('imports.fields.ignored') }).click();

  await clickButton(page, t('imports.skaters.save', countOptions));
  await capture('import-consent');
  await holdUpload(
    page,
    () => clickButton(page, t('imports.skaters.confirm')),
    () => capture('import-saving'),
  );
  await page.getByText(t('imports.skaters.saved', countOptions)).waitFor();
  await capture('import-result');
  await clickButton(page, t('imports.undo.action'));
  await capture('import-undo');

  await openApp(path, user);
  await capture('import-earlier');
  await captureStates('import', { path, user, apiPath: '/imports' });
});

test('importing clubs', async ({ page, server, openApp, capture, t }) => {
  const district = await server.call('createDistrict', { name: 'Mysuru' });
  const countOptions = { count: 2, formattedCount: '2' };
  await openApp('/imports/clubs', await server.call('createDistrictOfficial', district));
  await capture('import-clubs-start');

  await chooseFile(page, t, [
    'Club,District,Secretary,Mobile',
    'Mysuru Wheelers,Mysore,Ravi Kumar,9900011111',
    'Chamundi Rollers,Mysuru',
  ]);
  await page.getByText(t('imports.previewHint')).waitFor();
  await capture('import-clubs-preview');
  await clickButton(page, t('imports.clubs.save', countOptions));
  await capture('import-clubs-confirmation');
  await clickButton(page, t('imports.clubs.confirm'));
  await page.getByText(t('imports.clubs.saved', countOptions)).waitFor();
  await capture('import-clubs-result');
});
