import { screen } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

it('approves an application and removes it from the queue', async () => {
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

it('does not preselect the state admin who registered the club', async () => {
  const stateAdmin = await server.call('createStateAdmin');
  const club = await server.call('createClub', { applicantId: stateAdmin.id });
  await renderApp({ user: stateAdmin, path: `/manage-clubs/${club.id}` });

  await press('Appoint administrator');

  expect(await screen.findByText('You can choose someone who has not signed up yet.')).toBeOnTheScreen();
});

it('suspends a club with a reason', async () => {
  const club = await server.call('createClub');
  const stateAdmin = await renderAsStateAdmin(`/manage-clubs/${club.id}`);

  await press('Suspend club');
  await enterText('Reason', 'The rink is unsafe');
  await press('Suspend');

  await screen.findByText(`${club.name} is suspended`);
  expect(await server.request(stateAdmin, 'GET', `/clubs/${club.id}`)).toMatchObject({
    status: 'suspended',
    statusReason: 'The rink is unsafe',
  });
});

it('reinstates a suspended club', async () => {
  const club = await server.call('createClub', { status: 'suspended' });
  const stateAdmin = await renderAsStateAdmin(`/manage-clubs/${club.id}`);

  await press('Reinstate club');
  await press('Reinstate');

  await screen.findByText(`${club.name} is reinstated`);
  expect((await server.request(stateAdmin, 'GET', `/clubs/${club.id}`)).status).toBe('approved');
});

it('lets an official rename a club', async () => {
  const { official, club } = await server.call('createClubApplicationFixture', { name: 'Udupi Rolers' });
  await renderApp({ user: official, path: `/manage-clubs/${club.id}` });

  await press('Rename club');
  await enterText('Club name', 'Udupi Rollers');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Udupi Rollers' })).toBeOnTheScreen();
});

it('keeps the typed name when another club of the district has it', async () => {
  const club = await server.call('createClub');
  await server.call('createClub', { name: 'Udupi Rollers', districtId: club.districtId });
  await renderAsStateAdmin(`/manage-clubs/${club.id}`);

  await press('Rename club');
  await enterText('Club name', 'UDUPI ROLLERS');
  await press('Save');

  expect(await screen.findByText('This district already has a club with this name')).toBeOnTheScreen();
  expect(screen.getByLabelText('Club name')).toHaveDisplayValue('UDUPI ROLLERS');
});
