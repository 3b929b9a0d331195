import { screen } from '@testing-library/react-native';

import { enterText, pickDate, press, pressAndLoseResponse } from '../support/interactions';
import { buildPickResult, ONE_PIXEL_PNG } from '../support/pickedFiles';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

function createFamily(options = {}) {
  return server.call('createMembershipFixture', { fullName: 'Ananya Rao', ...options });
}

function getSkater(owner, skater) {
  return server.request(owner, 'GET', `/skaters/${skater.id}`);
}

async function getAddedSkater(owner) {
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
    phone.services.fileService.pickCompressedImage.mockResolvedValue(result);
    await press('Camera');
    await screen.findByRole('button', {
      name: result.status === 'picked' ? 'Remove photo' : 'Open settings',
    });
  }

  async function saveSkater() {
    await press('Save skater');
    await screen.findByText('Meera Rao has been added');
  }

  it('prefills the sibling’s district and club, and asks that club', async () => {
    const { owner, district, club } = await fillSiblingForm();

    await saveSkater();

    expect(await getAddedSkater(owner)).toMatchObject({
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

    expect((await getAddedSkater(owner)).clubId).toBe(otherClub.id);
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

    expect(await getAddedSkater(owner)).toMatchObject({ dob: '1962-06-15', hasGuardianConsent: false });
  });

  it('records no consent that was ticked before the date of birth became an adult’s', async () => {
    const { owner } = await fillSiblingForm();
    await pickDate('Date of birth', '1962-06-15');

    await saveSkater();

    expect((await getAddedSkater(owner)).hasGuardianConsent).toBe(false);
  });

  it('shows the server’s age limit and accepts the corrected date', async () => {
    const { owner } = await fillSiblingForm();
    await pickDate('Date of birth', '2026-01-01');
    await press('Save skater');
    await screen.findByText('A skater must be 3 to 80 years old');
    await pickDate('Date of birth', '2016-01-01');

    await saveSkater();

    expect((await getAddedSkater(owner)).dob).toBe('2016-01-01');
  });

  it('uploads a photo that is limited to 500 KB', async () => {
    const { owner, phone } = await fillSiblingForm();
    await pickPhoto(phone, buildPickResult(ONE_PIXEL_PNG));

    await saveSkater();

    expect(phone.services.fileService.pickCompressedImage).toHaveBeenCalledWith(
      expect.objectContaining({ source: 'camera', maxByteCount: 512_000 }),
    );
    expect((await getAddedSkater(owner)).thumbnailUrl).not.toBeNull();
  });

  it('saves the skater when the camera permission is refused', async () => {
    const { owner, phone } = await fillSiblingForm();
    await pickPhoto(phone, { status: 'permission_denied' });

    await saveSkater();

    expect((await getAddedSkater(owner)).thumbnailUrl).toBeNull();
  });

  it('links to the system’s settings when the camera permission is refused', async () => {
    const { phone } = await fillSiblingForm();
    await pickPhoto(phone, { status: 'permission_denied' });

    await press('Open settings');

    expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('saves the skater and shows a warning when the upload fails', async () => {
    const { phone } = await fillSiblingForm();
    await pickPhoto(phone, buildPickResult(new Uint8Array(9)));

    await saveSkater();

    expect(screen.getByText(/^The details are saved, but the photo is not/)).toBeOnTheScreen();
  });

  it('stores a date of birth that was corrected after a lost response', async () => {
    const { owner, phone } = await fillSiblingForm();
    await pressAndLoseResponse(phone, 'Save skater');
    await pickDate('Date of birth', '2016-03-04');

    await saveSkater();

    const { items } = await server.request(owner, 'GET', '/skaters');
    expect(items.filter(({ fullName }) => fullName === 'Meera Rao')).toMatchObject([{ dob: '2016-03-04' }]);
  });

  it('prefills an adult skater’s name, and tells a minor to ask a parent', async () => {
    const user = await server.call('createUser', { name: 'Imran Pasha', roles: [{ role: 'skater' }] });
    await renderApp({ user, path: '/skaters/new' });

    await pickDate('Date of birth', '2012-01-01');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Imran Pasha');
    expect(await screen.findByText(/Ask a parent to add you/)).toBeOnTheScreen();
  });

  it('prefills no name for a parent who also has the Skater role', async () => {
    const user = await server.call('createUser', { roles: [{ role: 'parent' }, { role: 'skater' }] });

    await renderApp({ user, path: '/skaters/new' });

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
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
    await screen.findByText(/^Ananya Rao will leave/);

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
