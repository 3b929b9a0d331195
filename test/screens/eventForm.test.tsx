import { screen, waitFor } from '@testing-library/react-native';

import { fillRequiredFields, openEditForm, saveChanges, saveDraft } from '../support/eventForm';
import { enterText, pickDate, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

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

  it('lets an official of two districts choose one', async () => {
    const districts = [
      await server.call('createDistrict', { name: 'Mysuru' }),
      await server.call('createDistrict', { name: 'Udupi' }),
    ];
    const official = await server.call('createUser', {
      roles: districts.map(({ id }) => ({ role: 'district_official', districtId: id })),
    });
    await renderApp({ user: official, path: '/manage-events/new' });
    await fillRequiredFields();

    await press(/^District/);
    await press('Udupi', 'radio');

    expect(await saveDraft(official)).toMatchObject({ districtName: 'Udupi' });
  });

  it('marks each missing field', async () => {
    await renderAsStateAdmin('/manage-events/new');

    await press('Save draft');

    expect(await screen.findAllByText('This is required')).toHaveLength(5);
  });

  it('saves after a refused date is corrected through another field', async () => {
    const user = await renderAsStateAdmin('/manage-events/new');
    await fillRequiredFields();
    await pickDate('Last day', '2027-03-05');
    await press('Save draft');
    await screen.findByText('The last day cannot be before the first day');

    await pickDate('First day', '2027-03-04');

    expect(await saveDraft(user)).toMatchObject({ title: 'Dasara Open', startDate: '2027-03-04' });
  });

  it('saves a state event after the missing district of a district event was reported', async () => {
    const user = await renderAsStateAdmin('/manage-events/new');
    await fillRequiredFields();
    await press('District', 'radio');
    await screen.findByRole('button', { name: 'District' });
    await press('Save draft');
    await screen.findByText('This is required');

    await press('State', 'radio');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'District' })).not.toBeOnTheScreen());

    expect(await saveDraft(user)).toMatchObject({ level: 'state', districtId: null });
  });

  it('copies the categories, fee and schedule of an event to new dates', async () => {
    const schedule = [{ startsAt: '2027-02-13T01:00:00.000Z', title: 'Finals' }];
    const event = await server.call('createEvent', { feeInr: 9950, schedule });
    const user = await renderAsStateAdmin(`/manage-events/${event.id}`);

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

  it("replaces the fee's hint with the server's refusal of the fee", async () => {
    await server.call('disablePayments');
    await openEditForm(await server.call('createEvent'));
    await enterText('Fee per skater', '750');
    await press('Payment gateway', 'radio');

    await press('Save changes');

    expect(
      await screen.findByText(
        'No payment gateway is set up. Collect the fee by UPI, or make the event free.',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText('In rupees. Leave it empty for a free event.')).toBeNull();
  });

  it('moves the last day with a postponed first day', async () => {
    const event = await server.call('createEvent', { startDate: '2027-02-12', endDate: '2027-02-14' });
    const user = await openEditForm(event);

    await pickDate('First day', '2027-03-05');

    expect(await saveChanges(user, event)).toMatchObject({ startDate: '2027-03-05', endDate: '2027-03-07' });
  });
});
