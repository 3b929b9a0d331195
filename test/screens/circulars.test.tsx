import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { enterText, press } from '../support/interactions';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

async function renderCircularList() {
  const { district, owner } = await server.call('createMembershipFixture');
  await server.call('createCircular', { title: 'Helmet rules' });
  await server.call('createCircular', { title: 'Rink closed', districtId: district.id });
  await renderApp({ user: owner, path: '/circulars' });
  await screen.findByText('Helmet rules');
}

it('filters by level', async () => {
  await renderCircularList();

  await press('Filter: Level');
  await press('District', 'radio');

  await waitFor(() => expect(screen.getByText(/Helmet rules|Rink closed/)).toHaveTextContent('Rink closed'));
});

it('searches by title', async () => {
  await renderCircularList();

  await enterText('Search circulars', 'rink');

  await waitFor(() => expect(screen.getByText(/Helmet rules|Rink closed/)).toHaveTextContent('Rink closed'));
});

it('opens a circular offline after a cold start, when only Home was loaded', async () => {
  const circular = await server.call('createCircular', { title: 'Helmet rules', body: 'ಹೆಲ್ಮೆಟ್ ಕಡ್ಡಾಯ' });
  const phone = await renderApp({ user: await server.call('createUser') });
  await waitForCache(phone, 'Helmet rules');
  phone.setAirplaneMode(true);

  await renderApp({ phone, path: `/circulars/${circular.id}` });

  expect(await screen.findByText('ಹೆಲ್ಮೆಟ್ ಕಡ್ಡಾಯ')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

it('opens an attachment with a new signed URL after the first has expired', async () => {
  const author = await server.call('createStateAdmin');
  const file = await server.call('createAttachment', author, 'Checklist.pdf');
  const circular = await server.call('createCircular', { author, attachments: [file.source] });
  await renderApp({ user: await server.call('createUser'), path: `/circulars/${circular.id}` });
  await screen.findByText('Checklist.pdf');
  await server.call('advanceMinutes', 30);

  await press('Checklist.pdf');

  await waitFor(() => expect(openURL).toHaveBeenCalled());
  const { pathname, search } = new URL(openURL.mock.lastCall[0]);
  expect((await fetch(server.url + pathname + search)).status).toBe(200);
});

it('opens a link in the text without its closing punctuation', async () => {
  const circular = await server.call('createCircular', { body: 'See https://example.org/rules.' });
  await renderApp({ user: await server.call('createUser'), path: `/circulars/${circular.id}` });

  await press(/example.org/, 'link');

  expect(openURL).toHaveBeenCalledWith('https://example.org/rules');
});

it('reports that a retracted circular is no longer available', async () => {
  const author = await server.call('createStateAdmin');
  const circular = await server.call('createCircular', { author });
  await server.request(author, 'POST', `/circulars/${circular.id}/retract`);

  await renderApp({ user: await server.call('createUser'), path: `/circulars/${circular.id}` });

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});
