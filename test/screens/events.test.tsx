import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { enterText, press } from '../support/interactions';
import { renderApp, waitForCache } from '../support/renderApp';
import { server } from '../support/server';

describe('Events', () => {
  async function renderEventList() {
    const district = await server.call('createDistrict', { name: 'Udupi' });
    await server.call('createEvent', { title: 'State Championship' });
    await server.call('createEvent', {
      title: 'Udupi Open',
      districtId: district.id,
      startDate: '2027-03-06',
      endDate: '2027-03-06',
    });
    await renderApp({ user: await server.call('createUser'), path: '/events' });
    await screen.findByText('State Championship');
  }

  function listTitles() {
    return screen.queryAllByText(/State Championship|Udupi Open/).map((element) => element.props.children);
  }

  it.each([
    ['Level', 'District'],
    ['District', 'Udupi'],
    ['Month', 'March 2027'],
  ])('filters by %s', async (filterLabel, optionLabel) => {
    await renderEventList();

    await press(`Filter: ${filterLabel}`);
    await press(optionLabel, 'radio');

    await waitFor(() => expect(listTitles()).toEqual(['Udupi Open']));
  });

  it('says that the District filter hides state events, and offers them', async () => {
    await renderEventList();
    await press('Filter: District');
    await press('Udupi', 'radio');

    await press('Show state events');

    await waitFor(() => expect(listTitles()).toEqual(['State Championship']));
  });

  it('omits the rest of the current month from past events', async () => {
    const pastDates = { startDate: '2027-02-01', endDate: '2027-02-01' };
    await server.call('createEvent', { title: 'Winter Cup', ...pastDates });
    await server.call('createEvent', {
      title: 'New Year Cup',
      startDate: '2027-01-09',
      endDate: '2027-01-09',
    });
    await renderEventList();
    await press('Past events', 'checkbox');
    await screen.findByText('New Year Cup');

    await press('Filter: Month');
    await press('February 2027', 'radio');

    await waitFor(() => expect(screen.getAllByText(/ Cup$/)).toHaveLength(1));
    expect(listTitles()).toEqual([]);
  });

  it('offers to clear filters that match nothing', async () => {
    await renderEventList();
    await press('Filter: Discipline');
    await press('Freestyle', 'radio');

    await press('Clear filters');

    await waitFor(() => expect(listTitles()).toEqual(['State Championship', 'Udupi Open']));
  });

  it('names past events in the title, because their chip can be scrolled out of view', async () => {
    await renderApp({ user: await server.call('createUser'), path: '/events' });

    await press('See past events');

    expect(await screen.findByRole('heading', { name: 'Past events' })).toBeOnTheScreen();
  });

  it('searches by title', async () => {
    await renderEventList();
    await press('Search events');

    await enterText('Event, venue or district', 'champ');

    await waitFor(() => expect(listTitles()).toEqual(['State Championship']));
  });

  it('lists each age group on an event’s card', async () => {
    await renderEventList();

    expect(screen.getAllByText(/^(Ages 0–9|10–13)$/)).toHaveLength(4);
  });
});

describe('Event Detail', () => {
  async function renderEventDetail(fixtureOptions = {}) {
    const { owner, event } = await server.call('createEntryFixture', fixtureOptions);
    await renderApp({ user: owner, path: `/events/${event.id}` });
  }

  it('shows the birth dates of each age group', async () => {
    await renderEventDetail();

    expect(await screen.findByText('Born 2 Jan 2013 – 1 Jan 2017')).toBeOnTheScreen();
  });

  it('reads "Join a club first" when no skater has a club', async () => {
    await renderEventDetail({ skater: { clubId: null } });

    await screen.findAllByText('Join a club first');

    expect(screen.queryByRole('button', { name: 'Enter skater' })).toBeNull();
  });

  it('opens the venue in the maps app', async () => {
    await renderEventDetail({ event: { venue: 'Rink #2 & Park' } });

    await press('Open the venue in maps');

    expect(openURL).toHaveBeenCalledWith('geo:0,0?q=Rink%20%232%20%26%20Park');
  });

  it('shares the title, dates and deadline', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderEventDetail({ event: { title: 'State Championship' } });

    await press('Share event');

    expect(share.mock.lastCall[0].message).toContain(
      'State Championship\n12–14 Feb, University Rink\nEntries close Fri 5 Feb, 11:59\u00A0pm\u00A0IST.',
    );
  });

  it('reports that an unknown event is no longer available', async () => {
    await renderApp({ user: await server.call('createUser'), path: `/events/${crypto.randomUUID()}` });

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });

  it('groups the schedule by day', async () => {
    const schedule = [
      { startsAt: '2027-02-12T01:00:00.000Z', title: 'Reporting' },
      { startsAt: '2027-02-12T02:30:00.000Z', title: 'First round' },
      { startsAt: '2027-02-13T19:00:00.000Z', title: 'Finals' },
    ];

    await renderEventDetail({ event: { schedule } });

    const lines = await screen.findAllByText(/^(\w{3} \d+ Feb|Reporting|First round|Finals)$/);
    expect(lines.map((line) => line.props.children)).toEqual([
      'Fri 12 Feb',
      'Reporting',
      'First round',
      'Sun 14 Feb',
      'Finals',
    ]);
  });

  it('navigates to the entry once the only skater has entered', async () => {
    const { owner, event } = await server.call('createConfirmedEntryFixture');
    await renderApp({ user: owner, path: `/events/${event.id}` });

    await press('View entry');

    expect(await screen.findByLabelText('QR code for check-in')).toBeOnTheScreen();
  });

  it('shows the age groups of a never-opened event offline, and reports the missing details', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    const phone = await renderApp({ user: owner });
    await waitForCache(phone, event.id);
    phone.setAirplaneMode(true);

    await renderApp({ phone, path: `/events/${event.id}` });

    expect(await screen.findByText('More when you are online')).toBeOnTheScreen();
    expect(screen.getByText('Ages 0–9')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });
});

it('states the category limit of a skater who is eligible for more', async () => {
  const categories = [];
  for (const code of ['RINK', 'ROAD', 'RELAY']) categories.push(await server.call('buildCategory', { code }));
  const { owner, event } = await server.call('createEntryFixture', {
    event: { categories, maxCategoriesPerEntry: 2 },
  });

  await renderApp({ user: owner, path: `/events/${event.id}` });

  expect(await screen.findByText('Can enter 2 of 3 categories')).toBeOnTheScreen();
});
