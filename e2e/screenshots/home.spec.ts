import { test } from '../support/screenshotFixtures';

test('Home', async ({ logins, openApp, capture, captureStates }) => {
  await openApp('/', logins.parent);
  await capture('home');
  await capture('home-full', { height: 1300 });

  await openApp('/', logins.clubAdmin);
  await capture('home-staff');

  await captureStates('home', { path: '/', user: logins.parent, apiPath: '/events' });
});

test('Home of a new account', async ({ server, openApp, capture }) => {
  await openApp('/', await server.call('createUser', { name: 'Lakshmi Rao' }));
  await capture('home-empty');
});
