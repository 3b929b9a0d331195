import { screen } from '@testing-library/react-native';

import { enterText, press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function saveForm(buttonName = 'Save') {
  await press(buttonName);
  await screen.findByText('Saved');
}

describe('a skater', () => {
  it('keeps the date of birth that another phone changed', async () => {
    const { owner, skater } = await server.call('createMembershipFixture');
    const path = `/skaters/${skater.id}`;
    await renderApp({ user: owner, path: `${path}/edit` });
    await press('Artistic', 'checkbox');
    await server.request(owner, 'PATCH', path, { dob: '2016-03-04' });

    await saveForm('Save skater');

    expect(await server.request(owner, 'GET', path)).toMatchObject({
      dob: '2016-03-04',
      disciplines: ['speed', 'artistic'],
    });
  });

  it('is edited on the server’s data, not on the cached copy', async () => {
    const { owner, skater } = await server.call('createMembershipFixture');
    const phone = await renderApp({ user: owner, path: `/skaters/${skater.id}` });
    await screen.findByRole('button', { name: 'Edit' });
    const releaseReads = phone.holdReads();
    await server.request(owner, 'PATCH', `/skaters/${skater.id}`, { idNumber: 'AB123456' });

    await press('Edit');
    await screen.findByText('Edit skater');
    releaseReads();

    expect(await screen.findByDisplayValue('AB123456')).toBeOnTheScreen();
  });
});

it('keeps a club’s address that another admin changed', async () => {
  const { club, clubAdmin } = await server.call('createClubFixture');
  await renderApp({ user: clubAdmin, path: `/clubs/${club.id}/contact` });
  await enterText('Public phone number', '98450 12345');
  await server.request(clubAdmin, 'PATCH', `/clubs/${club.id}`, { address: 'Lake Road' });

  await saveForm();

  expect(await server.request(clubAdmin, 'GET', `/clubs/${club.id}`)).toMatchObject({
    address: 'Lake Road',
    contactPhone: '+919845012345',
  });
});

describe('a district', () => {
  async function openDistrictForm() {
    const user = await server.call('createStateAdmin');
    const path = `/districts/${(await server.call('createDistrict', { name: 'Mysore' })).id}`;
    const phone = await renderApp({ user, path: `${path}/edit` });
    await enterText('Name in English', 'Mysuru');
    return { user, path, phone };
  }

  it('keeps the e-mail address that another admin changed', async () => {
    const { user, path } = await openDistrictForm();
    await server.request(user, 'PATCH', path, { contactEmail: 'mysuru@example.org' });

    await saveForm();

    expect(await server.request(user, 'GET', path)).toMatchObject({
      name: 'Mysuru',
      contactEmail: 'mysuru@example.org',
    });
  });

  it('gets a name that was changed back after a lost response', async () => {
    const { user, path, phone } = await openDistrictForm();
    await pressAndLoseResponse(phone, 'Save');
    await enterText('Name in English', 'Mysore');

    await saveForm();

    expect((await server.request(user, 'GET', path)).name).toBe('Mysore');
  });
});
