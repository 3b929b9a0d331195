import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pickDate, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function openAsStateAdmin(path) {
  const user = await server.call('createStateAdmin');
  await renderApp({ user, path });
  return user;
}

async function openEditForm(event) {
  const user = await openAsStateAdmin(`/manage-events/${event.id}`);
  await press('Edit event');
  await screen.findByLabelText('Event name');
  return user;
}

async function fillRequiredFields() {
  await enterText('Event name', 'Dasara Open');
  await enterText('Venue', 'Palace Circuit');
  await pickDate('First day', '2027-03-06');
  await pickDate('Entries close on', '2027-02-28');
}

async function saveDraft(user) {
  await press('Save draft');
  await screen.findByText('Families cannot see a draft.');
  const { items } = await server.request(user, 'GET', '/events?scope=drafts');
  return getEvent(user, items[0]);
}

async function saveChanges(user, event) {
  await press('Save changes');
  await screen.findByText('Saved');
  return getEvent(user, event);
}

function getEvent(user, event) {
  return server.request(user, 'GET', `/events/${event.id}`);
}

describe('list', () => {
  it.each([
    ['Upcoming', 'Spring Cup'],
    ['Drafts', 'Summer Cup'],
    ['Past', 'Winter Cup'],
  ])('shows the events of the %s tab', async (tabName, expectedTitle) => {
    await server.call('createEvent', { title: 'Spring Cup' });
    await server.call('createEvent', { title: 'Summer Cup', status: 'draft' });
    await server.call('createEvent', { title: 'Winter Cup', startDate: '2027-01-09', endDate: '2027-01-09' });
    await openAsStateAdmin('/manage-events');

    await press(tabName, 'tab');

    await screen.findByText(expectedTitle);
    expect(screen.getAllByText(/ Cup$/)).toHaveLength(1);
  });
});

describe('new event', () => {
  it("saves an official's draft in their district, with the deadline in IST and the fee in paise", async () => {
    const district = await server.call('createDistrict');
    const official = await server.call('createDistrictOfficial', district);
    await renderApp({ user: official, path: '/manage-events/new' });

    await fillRequiredFields();
    await enterText('Fee per skater', '₹1,800');
    await press('Add to schedule');
    await enterText('What happens', 'Reporting');
    await pickDate('Time \\(IST\\)', '06:30');
    await press('Done');
    await screen.findByText('Sat 6 Mar, 6:30 am');

    expect(await saveDraft(official)).toMatchObject({
      level: 'district',
      districtId: district.id,
      endDate: '2027-03-06',
      regDeadline: '2027-02-28T18:29:00.000Z',
      feeInr: 180_000,
      schedule: [{ startsAt: '2027-03-06T01:00:00.000Z', title: 'Reporting' }],
    });
  });

  it('marks each missing field', async () => {
    await openAsStateAdmin('/manage-events/new');

    await press('Save draft');

    expect(await screen.findAllByText('This is required')).toHaveLength(5);
  });

  it('saves after a refused date is corrected through another field', async () => {
    const user = await openAsStateAdmin('/manage-events/new');
    await fillRequiredFields();
    await pickDate('Last day', '2027-03-05');
    await press('Save draft');
    await screen.findByText('The last day cannot be before the first day');

    await pickDate('First day', '2027-03-04');

    expect(await saveDraft(user)).toMatchObject({ title: 'Dasara Open', startDate: '2027-03-04' });
  });

  it('saves a state event after the missing district of a district event was reported', async () => {
    const user = await openAsStateAdmin('/manage-events/new');
    await fillRequiredFields();
    await press('District', 'radio');
    await screen.findByRole('button', { name: 'District' });
    await press('Save draft');
    await screen.findByText('This is required');

    await press('State', 'radio');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'District' })).toBeNull());

    expect(await saveDraft(user)).toMatchObject({ level: 'state', districtId: null });
  });

  it('removes only the categories that match a search', async () => {
    const user = await openAsStateAdmin('/manage-events/new');
    await fillRequiredFields();
    await press(/^Generate categories/);
    await press('Add 14 categories');
    await press(/^14 categories/);

    await enterText('Search categories', 'boys');
    await press('Remove all 6');
    await press('Remove');
    await screen.findByText('No matches');
    await press('Done');

    const { categories } = await saveDraft(user);
    expect(categories.filter(({ gender }) => gender === 'female')).toHaveLength(7);
    expect(categories.filter(({ gender }) => gender === 'male')).toMatchObject([{ name: '18+ Men' }]);
  });

  it('generates categories from an edited preset', async () => {
    const user = await openAsStateAdmin('/manage-events/new');
    await fillRequiredFields();

    await press(/^Generate categories/);
    await press('18+', 'checkbox');
    await press('Add age group');
    await enterText('From age', '30');
    await press('Done');
    await screen.findByRole('checkbox', { name: '30+' });
    await enterText('Races', 'Rink 500 m\nRink 1,000 m\nRoad');
    await press('Add 42 categories');
    await screen.findByText('42 categories');

    const { categories } = await saveDraft(user);
    expect(categories).toHaveLength(42);
    expect(categories.at(-1)).toMatchObject({
      name: '30+ Men · Road',
      minAge: 30,
      maxAge: 80,
      gender: 'male',
    });
  });

  it('does not generate more than 300 categories', async () => {
    await openAsStateAdmin('/manage-events/new');

    await press(/^Generate categories/);
    await enterText('Races', Array.from({ length: 22 }, (_, index) => `Race ${index}`).join('\n'));

    expect(await screen.findByRole('button', { name: 'Add 308 categories' })).toBeDisabled();
    expect(screen.getByText('An event can have up to 300 categories.')).toBeOnTheScreen();
  });

  it('copies the categories, fee and schedule of an event to new dates', async () => {
    const schedule = [{ startsAt: '2027-02-13T01:00:00.000Z', title: 'Finals' }];
    const event = await server.call('createEvent', { feeInr: 9950, schedule });
    const user = await openAsStateAdmin(`/manage-events/${event.id}`);

    await press(/^Copy event/);
    await pickDate('First day', '2028-02-11');
    await pickDate('Entries close on', '2028-02-04');

    expect(await saveDraft(user)).toMatchObject({
      categories: event.categories,
      feeInr: 9950,
      schedule: [{ startsAt: '2028-02-12T01:00:00.000Z', title: 'Finals' }],
    });
  });
});

