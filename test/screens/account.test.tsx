import { screen, waitFor } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderProfile(user = undefined) {
  const signedInUser = user ?? (await server.call('createUser'));
  return { user: signedInUser, phone: await renderApp({ user: signedInUser, path: '/profile' }) };
}

function waitForAccount(user, expectedFields) {
  return waitFor(async () => expect(await server.request(user, 'GET', '/me')).toMatchObject(expectedFields));
}

async function getSessionStatus({ token }) {
  return (await fetch(`${server.url}/me`, { headers: { Authorization: `Bearer ${token}` } })).status;
}

function findSignInButton() {
  return screen.findByRole('button', { name: 'Send code' });
}

async function verifyEmail(email: string) {
  await press('Add an e-mail address');
  await enterText('E-mail address', email);
  await press('Send code');
  await screen.findByText('Enter your code');
  await enterText('6-digit code', await server.call('getLastCode'));
}

async function confirmDeletion() {
  await press('Delete account');
  await screen.findByText('Open entries are withdrawn');
  await press('Delete my account');
  await press('Delete for good');
}

it('changes the name', async () => {
  await renderProfile();
  await press('Change your name');
  await enterText('Your name', 'ಪರೀಕ್ಷಾ ಹೆಸರು');

  await press('Save');

  expect(await screen.findByRole('heading', { name: 'ಪರೀಕ್ಷಾ ಹೆಸರು' })).toBeOnTheScreen();
});

it('adds an e-mail address by verifying it', async () => {
  await renderProfile();

  await verifyEmail('Lakshmi@example.org');

  expect(await screen.findByText('lakshmi@example.org')).toBeOnTheScreen();
});

it('removes one of two contacts after stating the consequences', async () => {
  const { user } = await renderProfile();
  await verifyEmail('lakshmi@example.org');
  await screen.findByText('lakshmi@example.org');
  await press(/^Mobile number/);
  await press('Remove this number');
  await screen.findByText(/You will sign in with lakshmi@example.org/);

  await press('Remove');

  await waitForAccount(user, { phone: null });
});

it('returns from the code to a mistyped e-mail address', async () => {
  await renderProfile();
  await press('Add an e-mail address');
  await enterText('E-mail address', 'lakshmi@exmaple.org');
  await press('Send code');

  await press('Change the address');

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('lakshmi@exmaple.org');
});

it('reports that an e-mail address belongs to another account', async () => {
  await server.call('createUser', { contact: 'lakshmi@example.org' });
  await renderProfile();

  await verifyEmail('lakshmi@example.org');

  expect(
    await screen.findByText('Another Rollbook account already signs in with this. Use a different one.'),
  ).toBeOnTheScreen();
});

it('adds the other self-service role', async () => {
  const { user } = await renderProfile();
  await press('Add the Skater role');

  await press('Add role');

  await waitForAccount(user, { roles: ['parent', 'skater'] });
});

it('opens the skater form after a role is added', async () => {
  await renderProfile(await server.call('createUser', { name: 'Lakshmi Rao' }));
  await press('Add the Skater role');

  await press('Add role');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Lakshmi Rao');
});

it('shows why an eleventh skater cannot be added', async () => {
  const user = await server.call('createUser');
  for (let index = 0; index < 10; index += 1) await server.call('createSkater', user);

  await renderProfile(user);

  expect(await screen.findByText('An account can have up to 10 skaters')).toBeOnTheScreen();
  expect(screen.queryByText('Add a skater')).toBeNull();
});

it('changes the language of the phone and of the account', async () => {
  const { user } = await renderProfile();
  await press('Language');

  await press('ಕನ್ನಡ', 'radio');

  expect(await screen.findByText('ಖಾತೆ ಅಳಿಸಿ')).toBeOnTheScreen();
  await waitForAccount(user, { language: 'kn' });
});

it('mutes each of two topics that are turned off in quick succession', async () => {
  const { user } = await renderProfile();
  await press('Choose what alerts you');

  await press('Events', 'switch');
  await screen.findByRole('switch', { name: 'Events', checked: false });
  await press('Circulars', 'switch');

  await waitForAccount(user, { mutedTopics: ['events', 'circulars'] });
});

it('opens the privacy notice before sign-in', async () => {
  await renderApp();

  await press('Privacy notice', 'link');

  expect(await screen.findByText('Who can see it')).toBeOnTheScreen();
});

it('signs out while offline', async () => {
  const { phone } = await renderProfile();
  phone.setAirplaneMode(true);
  await press('Sign out');
  await screen.findByText('Sign out of this phone?');

  await press('Sign out');

  await findSignInButton();
  await waitFor(() => expect(phone.storage.token).toBeNull());
});

it('warns that pushes can follow an offline sign-out', async () => {
  const { phone } = await renderProfile();
  phone.setAirplaneMode(true);

  await press('Sign out');

  expect(await screen.findByText(/^Your notifications may still reach this phone/)).toBeOnTheScreen();
});

it('signs out on all devices', async () => {
  const { user } = await renderProfile();
  const otherSession = await server.call('createUser', { contact: user.contact });
  await press('Sign out on all devices');
  await screen.findByText('Sign out on all devices?');

  await press('Sign out');

  await findSignInButton();
  expect(await getSessionStatus(otherSession)).toBe(401);
});

it('deletes the account after stating the consequences, and clears the phone', async () => {
  const { user, phone } = await renderProfile();

  await confirmDeletion();

  await findSignInButton();
  expect(await getSessionStatus(user)).toBe(401);
  await waitFor(() => expect([...phone.storage.cache.keys()]).toEqual(['language']));
});

it('navigates to the receipts before the account is deleted', async () => {
  await renderProfile();
  await press('Delete account');

  await press('Download your receipts');

  await waitFor(() => expect(screen.getByRole('tab', { name: 'Entries' })).toBeSelected());
});

it('shows why the last state admin cannot be deleted', async () => {
  await renderProfile(await server.call('createStateAdmin'));

  await confirmDeletion();

  expect(await screen.findByText('Make someone else a state administrator first')).toBeOnTheScreen();
});
