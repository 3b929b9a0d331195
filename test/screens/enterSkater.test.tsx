import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderEntryForm(options = {}) {
  const fixture = await server.call('createEntryFixture', options);
  await renderApp({ user: fixture.owner, path: `/events/${fixture.event.id}/enter` });
  return fixture;
}

async function renderFormWithTwoCategories(eventOptions = {}) {
  const categories = await Promise.all(
    ['200m', '500m'].map((code) => server.call('buildCategory', { code })),
  );
  return renderEntryForm({ event: { categories, ...eventOptions } });
}

describe('Enter skater', () => {
  it('asks for a category before it submits', async () => {
    await renderFormWithTwoCategories();

    await press('Submit entry');

    expect(await screen.findByText('Choose at least one category')).toBeOnTheScreen();
  });

  it('disables the other categories at the event’s limit', async () => {
    await renderFormWithTwoCategories({ maxCategoriesPerEntry: 1 });

    await press(/^200m/, 'checkbox');

    await screen.findByText('1 of 1 chosen');
    expect(screen.getByRole('checkbox', { name: /^500m/ })).toBeDisabled();
  });

  it('preselects a skater’s only category', async () => {
    await renderEntryForm();

    expect(await screen.findByRole('checkbox', { name: /^U14/ })).toBeChecked();
  });

  it('offers the next skater who can enter after a fee-free entry', async () => {
    const { owner, club, skater, event } = await server.call('createEntryFixture');
    await server.call('createSkater', owner, { fullName: 'Meera Rao', clubId: club.id });
    await renderApp({ user: owner, path: `/events/${event.id}/enter?skaterId=${skater.id}` });
    await press('Submit entry');

    await press('Enter Meera Rao too');

    expect(await screen.findByRole('radio', { name: /Meera/ })).toBeChecked();
  });

  it('shows why the form cannot be submitted while offline', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    const phone = await renderApp({ user: owner, path: `/events/${event.id}/enter` });
    await screen.findByRole('button', { name: 'Submit entry' });

    phone.setAirplaneMode(true);

    expect(screen.getByText('You can enter once you are back online.')).toBeOnTheScreen();
  });

  it('explains why the selected skater cannot enter, with the next step', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    await server.call('createSkater', owner, { fullName: 'Meera Rao' });
    await renderApp({ user: owner, path: `/events/${event.id}/enter` });

    await press(/Meera/, 'radio');

    expect(await screen.findByText('Join a club first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find a club' })).toBeEnabled();
  });

  it('continues to Payment when the event has a fee', async () => {
    await renderEntryForm({ event: { feeInr: 75_000 } });

    await press('Continue to pay ₹750');

    expect(await screen.findByRole('heading', { name: 'Payment' })).toBeOnTheScreen();
  });

  it('shows a changed fee and keeps the chosen category', async () => {
    const { event } = await renderFormWithTwoCategories({ feeInr: 75_000 });
    await press(/^200m/, 'checkbox');

    await server.request(await server.call('createStateAdmin'), 'PATCH', `/events/${event.id}`, {
      feeInr: 90_000,
    });

    await screen.findByRole('button', { name: 'Continue to pay ₹900' });
    expect(screen.getByRole('checkbox', { name: /^200m/ })).toBeChecked();
  });
});
