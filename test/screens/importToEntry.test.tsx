import { screen } from '@testing-library/react-native';

import { chooseSpreadsheet, importSkaters, SKATER_HEADER } from '../support/imports';
import { pickDate, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function importAssociation(stateAdmin) {
  const phone = await renderApp({ user: stateAdmin, path: '/manage' });
  await press('Add Karnataka’s 31 districts');
  await screen.findByText('1 of 4 done');

  await press(/^Import clubs/);
  await chooseSpreadsheet(phone, [
    'Club,District,Secretary,Mobile',
    'Mysuru Wheelers,Mysore,Ravi,9900011111',
  ]);
  await press('Import 1 club');
  await press('Import');
  await screen.findByText('1 club imported');

  await press('Import skaters');
  await chooseSpreadsheet(phone, [
    'Members 2026-27',
    SKATER_HEADER,
    'Ananya Rao,15/06/2015,Girl,mysuru wheelers,98450 12345',
    'Tejas K,2-5-14,Boy,Mysuru Wheelers,98450 54321',
  ]);
  await importSkaters('Import 2 skaters');
  await screen.findByText('2 skaters imported');
}

async function claimSkater(parent) {
  await renderApp({ user: parent });
  await press(/^Is this your child\?/);
  await press(/^A\. R\./);
  await pickDate('Date of birth', '2015-06-15');
  await press('I am this child’s parent or guardian', 'checkbox');
  await press('Add to my account');
  await screen.findByText('Ananya Rao has been added');
}

it('goes from an empty database to the entry of an imported and claimed skater', async () => {
  await importAssociation(await server.call('createStateAdmin'));
  const parent = await server.call('createUser', { contact: '+919845012345' });
  await claimSkater(parent);
  const [skater] = (await server.request(parent, 'GET', '/skaters')).items;
  const event = await server.call('createEvent', { districtId: skater.districtId });

  await renderApp({ user: parent, path: `/events/${event.id}/enter` });
  await press('Submit entry');

  await screen.findByText('Waiting for club');
  expect((await server.request(parent, 'GET', '/entries')).items).toMatchObject([
    { skaterName: 'Ananya Rao', clubName: 'Mysuru Wheelers', status: 'pending_club' },
  ]);
});
