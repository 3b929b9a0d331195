import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/api/queryClient';
import { useSessionStore } from '@/core/session/sessionStore';

import { enterText, press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function pressTwice(phone, buttonName) {
  await pressAndLoseResponse(phone, buttonName);
  await press(buttonName);
}

describe('the retry of an action whose response was lost', () => {
  it('reports a member’s removal', async () => {
    const { club, clubAdmin } = await server.call('createEntryFixture', {
      skater: { fullName: 'Ananya Rao' },
    });
    const phone = await renderApp({ user: clubAdmin, path: `/clubs/${club.id}/console?tab=roster` });
    await press('Edit: 1 member');
    await press('Remove Ananya Rao from the club');
    await press('Moved to another club', 'radio');

    await pressTwice(phone, 'Remove');

    expect(await screen.findByText(/^Ananya Rao .*removed/)).toBeOnTheScreen();
  });

  it('reports a reminder, and sends no second one', async () => {
    const { club, clubAdmin, event, owner } = await server.call('createEntryFixture');
    const phone = await renderApp({ user: clubAdmin, path: `/clubs/${club.id}/unentered/${event.id}` });

    await pressTwice(phone, 'Remind 1 skater');

    // The hint of the action bar, and the toast.
    await waitFor(() => expect(screen.getAllByText(/^Reminded today/)).toHaveLength(2));
    expect(await server.call('listNotificationTypes', owner)).toEqual(['member_reminder']);
  });

  it('reports a skater’s deletion', async () => {
    const { owner, skater } = await server.call('createMembershipFixture');
    const phone = await renderApp({ user: owner, path: `/skaters/${skater.id}` });
    await press('Delete skater');
    await screen.findByRole('button', { name: 'Not now' });
    phone.loseNextWriteResponse();

    await press('Delete skater');

    expect(await screen.findByText(/was deleted$/)).toBeOnTheScreen();
  });

  it('reports a draft’s deletion', async () => {
    const event = await server.call('createEvent', { status: 'draft' });
    const phone = await renderApp({
      user: await server.call('createStateAdmin'),
      path: `/manage-events/${event.id}`,
    });
    await press('Delete draft');
    await screen.findByText('Delete this draft?');
    phone.loseNextWriteResponse();

    await press('Delete draft');

    expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
  });

  it('reports a role’s revocation', async () => {
    const { clubAdmin } = await server.call('createClubFixture');
    const phone = await renderApp({
      user: await server.call('createStateAdmin'),
      path: `/people/${clubAdmin.id}`,
    });
    await press(/^Remove role: /);

    await pressTwice(phone, 'Remove role');

    expect(await screen.findByText('Role removed')).toBeOnTheScreen();
  });

  it('reports the assigned chest numbers', async () => {
    const { club, event, official } = await server.call('createEntryListFixture');
    await server.call('createListedEntry', club, event);
    const phone = await renderApp({ user: official, path: `/events/${event.id}/entry-list` });
    await press(/Assign chest numbers/);

    await pressTwice(phone, 'Assign number 1');

    expect(await screen.findByText('Chest number 1 assigned')).toBeOnTheScreen();
  });

  it('reports an event’s edit without a conflict', async () => {
    const event = await server.call('createEvent');
    const phone = await renderApp({
      user: await server.call('createStateAdmin'),
      path: `/manage-events/${event.id}/edit`,
    });
    await enterText('Venue', 'Palace Circuit');

    await pressTwice(phone, 'Save changes');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

describe('an account’s deletion', () => {
  /** Confirms the deletion, whose response `transformResponse` replaces. */
  async function confirmDeletion(transformResponse) {
    const phone = await renderApp({
      user: await server.call('createUser'),
      path: '/settings/delete-account',
    });
    phone.services.fetch.mockImplementation(async (request, init) => {
      const response = await fetch(request, init);
      return request.method === 'DELETE' ? transformResponse(response) : response;
    });
    await press('Delete my account');
    await press('Delete for good');
    await screen.findByRole('button', { name: 'Send code' });
  }

  it('is reported when its response was lost', async () => {
    await confirmDeletion(() => new Response(null, { status: 500 }));

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(useSessionStore.getState().hasExpired).toBe(false);
  });

  it('is reported when another request learns first that the session ended', async () => {
    await confirmDeletion((response) => queryClient.invalidateQueries().then(() => response));

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });

  it('is not reported when the session had expired before it', async () => {
    const phone = await renderApp({
      user: await server.call('createUser'),
      path: '/settings/delete-account',
    });
    await press('Delete my account');
    phone.services.fetch.mockImplementation(async (request, init) =>
      request.method === 'DELETE' ? new Response(null, { status: 401 }) : fetch(request, init),
    );

    await press('Delete for good');

    await screen.findByRole('button', { name: 'Send code' });
    expect(screen.queryByText('Your account was deleted')).toBeNull();
  });
});
