import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/api/queryClient';

import { fillRequiredFields, saveDraft } from '../support/eventForm';
import { enterText, press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const UNSAVED_CHANGE_MESSAGE = /^An earlier attempt was already saved/;

async function listItems(user, path) {
  return (await server.request(user, 'GET', path)).items;
}

it('stores an event’s fee that was changed after a lost response', async () => {
  const user = await server.call('createStateAdmin');
  const phone = await renderApp({ user, path: '/manage-events/new' });
  await fillRequiredFields();
  await enterText('Fee per skater', '900');
  await pressAndLoseResponse(phone, 'Save draft');

  await enterText('Fee per skater', '500');

  expect(await saveDraft(user)).toMatchObject({ feeInr: 50_000 });
  expect(await listItems(user, '/events?scope=drafts')).toHaveLength(1);
});

it('stores a district’s name that was changed after a lost response', async () => {
  const user = await server.call('createStateAdmin');
  const phone = await renderApp({ user, path: '/manage-districts/new' });
  await enterText('Name in English', 'Mysore');
  await pressAndLoseResponse(phone, 'Save');

  await enterText('Name in English', 'Mysuru');
  await press('Save');

  await screen.findByText(/^Mysuru .*added/);
  expect(await listItems(user, '/districts')).toMatchObject([{ name: 'Mysuru' }]);
});

describe('a circular whose response was lost', () => {
  async function publishAndLoseResponse() {
    const user = await server.call('createStateAdmin');
    const phone = await renderApp({ user, path: '/manage-circulars/new' });
    await enterText('Title', 'Trials');
    await enterText('Message', 'Trials are on 6 March.');
    await press('Preview');
    await screen.findByRole('button', { name: /^Publish to/ });
    await pressAndLoseResponse(phone, /^Publish to/);
    phone.services.fetch.mockImplementation(fetch);
    await press('Close');
    return user;
  }

  it('gets the corrected text', async () => {
    const user = await publishAndLoseResponse();

    await enterText('Message', 'Trials are on 7 March.');
    await press('Preview');
    await press(/^Publish to/);

    await screen.findByText('Published');
    expect(await listItems(user, '/circulars')).toMatchObject([{ body: 'Trials are on 7 March.' }]);
  });

  it('marks a changed audience, which cannot be stored', async () => {
    await server.call('createDistrict', { name: 'Udupi' });
    await publishAndLoseResponse();

    await press('One district', 'radio');
    await press('District');
    await press('Udupi', 'radio');
    await press('Preview');
    await press(/^Publish to/);

    expect(await screen.findByText('Changed after the earlier attempt')).toBeOnTheScreen();
    expect(await screen.findByText(UNSAVED_CHANGE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a club’s application whose response was lost', () => {
  async function applyAndLoseResponse() {
    const [user, district] = [await server.call('createUser'), await server.call('createDistrict')];
    const phone = await renderApp({ user, path: `/clubs/new?districtId=${district.id}` });
    await enterText('Club name', 'Lakeside Skaters');
    await enterText('Public phone number', '98450 12345');
    await pressAndLoseResponse(phone, 'Send application');
  }

  it('succeeds when it is sent again unchanged', async () => {
    await applyAndLoseResponse();

    await press('Send application');

    expect(await screen.findByText('+91 98450 12345')).toBeOnTheScreen();
  });

  it('marks a later change, and links to the stored application', async () => {
    await applyAndLoseResponse();
    await enterText('Public phone number', '99000 11111');

    await press('Send application');
    await screen.findByText('Changed after the earlier attempt');
    await press('Open what was saved');

    expect(await screen.findByText('+91 98450 12345')).toBeOnTheScreen();
  });
});

it('reports a category that was added to an entry after a lost response', async () => {
  const categories = await Promise.all(
    ['200m', '500m'].map((code) => server.call('buildCategory', { code })),
  );
  const { owner, event } = await server.call('createEntryFixture', { event: { categories } });
  const phone = await renderApp({ user: owner, path: `/events/${event.id}/enter` });
  await press(/^200m/, 'checkbox');
  await pressAndLoseResponse(phone, 'Submit entry');

  await press(/^500m/, 'checkbox');
  await press('Submit entry');

  await screen.findByText(UNSAVED_CHANGE_MESSAGE);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await press('Open what was saved');
  expect(await screen.findByText('Waiting for club')).toBeOnTheScreen();
});

describe('a membership request whose response was lost', () => {
  async function requestAndLoseResponse() {
    const { owner, club } = await server.call('createMembershipFixture', {
      fullName: 'Ananya Rao',
      clubId: null,
    });
    await server.call('createSkater', owner, { fullName: 'Meera Rao', clubId: null });
    const phone = await renderApp({ user: owner, path: `/clubs/${club.id}` });
    await press('Request to join');
    await press('Ananya Rao', 'radio');
    await pressAndLoseResponse(phone, 'Send request');
    return owner;
  }

  it('succeeds when it is sent again', async () => {
    await requestAndLoseResponse();

    await press('Send request');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  it('does not absorb the request for a sibling', async () => {
    const owner = await requestAndLoseResponse();

    await press('Meera Rao', 'radio');
    await press('Send request');

    await screen.findByText('Request sent');
    expect((await listItems(owner, '/skaters')).map((skater) => skater.membershipStatus)).toEqual([
      'pending',
      'pending',
    ]);
  });
});
