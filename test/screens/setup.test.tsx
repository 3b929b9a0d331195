import { screen } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

it('adds Karnataka’s districts from Manage in one action', async () => {
  const stateAdmin = await renderAsStateAdmin('/manage');

  await press('Add Karnataka’s 31 districts');

  expect(await screen.findByText('1 of 4 done')).toBeOnTheScreen();
  expect((await server.request(stateAdmin, 'GET', '/districts?limit=100')).items).toHaveLength(31);
});

it('approves an official’s club at once, with its admin, after a mistyped contact', async () => {
  const district = await server.call('createDistrict');
  const official = await server.call('createDistrictOfficial', district);
  await renderApp({ user: official, path: `/clubs/new?districtId=${district.id}` });
  await enterText('Club name', 'Lakeside Skaters');
  await enterText('Administrator’s name', 'Deepa Nayak');
  await enterText('Mobile number or e-mail', 'deepa@');
  await press('Register club');
  await screen.findByText(/^Enter a .*e-mail/);
  await enterText('Mobile number or e-mail', 'deepa@example.org');

  await press('Register club');

  expect(await screen.findByText('Lakeside Skaters is approved')).toBeOnTheScreen();
  expect(await screen.findByText('Deepa Nayak')).toBeOnTheScreen();
});

it('lets an official appoint the applicant as the club’s admin', async () => {
  const applicant = await server.call('createUser');
  const club = await server.call('createClub', { name: 'Udupi Rollers', applicantId: applicant.id });
  const official = await server.call('createDistrictOfficial', { id: club.districtId });
  await renderApp({ user: official, path: `/manage-clubs/${club.id}` });
  await press('Appoint administrator');
  await screen.findByDisplayValue(applicant.name);

  await press('Appoint administrator');

  await screen.findByText('Administrator appointed for Udupi Rollers');
  expect((await server.request(official, 'GET', `/clubs/${club.id}`)).adminUserIds).toEqual([applicant.id]);
});
