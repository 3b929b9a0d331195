import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { notifyOfEvent, renderConnectedApp } from '../support/notifications';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

const MINUTES_PER_DAY = 24 * 60;

it('groups notifications by day, newest first', async () => {
  const user = await server.call('createUser');
  for (const dayCount of [0, 2, 1]) {
    await server.call('advanceMinutes', dayCount * MINUTES_PER_DAY);
    await notifyOfEvent(user);
  }

  await renderApp({ user, path: '/notifications' });

  await screen.findByText('Today');
  expect(screen.getAllByText(/Today|Yesterday|Feb/).map((heading) => heading.props.children)).toEqual([
    'Today',
    'Yesterday',
    'Tue 2 Feb',
  ]);
});

it('opens a notification’s target and marks only that notification as read', async () => {
  const user = await server.call('createUser');
  await notifyOfEvent(user, 'Mysuru Open');
  await notifyOfEvent(user, 'Udupi Open');
  await renderApp({ user, path: '/notifications' });
  await screen.findByText('2 unread');

  await press(/Mysuru Open/);

  await screen.findByRole('heading', { name: 'Mysuru Open' });
  await press('Back');
  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const user = await server.call('createUser');
  for (let index = 0; index < 21; index += 1) await server.call('createNotification', user);
  await renderApp({ user, path: '/notifications' });
  await screen.findByText('Today');

  await waitFor(() => {
    const list = screen.UNSAFE_getAllByProps({ onEndReachedThreshold: 1 })[0];
    fireEvent(list, 'endReached');
    expect(list.props.data.length).toBe(21);
  });
});

it('marks all as read', async () => {
  const user = await server.call('createUser');
  await notifyOfEvent(user);
  await notifyOfEvent(user);
  await renderApp({ user, path: '/notifications' });
  expect(await screen.findAllByLabelText('Unread')).toHaveLength(2);

  await press('Mark all read');

  await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
});

it('reports that a target is no longer available after its role was revoked', async () => {
  const user = await server.call('createUser');
  await server.call('createNotification', user, { type: 'role_granted' });
  await renderApp({ user, path: '/notifications' });

  await press(/You have a new role/);

  expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
});

it('navigates from the empty inbox to the events', async () => {
  await renderApp({ user: await server.call('createUser') });
  await press('Notifications');

  await press('Browse events');

  expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
});

it('opens offline without an earlier visit, and disables Mark all read', async () => {
  const user = await server.call('createUser');
  await notifyOfEvent(user);
  const phone = await renderApp({ user });
  await waitForCache(phone, 'Event details changed');
  phone.setAirplaneMode(true);

  await press('Notifications, 1 unread');

  expect(await screen.findByText('Event details changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
});

it('follows the correction and the retraction of a circular', async () => {
  const [user, author] = [await server.call('createUser'), await server.call('createStateAdmin')];
  const { id } = await server.call('createCircular', { author, title: 'Helmte rules' });
  await server.call('runJobs');
  await renderConnectedApp({ user, path: '/notifications' });
  await screen.findByText('Helmte rules');

  await server.request(author, 'PATCH', `/circulars/${id}`, { title: 'Helmet rules' });
  await screen.findByText('Helmet rules');
  await server.request(author, 'POST', `/circulars/${id}/retract`);

  await waitFor(() => expect(screen.queryByText('Helmet rules')).not.toBeOnTheScreen());
  await waitFor(() => expect(screen.queryByText('1 unread')).not.toBeOnTheScreen());
});
