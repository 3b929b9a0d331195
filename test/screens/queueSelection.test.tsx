import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderConsole } from '../support/clubConsole';
import { enterText, press } from '../support/interactions';
import { server } from '../support/server';

const DECISION_PATH = '/entry-requests/decisions';

/** Opens a queue of three entries and selects them all. */
async function renderSelectedQueue() {
  const fixture = await server.call('createClubFixture');
  const event = await server.call('createEvent', { title: 'State Open' });
  const entryIds = [];
  for (const fullName of ['Ananya Rao', 'Dhruv Shetty', 'Meera Nair'])
    entryIds.push((await server.call('createMemberEntry', fixture.club, event, { fullName })).id);
  const otherAdmin = await server.call('createClubAdmin', fixture.club);
  const phone = await renderConsole(fixture, 'entries');
  await press('Select all 3: State Open');
  await screen.findByText('Approve 3');
  return { ...fixture, event, entryIds, otherAdmin, phone };
}

function approveEntries(user, ids) {
  return server.request(user, 'POST', DECISION_PATH, { ids, decision: 'approve' });
}

it('deselects the requests that another admin has decided', async () => {
  const { otherAdmin, entryIds } = await renderSelectedQueue();

  await approveEntries(otherAdmin, entryIds.slice(0, 2));

  await press('Approve 1');
  expect(await screen.findByText('1 entry confirmed')).toBeOnTheScreen();
});

it('deselects a decided request that the search hides, and keeps a pending one', async () => {
  const { otherAdmin, entryIds } = await renderSelectedQueue();
  await press('Search');
  await enterText('Skater or event', 'Meera');
  await screen.findByRole('button', { name: 'Select all 1: State Open' });

  await approveEntries(otherAdmin, entryIds.slice(0, 1));

  expect(await screen.findByText('Selected: Dhruv Shetty and 1 more')).toBeOnTheScreen();
});

it('keeps the selection across a visit to the roster', async () => {
  await renderSelectedQueue();
  await press('Roster', 'tab');
  await screen.findByText('3 members');

  await press(/^Entries/, 'tab');

  expect(await screen.findByRole('checkbox', { name: /^Ananya Rao/ })).toBeChecked();
});

it('does not count another admin’s decisions as the user’s', async () => {
  const { otherAdmin, entryIds, phone } = await renderSelectedQueue();
  phone.interceptPost(DECISION_PATH, () => approveEntries(otherAdmin, entryIds.slice(0, 2)));

  await press('Approve 3');

  expect(await screen.findByText('2 were already decided by someone else')).toBeOnTheScreen();
  expect(screen.getByText('1 entry confirmed')).toBeOnTheScreen();
});

it('counts the user’s own earlier attempt as a success', async () => {
  const { clubAdmin, entryIds, phone } = await renderSelectedQueue();
  phone.interceptPost(DECISION_PATH, () => approveEntries(clubAdmin, entryIds));

  await press('Approve 3');

  expect(await screen.findByText('3 entries confirmed')).toBeOnTheScreen();
});

it('drops a decided request from the open rejection, and keeps the typed reason', async () => {
  const { otherAdmin, entryIds } = await renderSelectedQueue();
  await press('Reject');
  await enterText('Reason', 'Missed the trials');

  await approveEntries(otherAdmin, entryIds.slice(0, 1));

  await screen.findByText('Reject 2 entries?');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Missed the trials');
});

it('opens the queue from a banner without the search, and keeps the selection', async () => {
  const { club, event } = await renderSelectedQueue();
  await press('Search');
  await enterText('Skater or event', 'Meera');
  await screen.findByRole('button', { name: 'Select all 1: State Open' });
  await server.call('createMemberEntry', club, event, { fullName: 'Kavya Gowda' });

  fireEvent.press(within(await screen.findByTestId('notification-banner')).getAllByRole('button')[0]);

  expect(await screen.findByRole('checkbox', { name: /^Kavya Gowda/ })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText('Skater or event')).not.toBeOnTheScreen());
  expect(screen.getByText('Approve 3')).toBeOnTheScreen();
});
