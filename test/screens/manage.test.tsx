import { screen, waitFor } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderAsStateAdmin(path: string) {
  const stateAdmin = await server.call('createStateAdmin');
  await renderApp({ user: stateAdmin, path });
  return stateAdmin;
}

async function revokeFirstRole(user) {
  const { roleGrants } = await server.request(user, 'GET', '/me');
  await server.request(
    await server.call('createStateAdmin'),
    'DELETE',
    `/users/${user.id}/roles/${roleGrants[0].id}`,
  );
}

describe('Manage tab', () => {
  it('shows a state admin queues whose counts add up to the badge', async () => {
    await server.call('createRefundFixture');
    await server.call('createClubApplicationFixture');
    await server.call('createClubApplicationFixture');

    await renderAsStateAdmin('/manage');

    expect(await screen.findByRole('button', { name: 'Refunds' })).toHaveTextContent(
      'Refunds₹750 to return1',
    );
    expect(screen.getByRole('button', { name: 'New clubs' })).toHaveTextContent('New clubsApplied today2');
    expect(await screen.findByRole('tab', { name: 'Manage, 3 waiting' })).toBeOnTheScreen();
  });

  it('shows the console of each role, and no other', async () => {
    const club = await server.call('createClub');
    const roles = [
      { role: 'club_admin', clubId: club.id },
      { role: 'district_official', districtId: club.districtId },
    ];

    await renderApp({ user: await server.call('createUser', { roles }), path: '/manage' });

    expect(await screen.findByText('Roster')).toBeOnTheScreen();
    expect(screen.getByText('Circulars and announcements')).toBeOnTheScreen();
    expect(screen.queryByText('People and roles')).toBeNull();
  });

  it('tells the admin of a suspended club why there is no console', async () => {
    const { club, clubAdmin } = await server.call('createClubFixture', { name: 'Udupi Rollers' });
    await server.request(await server.call('createStateAdmin'), 'POST', `/clubs/${club.id}/suspend`, {
      reason: 'Annual fee is unpaid',
    });

    await renderApp({ user: clubAdmin, path: '/manage' });

    expect(await screen.findByText('Udupi Rollers is suspended')).toBeOnTheScreen();
    expect(screen.getByText('Annual fee is unpaid')).toBeOnTheScreen();
    expect(screen.queryByText('Roster')).toBeNull();
  });

  it('leads the state admin of a new deployment through the first step', async () => {
    await renderAsStateAdmin('/manage');
    await press('Add your districts');
    await press('Add district');

    await enterText('Name in English', 'Mysuru');
    await press('Save');
    await screen.findByRole('button', { name: 'Mysuru' });
    await press('Back');

    expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
  });

  it('closes the console and removes the tab on the first request after a revocation', async () => {
    const stateAdmin = await renderAsStateAdmin('/manage');
    await screen.findByText('Get started');
    await revokeFirstRole(stateAdmin);

    await press('All records');

    await waitFor(() => expect(screen.getAllByRole('tab')).toHaveLength(4));
    expect(screen.queryByRole('tab', { name: /Manage/ })).toBeNull();
    expect(screen.queryByText('All records')).toBeNull();
  });
});

describe('clubs', () => {
  it('approves an application and takes it out of the queue', async () => {
    const { official } = await server.call('createClubApplicationFixture', { name: 'Udupi Rollers' });
    await renderApp({ user: official, path: '/manage' });
    await press('New clubs');
    await press('Udupi Rollers');

    await press('Approve');
    await screen.findByText('Udupi Rollers is approved');
    await press('Back');

    expect(await screen.findByText('No club is waiting')).toBeOnTheScreen();
  });

  it('rejects an application only with a reason', async () => {
    const { official, club } = await server.call('createClubApplicationFixture');
    await renderApp({ user: official, path: `/manage-clubs/${club.id}` });
    await press('Reject');
    await press('Reject application');
    await screen.findByText('Give a reason of 5 to 300 characters');

    await press('Wrong district', 'radio');
    await press('Reject application');

    await screen.findByText(`${club.name} was rejected`);
    expect(await server.request(official, 'GET', `/clubs/${club.id}`)).toMatchObject({
      status: 'rejected',
      statusReason: 'Wrong district',
    });
  });

  it('suspends and reinstates a club', async () => {
    const { club } = await server.call('createClubFixture');
    const stateAdmin = await renderAsStateAdmin(`/manage-clubs/${club.id}`);
    await press('Suspend club');
    await enterText('Reason', 'The rink is unsafe');
    await press('Suspend');

    await press('Reinstate club');
    expect(screen.getByText('The rink is unsafe')).toBeOnTheScreen();
    await press('Reinstate');

    await screen.findByText(`${club.name} is reinstated`);
    expect((await server.request(stateAdmin, 'GET', `/clubs/${club.id}`)).status).toBe('approved');
  });

  it('preselects the applicant as the admin of a club without one', async () => {
    const applicant = await server.call('createUser', { name: 'Rita Lobo' });
    const club = await server.call('createClub', { applicantId: applicant.id });
    await renderAsStateAdmin('/manage');
    await press('Clubs with no administrator');
    await press(club.name);
    await press('Appoint administrator');
    await screen.findByRole('button', { name: 'Person, Rita Lobo' });

    await press('Give this role');

    await screen.findByText('Rita Lobo now has this role');
    expect((await server.request(applicant, 'GET', '/me')).clubId).toBe(club.id);
  });
});

