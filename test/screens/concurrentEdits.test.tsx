import { screen, waitFor } from '@testing-library/react-native';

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

it('combines a circular’s correction with another official’s text and attachment', async () => {
  const author = await server.call('createStateAdmin');
  const { id } = await server.call('createCircular', { author });
  const { source } = await server.call('createAttachment', author);
  await renderApp({ user: author, path: `/manage-circulars/${id}` });
  await enterText('Title', 'State trials');
  await server.request(author, 'PATCH', `/circulars/${id}`, { body: 'On 7 March', attachments: [source] });

  await press('Save correction');
  await press('Combine');
  await screen.findByDisplayValue('On 7 March');
  await press('Save correction');

  await screen.findByText('Correction saved');
  expect(await server.request(author, 'GET', `/circulars/${id}`)).toMatchObject({
    title: 'State trials',
    body: 'On 7 March',
    attachments: [{ source }],
  });
});

describe('an event’s edit whose response was lost', () => {
  async function editAndLoseResponse() {
    const user = await server.call('createStateAdmin');
    const { id } = await server.call('createEvent', { feeInr: 50_000 });
    const phone = await renderApp({ user, path: `/manage-events/${id}/edit` });
    await enterText('Fee per skater', '900');
    await pressAndLoseResponse(phone, 'Save changes');
    await enterText('Fee per skater', '500');
    return { user, path: `/events/${id}` };
  }

  it('is no conflict for the user’s next edit', async () => {
    const { user, path } = await editAndLoseResponse();

    await saveForm('Save changes');

    expect((await server.request(user, 'GET', path)).feeInr).toBe(50_000);
  });

  it('does not hide another organizer’s later edit', async () => {
    const { user, path } = await editAndLoseResponse();
    await server.request(await server.call('createStateAdmin'), 'PATCH', path, { venue: 'Lake Rink' });

    await press('Save changes');

    await screen.findByRole('button', { name: 'Combine' });
    expect((await server.request(user, 'GET', path)).venue).toBe('Lake Rink');
  });
});

describe('an account', () => {
  it('keeps a notification topic that another phone muted', async () => {
    const user = await server.call('createUser');
    const phone = await renderApp({ user, path: '/settings/notifications' });
    phone.holdReads();
    await server.request(user, 'PATCH', '/me', { mutedTopics: ['circulars'] });

    await press('Events', 'switch');

    await screen.findByRole('switch', { name: 'Circulars', checked: false });
    expect((await server.request(user, 'GET', '/me')).mutedTopics).toEqual(['circulars', 'events']);
  });

  it('keeps a role that another phone added', async () => {
    const user = await server.call('createStateAdmin');
    const phone = await renderApp({ user, path: '/profile' });
    await press('Add the Skater role');
    phone.holdReads();
    await server.request(user, 'PATCH', '/me', { roles: ['parent'] });

    await press('Add role');

    await waitFor(async () =>
      expect((await server.request(user, 'GET', '/me')).roles).toEqual(
        expect.arrayContaining(['parent', 'skater']),
      ),
    );
  });
});
