import { screen } from '@testing-library/react-native';

import { enterText, pickDate, press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function openCorrection() {
  const fixture = await server.call('createCheckInFixture');
  const phone = await renderApp({ user: fixture.official, path: `/skaters/${fixture.skater.id}` });
  await press('Correct details');
  await pickDate('Date of birth', '2018-06-15');
  await enterText('Reason', 'As on the birth certificate');
  await screen.findByText(/^This entry no longer fits/);
  return { ...fixture, phone };
}

it('lets an official verify the age on the profile', async () => {
  const { official, skater } = await server.call('createCheckInFixture');
  await renderApp({ user: official, path: `/skaters/${skater.id}` });

  await press(/Age proof seen/, 'checkbox');

  expect(await screen.findByText('Age verified')).toBeOnTheScreen();
});

it('shows the owner the verified fields as locked, and saves an RSFI ID', async () => {
  const { owner, official, skater } = await server.call('createCheckInFixture');
  await server.request(official, 'POST', `/skaters/${skater.id}/age-verification`, {});
  await renderApp({ user: owner, path: `/skaters/${skater.id}` });
  await press('Edit');
  await screen.findByText(/^An official has verified these/);

  await enterText(/^RSFI ID/, 'KA/0417');
  await press('Save skater');

  expect(await screen.findByText('KA/0417')).toBeOnTheScreen();
});

it('corrects a date of birth with the entry’s new category, and shows the history', async () => {
  const { owner, entry } = await openCorrection();
  await press('Save correction');
  await screen.findByText('Choose a category, or cancel the entry');

  await press(/^U10/, 'checkbox');
  await press('Save correction');
  await press(/^Change history/);

  expect(await screen.findByText('Was 15 Jun 2015')).toBeOnTheScreen();
  expect((await server.request(owner, 'GET', `/entries/${entry.id}`)).categoryCodes).toEqual(['U10']);
});

it('cancels the entry with a correction that is repeated after a lost response', async () => {
  const { owner, entry, phone } = await openCorrection();
  await press(/Cancel this entry/, 'checkbox');
  await pressAndLoseResponse(phone, 'Save correction');

  await press('Save correction');

  await screen.findByText('Change history');
  expect((await server.request(owner, 'GET', `/entries/${entry.id}`)).status).toBe('cancelled');
});

it('shows the date of birth on the pass', async () => {
  const { owner, entry } = await server.call('createCheckInFixture');

  await renderApp({ user: owner, path: `/entries/${entry.id}` });

  expect(await screen.findByText('Born 15 Jun 2015')).toBeOnTheScreen();
});

it('marks a changed skater in the entry list', async () => {
  const { owner, official, skater, event } = await server.call('createCheckInFixture');
  await server.request(owner, 'PATCH', `/skaters/${skater.id}`, { fullName: 'Meera Rao' });

  await renderApp({ user: official, path: `/events/${event.id}/entry-list` });

  expect(await screen.findByText('Details changed after approval')).toBeOnTheScreen();
});
