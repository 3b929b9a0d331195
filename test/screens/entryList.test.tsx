import { screen, waitFor } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

/** In "State Open", Ananya Rao of Mysuru Wheelers is confirmed and Esha Murthy of Udupi Rollers is pending. */
async function createTwoClubFixture() {
  const fixture = await server.call('createEntryListFixture', { title: 'State Open' });
  const otherClub = await server.call('createClub', { name: 'Udupi Rollers' });
  await server.call('createListedEntry', fixture.club, fixture.event, { fullName: 'Ananya Rao' });
  await server.call('createListedEntry', otherClub, fixture.event, {
    fullName: 'Esha Murthy',
    isUndecided: true,
  });
  return fixture;
}

function renderEntryList({ official, event }) {
  return renderApp({ user: official, path: `/events/${event.id}/entry-list` });
}

async function waitForSharedFile(shareFile) {
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  return shareFile.mock.lastCall[0];
}

function decodeText({ bytes }) {
  return Buffer.from(bytes).toString();
}

it('assigns chest numbers from a starting number', async () => {
  await renderEntryList(await createTwoClubFixture());

  await press(/Assign chest numbers/);
  await enterText('Starting number', '214');
  await press('Assign number 214');

  expect(await screen.findByLabelText('Chest number 214')).toBeOnTheScreen();
});

it('finds a skater by chest number', async () => {
  const fixture = await createTwoClubFixture();
  await server.request(fixture.official, 'POST', `/events/${fixture.event.id}/chest-numbers`, {
    startNumber: 214,
  });
  await renderEntryList(fixture);
  await screen.findByText('Esha Murthy');

  await enterText('Name, club or chest number', '214');

  await waitFor(() => expect(screen.queryByText('Esha Murthy')).not.toBeOnTheScreen());
  expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
});

it('offers no check-in after the event', async () => {
  const fixture = await createTwoClubFixture();
  await server.call('setCurrentTime', '2027-02-14T18:30:00Z');

  await renderEntryList(fixture);

  await screen.findByText('Ananya Rao');
  expect(screen.queryByText('Scan a pass')).toBeNull();
});

it('navigates from a club that has not decided to its pending entries', async () => {
  await renderEntryList(await createTwoClubFixture());

  await press(/Totals/);
  await press(/1 entry waiting/);

  await screen.findByLabelText('Clear filter: Udupi Rollers');
  expect(await screen.findByText('Esha Murthy')).toBeOnTheScreen();
  expect(screen.queryByText('Ananya Rao')).toBeNull();
});

it('shares the filtered entries as CSV, with the byte order mark', async () => {
  const { services } = await renderEntryList(await createTwoClubFixture());

  await press('Filter: Club');
  await press('Udupi Rollers', 'radio');
  await press('Export');
  await press(/Spreadsheet/);

  const file = await waitForSharedFile(services.fileService.shareCsv);
  expect(file.fileName).toBe('Entry-list-State-Open.csv');
  expect([...file.bytes.slice(0, 3)]).toEqual(BYTE_ORDER_MARK);
  expect(decodeText(file).match(/Ananya Rao|Esha Murthy/g)).toEqual(['Esha Murthy']);
});

it('shares the confirmed skaters as a start list', async () => {
  const { services } = await renderEntryList(await createTwoClubFixture());

  await press('Export');
  await press(/Start list/);

  const { html, fileName } = await waitForSharedFile(services.fileService.sharePdf);
  expect(fileName).toBe('Start-list-State-Open.pdf');
  expect(html.match(/Ananya Rao|Esha Murthy/g)).toEqual(['Ananya Rao']);
});

it('offers no start list for a club without a confirmed entry', async () => {
  await renderEntryList(await createTwoClubFixture());
  await press('Filter: Club');
  await press('Udupi Rollers', 'radio');

  await press('Export');

  expect(await screen.findByRole('button', { name: /Needs a confirmed entry/ })).toBeDisabled();
});

it('shows a club admin their own skaters, without the organizer’s actions', async () => {
  const { clubAdmin } = await createTwoClubFixture();
  await renderApp({ user: clubAdmin, path: '/manage' });

  await press(/Entry lists/);
  await press(/State Open/);

  expect(await screen.findByText('Ananya Rao')).toBeOnTheScreen();
  expect(screen.queryByText(/Esha Murthy|Assign chest numbers|Scan a pass/)).toBeNull();
});

it('leads a club admin from their undecided entries to the queue', async () => {
  const { clubAdmin, club, event } = await createTwoClubFixture();
  await server.call('createListedEntry', club, event, { fullName: 'Dhruv Shetty', isUndecided: true });
  await renderApp({ user: clubAdmin, path: `/events/${event.id}/entry-list` });

  await press('Decide 1 entry');

  expect(await screen.findByRole('checkbox', { name: /^Dhruv Shetty/ })).toBeOnTheScreen();
});

it('shares the roster from the club console', async () => {
  const { clubAdmin, club } = await createTwoClubFixture();
  const { services } = await renderApp({ user: clubAdmin, path: `/clubs/${club.id}/console?tab=roster` });

  await press(/Export roster/);

  expect(decodeText(await waitForSharedFile(services.fileService.shareCsv))).toContain('Ananya Rao');
});
