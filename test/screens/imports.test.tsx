import { screen, waitFor } from '@testing-library/react-native';

import { chooseSpreadsheet, importSkaters, SKATER_HEADER } from '../support/imports';
import { press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const ROW = 'Ananya Rao,02/05/2015,F,Mysuru Wheelers,9845012345';

async function renderImport() {
  const club = await server.call('createClub', { name: 'Mysuru Wheelers' });
  const user = await server.call('createClubAdmin', club);
  const phone = await renderApp({ user, path: '/manage' });
  await press(/^Import skaters/);
  return { user, phone };
}

async function listImportedCounts({ user }) {
  return (await server.request(user, 'GET', '/imports')).items.map(({ skaterCount }) => skaterCount);
}

it('previews a file, and exports its rows to correct', async () => {
  const fixture = await renderImport();
  const { shareCsv } = fixture.phone.services.fileService;
  await chooseSpreadsheet(fixture.phone, [
    SKATER_HEADER,
    ROW,
    'Tejas K,31/02/2016,M,Mysuru Wheelers,9845012345',
  ]);
  await screen.findByText('Cell B3: “31/02/2016” is not a date.');

  await press('Export 1');
  await press(/^See the first rows/);

  expect(await screen.findByText(/^2 May 2015.*Female.*Mysuru Wheelers/)).toBeOnTheScreen();
  await waitFor(() => expect(shareCsv).toHaveBeenCalled());
  expect(Buffer.from(shareCsv.mock.calls[0][0].bytes).toString()).toContain('3,Tejas K,');
  expect(await listImportedCounts(fixture)).toEqual([]);
});

it('asks for an unrecognized column after a refused file, and imports into the admin’s club', async () => {
  const fixture = await renderImport();
  await chooseSpreadsheet(fixture.phone, ['%PDF-1.7']);
  await screen.findByText('This is a PDF. Use an Excel or CSV file.');
  await chooseSpreadsheet(fixture.phone, ['Name,Janana,Sex,Mobile', 'Ananya Rao,2-5-15,F,9845012345']);
  await screen.findByText('Which column is “Date of birth”?');

  await press(/^Janana/);
  await importSkaters('Import 1 skater');

  await screen.findByText('1 skater imported');
  expect(await listImportedCounts(fixture)).toEqual([1]);
});

it('reads the file again with a reassigned column', async () => {
  const { phone } = await renderImport();
  await chooseSpreadsheet(phone, [`${SKATER_HEADER},Appa`, `${ROW},Suresh Rao`]);
  await press('5 recognized, 1 ignored');
  await press(/^Appa/);

  await press('Parent’s name', 'radio');

  expect(await screen.findByText('6 recognized, 0 ignored')).toBeOnTheScreen();
});

it('creates nobody twice after a lost response', async () => {
  const fixture = await renderImport();
  await chooseSpreadsheet(fixture.phone, [SKATER_HEADER, ROW]);
  await press('Import 1 skater');
  await pressAndLoseResponse(fixture.phone, 'Declare and import');

  await importSkaters('Import 1 skater');

  await screen.findByText('These rows are already imported');
  expect(await listImportedCounts(fixture)).toEqual([1]);
});

it('undoes an earlier import', async () => {
  const club = await server.call('createClub');
  const user = await server.call('createClubAdmin', club);
  await server.call('createSkaterImport', user, club);
  await renderApp({ user, path: '/imports/skaters' });
  await press('Undo 1');

  await press('Delete skaters');

  await screen.findByText('1 skater deleted');
  await waitFor(() => expect(screen.queryByText('Earlier imports')).not.toBeOnTheScreen());
  expect(await listImportedCounts({ user })).toEqual([]);
});