describe('edit', () => {
  it('edits one category and keeps its code', async () => {
    const event = await server.call('createEvent');
    const user = await openEditForm(event);

    await press(/^2 categories/);
    await press(/^U14/);
    await enterText('To age', '14');
    await press('Done');
    await screen.findByText(/Ages 10–14/);
    await press('Done');

    expect((await saveChanges(user, event)).categories).toMatchObject([
      { code: 'U10', maxAge: 9 },
      { code: 'U14', maxAge: 14 },
    ]);
  });

  it('names the skater whose category was removed, and keeps the form', async () => {
    const { event, skater } = await server.call('createSubmittedEntryFixture');
    await openEditForm(event);

    await press(/^2 categories/);
    await press('Remove U14');
    await press('Done');
    await press('Save changes');

    expect(await screen.findByText(new RegExp(`their categories: ${skater.fullName}$`))).toBeOnTheScreen();
    expect(screen.getByText('1 category')).toBeOnTheScreen();
  });

  it("combines a stale form with another organizer's edit", async () => {
    const event = await server.call('createEvent');
    const user = await openEditForm(event);
    await enterText('Event name', 'Local title');
    await enterText('Fee per skater', '750');
    await server.request(user, 'PATCH', `/events/${event.id}`, {
      title: 'Remote title',
      venue: 'Remote Rink',
    });

    await press('Save changes');
    await screen.findByText('You both changed this. Yours will replace theirs.');
    await press('Combine');
    await screen.findByDisplayValue('Remote Rink');

    expect(await saveChanges(user, event)).toMatchObject({
      title: 'Local title',
      feeInr: 75_000,
      venue: 'Remote Rink',
    });
  });
});

describe('status', () => {
  it.each([
    ['draft', 'Publish', 'Open for entries'],
    ['published', 'Close entries', 'Registration closed'],
    ['closed', 'Reopen entries', 'Open for entries'],
  ])('changes a %s event through "%s"', async (status, actionLabel, expectedLabel) => {
    const event = await server.call('createEvent', { status });
    await openAsStateAdmin(`/manage-events/${event.id}`);

    await press(actionLabel);
    await screen.findByRole('button', { name: 'Not now' });
    await press(actionLabel);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('does not offer to reopen an event whose deadline has passed', async () => {
    const event = await server.call('createEvent', { status: 'closed', regDeadline: '2027-02-01T18:29:00Z' });

    await openAsStateAdmin(`/manage-events/${event.id}`);

    await screen.findByRole('button', { name: 'Edit event' });
    expect(screen.queryByRole('button', { name: 'Reopen entries' })).toBeNull();
  });

  it('says why a draft cannot be published', async () => {
    const event = await server.call('createEvent', { status: 'draft', categories: [] });
    await openAsStateAdmin(`/manage-events/${event.id}`);

    await press('Publish');
    await screen.findByText('Publish this event?');
    await press('Publish');

    expect(await screen.findByText('Add at least one category')).toBeOnTheScreen();
  });

  it('states the refund before cancelling, and the reason afterwards', async () => {
    const { event } = await server.call('createPaidEntryFixture');
    await openAsStateAdmin(`/manage-events/${event.id}`);

    await press('Cancel event');
    await screen.findByText('₹750 in fees will be due for refund.');
    await press('Bad weather', 'radio');
    await press('Cancel event');

    expect(await screen.findByText('This event was cancelled')).toBeOnTheScreen();
    expect(screen.getByText('Bad weather')).toBeOnTheScreen();
  });

  it('deletes a draft and returns to the list', async () => {
    await server.call('createEvent', { title: 'Summer Cup', status: 'draft' });
    await openAsStateAdmin('/manage-events');
    await press('Drafts', 'tab');
    await press(/Summer Cup/);

    await press('Delete draft');
    await screen.findByText('Delete this draft?');
    await press('Delete draft');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
  });
});
