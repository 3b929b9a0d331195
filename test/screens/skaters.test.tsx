import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { enterText, pickDate, press } from '../support/interactions';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const ONE_PIXEL_PNG = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

function createFamily(options = {}) {
  return server.call('createMembershipFixture', { fullName: 'Ananya Rao', ...options });
}

function getSkater(owner, skater) {
  return server.request(owner, 'GET', `/skaters/${skater.id}`);
}

async function getLatestSkater(owner) {
  return (await server.request(owner, 'GET', '/skaters')).items.find(
    ({ fullName }) => fullName === 'Meera Rao',
  );
}

describe('adding a skater', () => {
  /** Fills in a second child, whose district and club are prefilled. */
  async function fillSiblingForm({ hasConsent = true } = {}) {
    const family = await createFamily();
    const phone = await renderApp({ user: family.owner, path: '/skaters/new' });
    await enterText('Full name', 'Meera Rao');
    await pickDate('Date of birth', '2015-01-02');
    await press('Female', 'radio');
    await press('Speed', 'checkbox');
    if (hasConsent) await press('I am this child’s parent or guardian', 'checkbox');
    return { ...family, phone };
  }

  async function pickPhoto(phone, result) {
    phone.services.fileService.pickImage.mockResolvedValue(result);
    await press('Camera');
    await screen.findByRole('button', {
      name: result.status === 'picked' ? 'Remove photo' : 'Open settings',
    });
  }

  async function saveSkater() {
    await press('Save skater');
    await screen.findByText('Meera has been added');
  }

  it('prefills the sibling’s district and club, and asks that club', async () => {
    const { owner, district, club } = await fillSiblingForm();

    await saveSkater();

    expect(await getLatestSkater(owner)).toMatchObject({
      dob: '2015-01-02',
      districtId: district.id,
      clubId: club.id,
      membershipStatus: 'pending',
    });
  });

  it('finds a club of another district by search', async () => {
    const otherClub = await server.call('createClub', { name: 'Udupi Rollers' });
    const { owner } = await fillSiblingForm();
    await press(/^Club,/);
    await enterText('Search all clubs', 'udupi');
    await press('Udupi Rollers', 'radio');

    await saveSkater();

    expect((await getLatestSkater(owner)).clubId).toBe(otherClub.id);
  });

  it('blocks a minor without consent', async () => {
    await fillSiblingForm({ hasConsent: false });

    await press('Save skater');

    expect(
      await screen.findByText('A skater under 18 needs a parent’s or guardian’s consent'),
    ).toBeOnTheScreen();
  });

  it('saves without consent after the date of birth is corrected to an adult’s', async () => {
    const { owner } = await fillSiblingForm({ hasConsent: false });
    await press('Save skater');
    await screen.findByText('A skater under 18 needs a parent’s or guardian’s consent');
    await pickDate('Date of birth', '1962-06-15');

    await saveSkater();

    expect(await getLatestSkater(owner)).toMatchObject({ dob: '1962-06-15', hasGuardianConsent: false });
  });

  it('shows the server’s age limit and accepts the corrected date', async () => {
    const { owner } = await fillSiblingForm();
    await pickDate('Date of birth', '2026-01-01');
    await press('Save skater');
    await screen.findByText('A skater must be 3 to 80 years old');
    await pickDate('Date of birth', '2016-01-01');

    await saveSkater();

    expect((await getLatestSkater(owner)).dob).toBe('2016-01-01');
  });

  it('uploads a photo that is limited to 500 KB', async () => {
    const { owner, phone } = await fillSiblingForm();
    await pickPhoto(phone, { status: 'picked', file: { uri: 'file:///photo.png', bytes: ONE_PIXEL_PNG } });

    await saveSkater();

    expect(phone.services.fileService.pickImage).toHaveBeenCalledWith(
      expect.objectContaining({ source: 'camera', maxByteCount: 512_000 }),
    );
    expect((await getLatestSkater(owner)).thumbnailUrl).not.toBeNull();
  });

  it('saves the skater when the camera permission is refused', async () => {
    const { owner, phone } = await fillSiblingForm();
    await pickPhoto(phone, { status: 'permission_denied' });

    await saveSkater();

    expect((await getLatestSkater(owner)).thumbnailUrl).toBeNull();
  });

  it('saves the skater and says so when the upload fails', async () => {
    const { phone } = await fillSiblingForm();
    await pickPhoto(phone, {
      status: 'picked',
      file: { uri: 'file:///photo.png', bytes: new Uint8Array(9) },
    });

    await saveSkater();

    expect(screen.getByText(/^The details are saved, but the photo is not/)).toBeOnTheScreen();
  });

  it('opens the stored skater when the first response was lost', async () => {
    const { phone } = await fillSiblingForm();
    phone.services.fetch.mockImplementation(async (request, init) => {
      const response = await fetch(request, init);
      return request.method === 'POST' && response.status === 201
        ? new Response(null, { status: 500 })
        : response;
    });
    await press('Save skater');
    await screen.findByText('Something went wrong. Please try again.');

    await press('Save skater');

    expect(await screen.findByText('This was already saved')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Meera Rao' })).toBeOnTheScreen();
  });

  it('prefills an adult skater’s name, and tells a minor to ask a parent', async () => {
    const user = await server.call('createUser', { name: 'Imran Pasha', roles: [{ role: 'skater' }] });
    await renderApp({ user, path: '/skaters/new' });

    await pickDate('Date of birth', '2012-01-01');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Imran Pasha');
    expect(await screen.findByText(/Ask a parent to add you/)).toBeOnTheScreen();
  });

  it('can be skipped during onboarding', async () => {
    await renderApp({ user: await server.call('createUser'), path: '/skaters/new?source=onboarding' });

    await press('Skip');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('editing a skater', () => {
  it('states the consequence of a new club before it applies', async () => {
    const { owner, skater, district } = await createFamily();
    await server.call('createClub', { name: 'Chamundi Academy', districtId: district.id });
    await renderApp({ user: owner, path: `/skaters/${skater.id}` });
    await press('Edit');
    await press(/^Club,/);
    await screen.findByText(/^Ananya will leave/);

    await press('Chamundi Academy', 'radio');
    await press('Save skater');

    expect(await screen.findByText('Waiting for club')).toBeOnTheScreen();
    expect((await getSkater(owner, skater)).clubName).toBe('Chamundi Academy');
  });

  it('removes the photo and keeps the ID number', async () => {
    const { owner, skater } = await createFamily({ idNumber: 'AB123456' });
    await server.call('addSkaterPhoto', owner, skater);
    await renderApp({ user: owner, path: `/skaters/${skater.id}/edit` });

    await press('Remove photo');
    await press('Save skater');

    await screen.findByText('Saved');
    expect(await getSkater(owner, skater)).toMatchObject({ photoUrl: null, idNumber: 'AB123456' });
  });
});

describe('skater profile', () => {
  it('shows why leaving is refused while an entry is pending', async () => {
    const { owner, skater } = await server.call('createSubmittedEntryFixture');
    await renderApp({ user: owner, path: `/skaters/${skater.id}` });

    await press('Leave club');
    await press('Leave club');

    expect(await screen.findByText(/^An entry is still pending with this club/)).toBeOnTheScreen();
  });

  it('shows a rejection’s reason and asks again', async () => {
    const { owner, skater, clubAdmin } = await createFamily({ membershipStatus: 'pending' });
    await server.request(clubAdmin, 'POST', `/membership-requests/${skater.membershipRequestId}/decision`, {
      decision: 'reject',
      reason: 'No places left',
    });
    await renderApp({ user: owner, path: `/skaters/${skater.id}` });
    await screen.findByText('No places left');

    await press('Ask again');

    expect(await screen.findByText('Waiting for club')).toBeOnTheScreen();
  });

  it('deletes the skater after a confirmation', async () => {
    const { owner, skater } = await createFamily();
    await renderApp({ user: owner, path: `/skaters/${skater.id}` });

    await press('Delete skater');
    await press('Delete skater');

    await screen.findByText('Ananya was deleted');
    expect((await server.request(owner, 'GET', '/skaters')).items).toEqual([]);
  });

  it('opens offline after a cold start, without the ID number on the phone', async () => {
    const { owner, skater } = await createFamily({ idNumber: 'AB123456' });
    const phone = createPhone();
    await renderApp({ user: owner, path: `/skaters/${skater.id}`, phone });
    await screen.findByText('AB123456');
    await waitFor(() => expect(phone.storage.cache.get('queries')).toContain('Ananya Rao'));
    phone.network.isConnected = false;

    await renderApp({ phone, path: `/skaters/${skater.id}` });

    expect(await screen.findByText('RB-000001')).toBeOnTheScreen();
    expect(phone.storage.cache.get('queries')).not.toContain('AB123456');
  });

  it('is read-only for the club admin, with a masked ID number and a call to the parent', async () => {
    const { owner, skater, clubAdmin } = await createFamily({ idNumber: 'AB123456' });
    await renderApp({ user: clubAdmin, path: `/skaters/${skater.id}` });

    await press('Call');

    expect(openURL).toHaveBeenCalledWith(`tel:${owner.contact}`);
    expect(screen.getByText('•••• 3456')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Show|Leave club|Delete skater)$/ })).toBeNull();
  });

  it('reveals the ID number to a state admin after a confirmation', async () => {
    const { skater } = await createFamily({ idNumber: 'AB123456' });
    await renderApp({ user: await server.call('createStateAdmin'), path: `/skaters/${skater.id}` });

    await press('Show');
    await press('Show number');

    expect(await screen.findByText('AB123456')).toBeOnTheScreen();
  });
});
