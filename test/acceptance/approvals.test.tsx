import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderEntryQueue() {
  const fixture = await server.call('createSubmittedEntryFixture', { skater: { fullName: 'Ananya Rao' } });
  await renderApp({ user: fixture.clubAdmin, path: `/clubs/${fixture.club.id}/console?tab=entries` });
  await press(/^Ananya Rao/, 'checkbox');
  return fixture;
}

function getEntry({ owner, entry }) {
  return server.request(owner, 'GET', `/entries/${entry.id}`);
}

describe('Acceptance check 2: join a club', () => {
  it('approves the membership and sends the parent a push', async () => {
    const { club, clubAdmin } = await server.call('createClubFixture', { name: 'Club A' });
    const child = await server.call('createPendingMember', club, { fullName: 'Meera Rao' });
    const pushToken = await server.call('createPushToken', child.owner);
    await renderApp({ user: clubAdmin, path: `/clubs/${club.id}/console?tab=memberships` });

    await press(/^Meera Rao/, 'checkbox');
    await press('Approve 1');

    expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
    expect(await server.request(child.owner, 'GET', `/skaters/${child.id}`)).toMatchObject({
      membershipStatus: 'approved',
    });
    await waitFor(async () =>
      expect(await server.call('listSentPushes', pushToken)).toMatchObject([
        { title: 'Membership approved', targetId: child.id },
      ]),
    );
  });
});

describe('Acceptance check 4: fee-free entry', () => {
  it('increments the club admin’s badge by 1', async () => {
    const { club, clubAdmin, owner, event, skater } = await server.call('createEntryFixture');
    await server.call('createPendingMember', club);
    await renderApp({ user: clubAdmin });
    await screen.findByRole('tab', { name: 'Manage, 1 waiting' });

    await server.call('submitEntry', owner, event, skater);

    expect(await screen.findByRole('tab', { name: 'Manage, 2 waiting' })).toBeOnTheScreen();
  });
});

describe('Acceptance check 5: club approval', () => {
  it('confirms a pending_club entry, with haptic feedback', async () => {
    const fixture = await renderEntryQueue();

    await press('Approve 1');

    expect(await screen.findByText('1 entry confirmed')).toBeOnTheScreen();
    expect(await getEntry(fixture)).toMatchObject({ status: 'confirmed', decidedBy: fixture.clubAdmin.id });
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});

describe('Acceptance check 6: rejection without a reason', () => {
  it('blocks saving with a message', async () => {
    const fixture = await renderEntryQueue();
    await press('Reject');
    await screen.findByText('Reject Ananya Rao’s entry?');

    await press('Reject');

    expect(await screen.findByText('Give a reason of 5 to 300 characters')).toBeOnTheScreen();
    expect(await getEntry(fixture)).toMatchObject({ status: 'pending_club' });
  });

  it('rejects the entry once a reason is given, with haptic feedback', async () => {
    const fixture = await renderEntryQueue();
    await press('Reject');

    await enterText('Reason', 'Missed the trials');
    await press('Reject');

    expect(await screen.findByText('1 entry rejected')).toBeOnTheScreen();
    expect(await getEntry(fixture)).toMatchObject({ status: 'rejected', rejectReason: 'Missed the trials' });
    expect(notificationAsync).toHaveBeenCalledWith('warning');
  });
});
