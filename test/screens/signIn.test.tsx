import { screen } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function requestCode(contact) {
  await enterText('Mobile number or e-mail', contact);
  await press('Send code');
  await screen.findByText('Enter your code');
}

it('opens the tabs for a known user after the sixth digit', async () => {
  const user = await server.call('createUser');
  await renderApp();
  await requestCode(user.contact);

  await enterText('6-digit code', await server.call('getLastCode'));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens Role Setup for a new user', async () => {
  await renderApp();
  await requestCode('new@example.org');

  await enterText('6-digit code', await server.call('getLastCode'));

  expect(await screen.findByText('Which are you?')).toBeOnTheScreen();
});

it('shows the server’s message beside an invalid contact and keeps the text', async () => {
  await renderApp();
  await enterText('Mobile number or e-mail', '81234');

  await press('Send code');

  expect(
    await screen.findByText('Enter a 10-digit Indian mobile number or an e-mail address'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number or e-mail')).toHaveDisplayValue('81234');
});

it('accepts the right code after a wrong one', async () => {
  await renderApp();
  await requestCode('8123456789');
  const code = await server.call('getLastCode');
  await enterText('6-digit code', code === '000000' ? '111111' : '000000');
  await screen.findByText('That code is wrong or has expired. Check it, or ask for a new one.');

  await enterText('6-digit code', `Code: ${code}`);

  expect(await screen.findByText('Which are you?')).toBeOnTheScreen();
});

it('starts a new code with a digit that is typed after a wrong one', async () => {
  await renderApp();
  await requestCode('8123456789');
  const wrongCode = (await server.call('getLastCode')) === '000000' ? '111111' : '000000';
  await enterText('6-digit code', wrongCode);
  await screen.findByText('That code is wrong or has expired. Check it, or ask for a new one.');

  await enterText('6-digit code', `${wrongCode}4`);

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('4');
});

it('takes the code that was already received, after Back', async () => {
  await renderApp();
  await requestCode('8123456789');
  await press('Back');

  await press('I already have a code');
  await enterText('6-digit code', await server.call('getLastCode'));

  expect(await screen.findByText('Which are you?')).toBeOnTheScreen();
});

it('clears a wrong code and its error after a resend', async () => {
  await renderApp();
  await requestCode('8123456789');
  await server.call('advanceSeconds', 31);
  await enterText('6-digit code', (await server.call('getLastCode')) === '000000' ? '111111' : '000000');
  await screen.findByText(/^That code is wrong/);

  await press('Send a new code');

  await screen.findByText('A new code is on its way');
  expect(screen.queryByText(/^That code is wrong/)).toBeNull();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('says why it is shown after the session has expired', async () => {
  const user = await server.call('createUser');
  await renderApp({ user });
  await server.call('advanceMinutes', 91 * 24 * 60);

  await press('Events', 'tab');

  expect(await screen.findByText(/^You were signed out on this phone/)).toBeOnTheScreen();
});

it('shows why no code can be sent while offline', async () => {
  const phone = await renderApp();

  phone.setAirplaneMode(true);

  expect(screen.getByText('You can sign in once you are back online.')).toBeOnTheScreen();
});

it('submits an unchanged form again after a refusal', async () => {
  await server.request({}, 'POST', '/auth/code', { contact: '8123456789' });
  await renderApp();
  await enterText('Mobile number or e-mail', '8123456789');
  await press('Send code');
  await screen.findByText('Please wait 30 s and try again');
  await server.call('advanceSeconds', 30);

  await press('Send code');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});

it('keeps the language chosen before sign-in across a restart', async () => {
  const phone = await renderApp();
  await press('ಕನ್ನಡ', 'radio');
  await screen.findByText('ಕೋಡ್ ಕಳುಹಿಸಿ');

  await renderApp({ phone });

  expect(await screen.findByText('ಕೋಡ್ ಕಳುಹಿಸಿ')).toBeOnTheScreen();
});
