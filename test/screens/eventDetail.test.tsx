import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderEventDetail(fixtureOptions = {}) {
  const { owner, event } = await server.call('createEntryFixture', fixtureOptions);
  await renderApp({ user: owner, path: `/events/${event.id}` });
}

it('shows the birth dates of each age group', async () => {
  await renderEventDetail();

  expect(await screen.findByText('Born 2 Jan 2013 – 1 Jan 2017')).toBeOnTheScreen();
});

it('reads "Join a club first" when no skater has a club', async () => {
  await renderEventDetail({ skater: { clubId: null } });

  await screen.findAllByText('Join a club first');

  expect(screen.queryByRole('button', { name: 'Enter skater' })).toBeNull();
});

it('opens the venue in the maps app', async () => {
  await renderEventDetail({ event: { venue: 'Rink #2 & Park' } });

  await press('Open the venue in maps');

  expect(openURL).toHaveBeenCalledWith('geo:0,0?q=Rink%20%232%20%26%20Park');
});

it('shares the title, dates and deadline', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderEventDetail({ event: { title: 'State Championship' } });

  await press('Share event');

  expect(share.mock.lastCall[0].message).toContain(
    'State Championship\n12–14 Feb, University Rink\nEntries close Fri 5 Feb, 11:59 pm IST.',
  );
});

it('says that an unknown event is no longer available', async () => {
  await renderApp({ user: await server.call('createUser'), path: `/events/${crypto.randomUUID()}` });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
