import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderConsole } from '../support/clubConsole';
import { enterText, pickDate, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

const REJECTION = { decision: 'reject', reason: 'Missed the trials' };

async function rejectEntryAsStateAdmin() {
  const fixture = await server.call('createSubmittedEntryFixture');
  const stateAdmin = await server.call('createStateAdmin');
  await server.request(stateAdmin, 'POST', `/entries/${fixture.entry.id}/decision`, REJECTION);
  return { ...fixture, stateAdmin };
}

async function openFormAfterRejection() {
  const { owner, skater, club, clubAdmin } = await server.call('createMembershipFixture', {
    membershipStatus: 'pending',
  });
  await server.request(
    clubAdmin,
    'POST',
    `/membership-requests/${skater.membershipRequestId}/decision`,
    REJECTION,
  );
  await renderApp({ user: owner, path: `/skaters/${skater.id}/edit` });
  await screen.findByDisplayValue(skater.fullName);
  return { club, clubAdmin };
}

describe('a parent’s call', () => {
  it('leads from the parent’s contact to their skater, the entry and its payment', async () => {
    const { owner, skater, event, payment } = await server.call('createPaidEntryFixture');
    await renderAsStateAdmin('/records');

    await enterText('Name, phone, RB number or reference', owner.contact);
    await screen.findByText('People and roles');
    // The skater's row names the parent too.
    fireEvent.press(screen.getAllByText(owner.name)[0]);
    await screen.findByText('Roles');
    await press(skater.fullName);
    await press(new RegExp(event.title));
    await press('Payments');

    expect(
      await screen.findByText(new RegExp(`Online payment · ${payment.providerTxnId}`)),
    ).toBeOnTheScreen();
  });

  it('leads from an entry to the family’s account', async () => {
    const { entry } = await server.call('createSubmittedEntryFixture');
    await renderAsStateAdmin(`/entries/${entry.id}`);

    await press('Family’s account');

    expect(await screen.findByText('Roles')).toBeOnTheScreen();
  });

  it('shows the club who rejected its entry, and why', async () => {
    const { entry, clubAdmin, stateAdmin } = await rejectEntryAsStateAdmin();
    await renderApp({ user: clubAdmin, path: `/entries/${entry.id}` });
    expect(await screen.findByText('Why it was rejected')).toBeOnTheScreen();

    await press('Staff actions');

    expect(await screen.findByText(`By ${stateAdmin.name} at 9:30 am`)).toBeOnTheScreen();
    expect(screen.getByText('Reason: Missed the trials')).toBeOnTheScreen();
  });

  it('names the club that a skater waits for', async () => {
    const { club, skater } = await server.call('createMembershipFixture', { membershipStatus: 'pending' });

    await renderAsStateAdmin('/records');

    expect(await screen.findByRole('button', { name: skater.fullName })).toHaveTextContent(
      new RegExp(`${club.name}.*Waiting for club`),
    );
  });
});

describe('Audit log', () => {
  it('shows the old name of a renamed club, until a date filter excludes it', async () => {
    const club = await server.call('createClub', { name: 'Old Wheels' });
    const user = await server.call('createStateAdmin');
    await server.request(user, 'PATCH', `/clubs/${club.id}`, { name: 'New Blades' });
    await renderApp({ user, path: '/audit-log' });
    await screen.findByText('Old name: Old Wheels');

    await pickDate('Filter: To date', '2027-02-01');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });
});

describe('the association’s lists', () => {
  it('exports the register of an official’s district', async () => {
    const { district, skater } = await server.call('createMembershipFixture');
    const phone = await renderApp({
      user: await server.call('createDistrictOfficial', district),
      path: '/manage',
    });

    await press('Export the register');
    await press(district.name, 'radio');

    const { shareCsv } = phone.services.fileService;
    await waitFor(() => expect(shareCsv).toHaveBeenCalled());
    expect(new TextDecoder().decode(shareCsv.mock.calls[0][0].bytes)).toContain(skater.fullName);
  });

  it('searches the clubs of every status, and warns of a deactivated district', async () => {
    const { district } = await server.call('createClubApplicationFixture', { name: 'Hassan Gliders' });
    const user = await server.call('createStateAdmin');
    await server.request(user, 'PATCH', `/districts/${district.id}`, { active: false });
    await renderApp({ user, path: '/manage-clubs' });

    await enterText('Club or district', 'gliders');
    await press('Hassan Gliders');

    expect(await screen.findByText(`${district.name} is deactivated`)).toBeOnTheScreen();
  });

  it('tells a district’s official who has not signed in from none', async () => {
    const [district, user] = [await server.call('createDistrict'), await server.call('createStateAdmin')];
    const staffRole = { role: 'district_official', districtId: district.id };
    await server.request(user, 'POST', '/role-grants', { contact: 'official@example.org', staffRole });

    await renderApp({ user, path: '/manage-districts' });

    expect(await screen.findByText(/Official has not signed in yet/)).toBeOnTheScreen();
  });
});

it('shows the registration number of the member to remove', async () => {
  const fixture = await server.call('createMembershipFixture', { fullName: 'Ananya Rao' });
  await renderConsole(fixture, 'roster');

  await press('Edit');
  await press(/^Remove/);

  expect(await screen.findByText(/Ananya Rao \(RB-000001\)/)).toBeOnTheScreen();
});

describe('Edit skater after a rejection', () => {
  it('shows no club', async () => {
    const { club } = await openFormAfterRejection();

    expect(screen.queryByText(club.name)).toBeNull();
  });

  it('asks the same club again when it is chosen', async () => {
    const { club, clubAdmin } = await openFormAfterRejection();

    await press(/^Club/);
    await press(club.name, 'radio');
    await press(/^Save/);

    await screen.findByText('Saved');
    expect((await server.request(clubAdmin, 'GET', '/membership-requests')).items).toHaveLength(1);
  });
});
