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

test('Home before the first membership', async ({ server, openApp, capture }) => {
  const { owner } = await server.call('createEntryFixture', {
    skater: { fullName: 'Ananya Rao', membershipStatus: 'pending' },
    event: { title: 'ರಾಜ್ಯ ಸ್ಪೀಡ್ ಚಾಂಪಿಯನ್‌ಶಿಪ್' },
  });
  await server.call('createSkater', owner, { fullName: 'Meera Rao' });
  await openApp('/', owner);
  await capture('home-first-steps');
});

test('Home with a long name', async ({ server, openApp, capture }) => {
  const fullName = 'Venkatanarasimharajuvaripeta Lakshminarayana Chandrashekhara Subrahmanya Sharmaa';
  const { owner, event } = await server.call('createUnpaidEntryFixture', { skater: { fullName } });
  await openApp('/', owner);
  await capture('home-long-name');
  await openApp(`/events/${event.id}`, owner);
  await capture('event-detail-long-name');
});
