import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it.each([
  ['Mohammed Zaid', 'Mohammed Arif'],
  ['ಎಸ್. ರಾಧಾ', 'ಎಸ್. ರಮೇಶ್'],
])('distinguishes the entries of %s and %s on Home', async (fullName, siblingName) => {
  const { owner, club, event } = await server.call('createSubmittedEntryFixture', { skater: { fullName } });
  const sibling = await server.call('createSkater', owner, { fullName: siblingName, clubId: club.id });
  await server.call('submitEntry', owner, event, sibling);

  await renderApp({ user: owner });

  expect(await screen.findByText(fullName)).toBeOnTheScreen();
  expect(screen.getByText(siblingName)).toBeOnTheScreen();
});

it('names the skater in full before a deletion', async () => {
  const owner = await server.call('createUser');
  const skater = await server.call('createSkater', owner, { fullName: 'Om Rao' });
  await renderApp({ user: owner, path: `/skaters/${skater.id}` });

  await press(/^Delete/);

  expect(await screen.findByText('Delete Om Rao?')).toBeOnTheScreen();
});

it('greets a user by their full name', async () => {
  await renderApp({ user: await server.call('createUser', { name: 'Smt. Meenakshi Rao' }) });

  expect(await screen.findByRole('heading', { name: 'Smt. Meenakshi Rao' })).toBeOnTheScreen();
});
