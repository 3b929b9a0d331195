import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/core/session/signOut';

import { enterText, pickDate, press } from '../support/interactions';
import { buildPickResult, ONE_PIXEL_PNG } from '../support/pickedFiles';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

/** Presses `buttonName`, and leaves the camera open. */
async function openCamera({ services: { fileService } }, buttonName = 'Camera') {
  fileService.pickCompressedImage.mockReturnValue(new Promise(() => {}));
  await press(buttonName);
  await waitFor(() => expect(fileService.pickCompressedImage).toHaveBeenCalled());
}

/** Ends the app and starts it again, as Android does on the return from the camera. */
async function restartApp(phone, pendingResult = buildPickResult(ONE_PIXEL_PNG)) {
  phone.services.fileService.recoverPickedImage.mockResolvedValueOnce(pendingResult);
  await renderApp({ phone });
}

async function fillNewSkaterForm() {
  const family = await server.call('createMembershipFixture');
  const phone = await renderApp({ user: family.owner, path: '/skaters/new' });
  await enterText('Full name', 'Meera Rao');
  await pickDate('Date of birth', '2015-01-02');
  await press('Female', 'radio');
  await press('Speed', 'checkbox');
  await press('I am this child’s parent or guardian', 'checkbox');
  await enterText('ID document number', 'ABCD123456');
  return { ...family, phone };
}

function getStoredText(phone) {
  return [...phone.storage.cache.values()].join();
}

it('saves a new skater from the restored form, with the photo', async () => {
  const { owner, club, phone } = await fillNewSkaterForm();
  await openCamera(phone);
  await restartApp(phone);
  await screen.findByText('Your form is restored. Check the photo and the ID number.');

  await press('Save skater');

  await screen.findByText(/has been added/);
  expect((await server.request(owner, 'GET', '/skaters')).items).toContainEqual(
    expect.objectContaining({
      fullName: 'Meera Rao',
      dob: '2015-01-02',
      clubId: club.id,
      thumbnailUrl: expect.any(String),
    }),
  );
});

it('restores the form once, also when Android kept no photo', async () => {
  const { phone } = await fillNewSkaterForm();
  await openCamera(phone);

  await restartApp(phone, { status: 'cancelled' });

  expect(await screen.findByDisplayValue('Meera Rao')).toBeOnTheScreen();
  expect(getStoredText(phone)).not.toContain('Meera Rao');
});

it('stores no ID number', async () => {
  const { phone } = await fillNewSkaterForm();

  await openCamera(phone);

  expect(getStoredText(phone)).toContain('Meera Rao');
  expect(getStoredText(phone)).not.toContain('ABCD123456');
});

it('erases the draft when the camera returns', async () => {
  const { phone } = await fillNewSkaterForm();
  phone.services.fileService.pickCompressedImage.mockResolvedValue(buildPickResult(ONE_PIXEL_PNG));

  await press('Camera');

  await screen.findByRole('button', { name: 'Remove photo' });
  expect(getStoredText(phone)).not.toContain('Meera Rao');
});

it('erases the draft at sign-out', async () => {
  const { phone } = await fillNewSkaterForm();
  await openCamera(phone);

  act(signOut);

  await waitFor(() => expect(getStoredText(phone)).not.toContain('Meera Rao'));
});

it('keeps what another phone changed while the camera was open', async () => {
  const { owner, skater } = await server.call('createMembershipFixture');
  const phone = await renderApp({ user: owner, path: `/skaters/${skater.id}/edit` });
  await enterText('Full name', 'Ananya Shetty');
  await openCamera(phone);
  await server.request(owner, 'PATCH', `/skaters/${skater.id}`, { disciplines: ['artistic'] });

  await restartApp(phone);

  expect(await screen.findByDisplayValue('Ananya Shetty')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Artistic' })).toBeChecked();
});

it('restores a circular, and attaches its photographed page', async () => {
  const phone = await renderApp({
    user: await server.call('createStateAdmin'),
    path: '/manage-circulars/new',
  });
  await enterText('Title', 'Helmet rules');
  await press('Add an attachment');
  await openCamera(phone, 'Photograph a page');
  await restartApp(phone);

  await press('Attach');

  expect(await screen.findByRole('button', { name: 'Remove Page 1' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Helmet rules')).toBeOnTheScreen();
});
