import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

it('shows the cached events, entries and circular before any response arrives', async () => {
  const { owner, entry } = await server.call('createConfirmedEntryFixture', {
    event: { title: 'State Championship' },
  });
  await server.call('createCircular', { title: 'Helmet rules' });
  const phone = await renderApp({ user: owner });
  for (const text of [entry.id, 'ageGroups', 'Helmet rules']) await waitForCache(phone, text);
  phone.holdRequests();

  await renderApp({ phone });

  expect(screen.getAllByText('State Championship')).toHaveLength(2);
  expect(screen.getByText('Helmet rules')).toBeOnTheScreen();
});

describe('first steps', () => {
  it('leads a user without skaters to Add Skater', async () => {
    await renderApp({ user: await server.call('createUser') });

    await press(/^Add a skater/);

    expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
  });

  it('leads a skater without a club to the directory', async () => {
    const { owner } = await server.call('createEntryFixture', {
      skater: { fullName: 'Meera Rao', clubId: null },
    });
    await renderApp({ user: owner });

    await press(/^Find a club for Meera/);

    expect(await screen.findByRole('tab', { name: 'Clubs' })).toBeSelected();
  });

  it('keeps the step of a skater whose sibling is a member', async () => {
    const { owner } = await server.call('createEntryFixture');
    await server.call('createSkater', owner, { fullName: 'Meera Rao' });

    await renderApp({ user: owner });

    expect(await screen.findByText(/^Find a club for/)).toHaveTextContent('Find a club for Meera Rao');
  });

  it('shows the club of a pending membership request', async () => {
    const { owner, club } = await server.call('createMembershipFixture', { membershipStatus: 'pending' });

    await renderApp({ user: owner });

    expect(await screen.findByText(`Waiting for ${club.name}`)).toBeOnTheScreen();
  });
});
