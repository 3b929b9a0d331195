import { screen } from '@testing-library/react-native';

import { HOME_LIST_PATHS, listRefetchPaths } from '../../server/bench/phoneModel';
import { press } from '../support/interactions';
import { recordReads } from '../support/liveRequests';
import { createPhoneWithoutPermission } from '../support/notifications';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const INBOX_CHANGE = { subject: 'inbox', recordId: null };

/** Opens Home, with the Events tab mounted behind it, and then the screen of `shownEvent` if one is given. */
async function openApp(user, { shownEvent = undefined, enteredEvent = undefined } = {}) {
  const stateAdmin = await server.call('createStateAdmin');
  const phone = createPhoneWithoutPermission();
  const pushSubscription = jest.spyOn(phone.services.pushGateway, 'onReceive');
  await renderApp({ user, phone, path: '/events' });
  await press('Home', 'tab');
  if (shownEvent) await press(new RegExp(shownEvent.title));
  const listReadPaths = await recordReads(phone, user);

  const model = {
    shownEventId: shownEvent?.id,
    enteredEventIds: enteredEvent ? [enteredEvent.id] : [],
    homeLists: {},
  };
  for (const path of HOME_LIST_PATHS)
    model.homeLists[path] = JSON.stringify(await server.request(user, 'GET', path));

  return {
    listReadPaths,
    receivePush: (payload) => pushSubscription.mock.lastCall[0](payload),
    editRecord: (path, body) => server.request(stateAdmin, 'PATCH', path, body),
    /** Checks the app, and the benchmark's model of it for `changes`. */
    async expectReads(changes, expectedPaths) {
      expect(await listReadPaths()).toEqual(expectedPaths);
      expect(listRefetchPaths(model, changes).sort()).toEqual(expectedPaths);
    },
  };
}

describe('an edited event', () => {
  async function editVenue({ editRecord }, event) {
    await editRecord(`/events/${event.id}`, { venue: 'Lake Rink' });
    return { subject: 'events', recordId: event.id };
  }

  it('causes no request from a phone that does not show it', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    const shownEvent = await server.call('createEvent', { title: 'District Meet' });
    const app = await openApp(owner, { shownEvent });

    await app.expectReads([await editVenue(app, event)], []);
  });

  it('causes no request from a Home whose list does not hold it', async () => {
    const dates = { startDate: '2027-01-10', endDate: '2027-01-11', regDeadline: '2027-01-05T00:00:00Z' };
    const event = await server.call('createEvent', dates);
    const app = await openApp(await server.call('createUser'));

    await app.expectReads([await editVenue(app, event)], []);
  });

  it('refetches only the list that shows it', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    const app = await openApp(owner);

    await app.expectReads([await editVenue(app, event)], ['/events']);
    expect(await screen.findByText(/Lake Rink/)).toBeOnTheScreen();
  });

  it('refetches its own screen with two requests', async () => {
    const { owner, event } = await server.call('createEntryFixture', { event: { title: 'District Meet' } });
    const app = await openApp(owner, { shownEvent: event });

    await app.expectReads(
      [await editVenue(app, event)],
      [`/events/${event.id}`, `/events/${event.id}/eligibility`],
    );
  });

  it('reaches an entrant’s Home with one request, and its notification with another', async () => {
    const { owner, event } = await server.call('createConfirmedEntryFixture', {
      event: { title: 'District Meet' },
    });
    const app = await openApp(owner, { enteredEvent: event });

    const change = await editVenue(app, event);
    await screen.findByText(/deadline of District Meet/);

    await app.expectReads([change, INBOX_CHANGE], [`/events/${event.id}`, '/notifications']);
    expect(await screen.findByText(/Lake Rink/)).toBeOnTheScreen();
  });

  it('shows on a covered screen once that is shown again', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    const app = await openApp(owner, {
      shownEvent: await server.call('createEvent', { title: 'District Meet' }),
    });
    await editVenue(app, event);
    await app.listReadPaths();

    await press('Back');

    expect(await screen.findByText(/Lake Rink/)).toBeOnTheScreen();
  });
});

describe('a circular', () => {
  it('causes no request when it is corrected in another district', async () => {
    const circular = await server.call('createCircular', {
      districtId: (await server.call('createDistrict')).id,
    });
    const app = await openApp(await server.call('createUser'));

    await app.editRecord(`/circulars/${circular.id}`, { title: 'Helmet rules' });

    await app.expectReads([{ subject: 'circulars', recordId: circular.id }], []);
  });

  it('refetches the two lists that hold it when it is corrected', async () => {
    const user = await server.call('createUser');
    const circular = await server.call('createCircular');
    await server.call('runJobs');
    const app = await openApp(user);

    await app.editRecord(`/circulars/${circular.id}`, { body: 'Report by nine.' });

    await app.expectReads(
      [{ subject: 'circulars', recordId: circular.id }],
      ['/circulars', '/notifications'],
    );
  });

  it('shows its banner and refetches two lists when it is published', async () => {
    const app = await openApp((await server.call('createConfirmedEntryFixture')).owner);

    await server.call('createCircular', { title: 'Helmet rules' });
    await screen.findByText('New circular');

    await app.expectReads(
      [INBOX_CHANGE, { subject: 'circulars', recordId: null }],
      ['/circulars', '/notifications'],
    );
  });
});

it('refetches for a push only if the stream has not delivered its notification', async () => {
  const user = await server.call('createUser');
  const { listReadPaths, receivePush } = await openApp(user);
  const [notification] = (await server.request(user, 'GET', '/notifications')).items;

  await receivePush(notification);
  expect(await listReadPaths()).toEqual([]);

  await receivePush({ ...notification, id: user.id });
  expect(await listReadPaths()).toContain('/notifications');
});
