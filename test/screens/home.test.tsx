import { screen } from '@testing-library/react-native';

import { createPhone } from '../support/phone';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

function listRequestedPaths(phone) {
  return new Set(phone.services.fetch.mock.calls.map(([request]) => new URL(request.url).pathname));
}

it('shows the cached events, entries and circular before any response arrives', async () => {
  const { owner, entry } = await server.call('createConfirmedEntryFixture', {
    event: { title: 'State Championship' },
  });
  await server.call('createCircular', { title: 'Helmet rules' });
  const phone = await renderApp({ user: owner });
  for (const text of [entry.id, 'ageGroups', 'Helmet rules']) await waitForCache(phone, text);
  phone.holdRequests();

  await renderApp({ phone });

  expect(screen.getAllByText('State Championship')).toHaveLength(2);
  expect(screen.getByText('Helmet rules')).toBeOnTheScreen();
});

it('sends its requests without waiting for one another', async () => {
  const phone = createPhone();
  phone.holdRequests();

  await renderApp({ user: await server.call('createUser'), phone });

  expect([...listRequestedPaths(phone)]).toEqual(
    expect.arrayContaining(['/events', '/entries', '/skaters', '/circulars', '/notifications/unread-count']),
  );
});