describe('districts', () => {
  it('renames a district and adds its Kannada name', async () => {
    const district = await server.call('createDistrict', { name: 'Mysore' });
    const stateAdmin = await renderAsStateAdmin('/manage-districts');
    await press('Mysore');

    await enterText('Name in English', 'Mysuru');
    await enterText('Name in Kannada', 'ಮೈಸೂರು');
    await press('Save');

    await screen.findByText('Saved');
    expect(await server.request(stateAdmin, 'GET', `/districts/${district.id}`)).toMatchObject({
      name: 'Mysuru',
      kannadaName: 'ಮೈಸೂರು',
    });
  });

  it('keeps the form when the name is taken', async () => {
    await server.call('createDistrict', { name: 'Mysuru' });
    await renderAsStateAdmin('/manage-districts/new');

    await enterText('Name in English', 'MYSURU');
    await press('Save');

    expect(await screen.findByText('A district with this name already exists')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('MYSURU');
  });

  it('deactivates a district after a confirmation', async () => {
    const district = await server.call('createDistrict', { name: 'Udupi' });
    await renderAsStateAdmin(`/districts/${district.id}/edit`);

    await press('Deactivate district');
    await press('Deactivate');

    expect(await screen.findByText('Udupi is inactive')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Reactivate district' })).toBeOnTheScreen();
  });

  it('lets an official edit the contact details but not the name', async () => {
    const district = await server.call('createDistrict');
    const official = await server.call('createDistrictOfficial', district);
    await renderApp({ user: official, path: '/manage' });
    await press('Contact details');

    await enterText('Public phone number', '0821 241 9000');
    expect(screen.queryByLabelText('Name in English')).toBeNull();
    await press('Save');

    await screen.findByText('Saved');
    expect((await server.request(official, 'GET', `/districts/${district.id}`)).contactPhone).toBe(
      '+918212419000',
    );
  });
});

describe('people', () => {
  it('gives a role to a contact that has not signed in', async () => {
    await server.call('createDistrict', { name: 'Udupi' });
    await renderAsStateAdmin('/people');
    await press('Give a role');
    await press('Person');
    await enterText('Name, mobile number or e-mail', '081234 56789');
    await press('Use 081234 56789');
    await press('District official', 'radio');
    await press('District');
    await press('Udupi', 'radio');

    await press('Give this role');

    expect(await screen.findByRole('button', { name: '+91 81234 56789' })).toHaveTextContent(
      /District official · Udupi/,
    );
  });

  it('gives a role to a person found by their number', async () => {
    const user = await server.call('createUser', { name: 'Rita Lobo', contact: '+918123456789' });
    const club = await server.call('createClub', { name: 'Udupi Rollers' });
    await renderAsStateAdmin('/people');
    await enterText('Name, mobile number or e-mail', '81234 56789');
    await press('Rita Lobo');
    await screen.findByText('No staff role');
    await press('Give a role');
    await press('Club');
    await press('Udupi Rollers', 'radio');

    await press('Give this role');

    await screen.findByText('Rita Lobo now has this role');
    expect((await server.request(user, 'GET', '/me')).clubId).toBe(club.id);
  });

  it('needs no club once another role is chosen', async () => {
    const user = await server.call('createUser', { name: 'Rita Lobo' });
    await renderAsStateAdmin(`/people/grant?userId=${user.id}`);
    await press('Give this role');
    await screen.findByText('This is required');

    await press('State administrator', 'radio');
    await press('Give this role');

    expect(await screen.findByText('Rita Lobo now has this role')).toBeOnTheScreen();
  });

  it('revokes a role after a confirmation', async () => {
    const { clubAdmin } = await server.call('createClubFixture', { name: 'Udupi Rollers' });
    await renderAsStateAdmin(`/people/${clubAdmin.id}`);

    await press('Remove role: Club administrator · Udupi Rollers');
    await press('Remove role');

    expect(await screen.findByText('No staff role')).toBeOnTheScreen();
  });

  it('says why the last state admin cannot be revoked', async () => {
    const stateAdmin = await renderAsStateAdmin('/people');
    await press(stateAdmin.name);

    await press('Remove role: State administrator');
    await press('Remove role');

    expect(await screen.findByText('Make someone else a state administrator first')).toBeOnTheScreen();
  });
});

describe('records and audit log', () => {
  it('finds a payment by its order ID', async () => {
    const { payment } = await server.call('createPaidEntryFixture', { skater: { fullName: 'Ananya Rao' } });
    await server.call('createPaidEntryFixture', { skater: { fullName: 'Dhruv Shetty' } });
    await renderAsStateAdmin('/records');
    await press('Payments', 'tab');
    await screen.findByText('₹750 · Dhruv Shetty');

    await enterText('Name, RB number or order ID', payment.orderId);

    await waitFor(() => expect(screen.queryByText(/Dhruv Shetty/)).toBeNull());
    expect(await screen.findByText('₹750 · Ananya Rao')).toBeOnTheScreen();
  });

  it('lists who did what, and when', async () => {
    const { clubAdmin, skater, event } = await server.call('createConfirmedEntryFixture');

    await renderAsStateAdmin('/audit-log');

    expect(await screen.findByRole('button', { name: 'Entry confirmed' })).toHaveTextContent(
      `Entry confirmed${skater.fullName} · ${event.title}By ${clubAdmin.name} at 9:30 am`,
    );
  });
});
