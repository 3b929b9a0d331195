import { screen } from '@testing-library/react-native';

import { en } from '@/core/i18n/locales/en';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

const PAST_DEADLINE = '2027-02-01T18:29:00Z';

describe('list', () => {
  it.each([
    ['Upcoming', 'Spring Cup'],
    ['Drafts', 'Summer Cup'],
    ['Past', 'Winter Cup'],
  ])('shows the events of the %s tab', async (tabName, expectedTitle) => {
    await server.call('createEvent', { title: 'Spring Cup' });
    await server.call('createEvent', { title: 'Summer Cup', status: 'draft' });
    await server.call('createEvent', { title: 'Winter Cup', startDate: '2027-01-09', endDate: '2027-01-09' });
    await renderAsStateAdmin('/manage-events');

    await press(tabName, 'tab');

    await screen.findByText(expectedTitle);
    expect(screen.getAllByText(/ Cup$/)).toHaveLength(1);
  });
});

describe('status', () => {
  it.each([
    ['draft', 'Publish', 'Open for entries'],
    ['published', 'Close entries', 'Registration closed'],
    ['closed', 'Reopen entries', 'Open for entries'],
  ])('changes a %s event through "%s"', async (status, actionLabel, expectedLabel) => {
    const event = await server.call('createEvent', { status });
    await renderAsStateAdmin(`/manage-events/${event.id}`);

    await press(actionLabel);
    await screen.findByRole('button', { name: 'Not now' });
    await press(actionLabel);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('states the refund before cancelling, and the reason afterwards', async () => {
    const { event } = await server.call('createPaidEntryFixture');
    await renderAsStateAdmin(`/manage-events/${event.id}`);

    await press('Cancel event');
    await screen.findByText('₹750 in fees will be due for refund.');
    await press('Bad weather', 'radio');
    await press('Cancel event');

    expect(await screen.findByText('This event was cancelled')).toBeOnTheScreen();
    expect(screen.getByText('Bad weather')).toBeOnTheScreen();
  });

  it('cancels an ended event after naming it, its last day and its check-ins', async () => {
    const { event } = await server.call('createCheckedInFixture', { event: { title: 'Winter Cup' } });
    await server.call('setCurrentTime', '2027-03-01T04:00:00Z');
    await renderAsStateAdmin(`/manage-events/${event.id}`);

    await press('Cancel event');
    await screen.findByText('Skaters checked in: 1');
    expect(screen.getByText('Ended on 14 Feb 2027')).toBeOnTheScreen();
    expect(screen.getAllByText('Winter Cup', { includeHiddenElements: true })).toHaveLength(2);
    await press('Bad weather', 'radio');
    await press('Cancel event');

    expect(await screen.findByText('This event was cancelled')).toBeOnTheScreen();
  });

  it('tells an official who can cancel an ended event', async () => {
    const { event, official } = await server.call('createCheckedInFixture');
    await server.call('setCurrentTime', '2027-03-01T04:00:00Z');

    await renderApp({ user: official, path: `/manage-events/${event.id}` });

    expect(await screen.findByText(/Only a state administrator can cancel it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel event' })).toBeNull();
  });

  it('opens a message to the entrants of a cancelled event', async () => {
    const event = await server.call('createEvent', { title: 'Winter Cup', status: 'cancelled' });
    await renderAsStateAdmin(`/manage-events/${event.id}`);

    await press(en.eventEditor.manage.messageEntrants);

    expect(await screen.findByRole('button', { name: /Winter Cup/ })).toBeOnTheScreen();
  });

  it('deletes a draft and returns to the list', async () => {
    await server.call('createEvent', { title: 'Summer Cup', status: 'draft' });
    await renderAsStateAdmin('/manage-events');
    await press('Drafts', 'tab');
    await press(/Summer Cup/);

    await press('Delete draft');
    await screen.findByText('Delete this draft?');
    await press('Delete draft');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'draft', categories: [] }, 'Add a category to publish this draft.'],
    [
      { status: 'draft', regDeadline: PAST_DEADLINE },
      'The deadline has passed. Move it to publish this draft.',
    ],
    [{ status: 'closed', regDeadline: PAST_DEADLINE }, 'The deadline has passed. Move it to reopen entries.'],
  ])('shows what to edit before the event %j can open', async (eventOptions, expectedHint) => {
    const event = await server.call('createEvent', eventOptions);

    await renderAsStateAdmin(`/manage-events/${event.id}`);

    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Publish|Reopen entries)$/ })).toBeNull();
  });

  it('does not suggest reopening a finished event', async () => {
    const event = await server.call('createEvent', {
      status: 'closed',
      startDate: '2027-01-09',
      endDate: '2027-01-09',
      regDeadline: '2027-01-02T18:29:00Z',
    });

    await renderAsStateAdmin(`/manage-events/${event.id}`);

    await screen.findByRole('button', { name: 'Copy event' });
    expect(screen.queryByText(/reopen entries/i)).toBeNull();
  });

  it('shows why the server refused to publish', async () => {
    const event = await server.call('createEvent', { status: 'draft', feeInr: 75_000 });
    await server.call('disablePayments');
    await renderAsStateAdmin(`/manage-events/${event.id}`);

    await press('Publish');
    await screen.findByText('Publish this event?');
    await press('Publish');

    expect(await screen.findByText(/^No payment gateway is set up/)).toBeOnTheScreen();
  });
});
