import { screen } from '@testing-library/react-native';

import { enterText, press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

it('merges two records from the duplicate warning', async () => {
  const { stateAdmin, club, skater, otherOwner } = await server.call('createDuplicateSkaterFixture');
  await renderApp({ user: stateAdmin, path: `/clubs/${club.id}/console?tab=memberships` });
  await press('Details of Rao Ananya');
  await press('Merge records');
  await press(/^Ananya Rao/, 'radio');
  await press(/^Suresh Rao/, 'radio');

  await press('Merge records');
  await press('Merge');

  await screen.findByText('Records merged');
  expect((await server.request(otherOwner, 'GET', '/skaters')).items).toMatchObject([{ id: skater.id }]);
});

it('reports a merge whose response was lost', async () => {
  const { stateAdmin, skater } = await server.call('createDuplicateSkaterFixture');
  const phone = await renderApp({ user: stateAdmin, path: `/skaters/${skater.id}` });
  await press(/^Merge records/);
  await press(/^Rao Ananya/, 'radio');
  await press('Merge records');
  phone.loseNextWriteResponse();

  await press('Merge');

  expect(await screen.findByText('Records merged')).toBeOnTheScreen();
});

it('moves a skater, also when repeated after a lost response', async () => {
  const { stateAdmin, skater, otherOwner } = await server.call('createDuplicateSkaterFixture');
  const phone = await renderApp({ user: stateAdmin, path: `/skaters/${skater.id}` });
  await press('Move to another account');
  await press(/Suresh Rao/);
  await pressAndLoseResponse(phone, 'Move skater');

  await press('Move skater');

  await screen.findByText('Ananya Rao was moved');
  expect((await server.request(otherOwner, 'GET', '/skaters')).items).toHaveLength(2);
});

it('does not offer a move to the present account', async () => {
  const { stateAdmin, skater, owner } = await server.call('createDuplicateSkaterFixture');

  await renderApp({ user: stateAdmin, path: `/skaters/${skater.id}/move` });

  await screen.findByText(/Present account$/);
  expect(screen.queryByRole('button', { name: new RegExp(`^${owner.name}\\b`) })).toBeNull();
});

it('recovers an account after a refused contact', async () => {
  const { stateAdmin, owner, otherOwner } = await server.call('createDuplicateSkaterFixture');
  await renderApp({ user: stateAdmin, path: `/people/${owner.id}` });
  await press(/^Recover account/);
  await enterText('Reason', 'The phone was lost');
  await enterText('New mobile number or e-mail', otherOwner.contact);
  await press('Replace contact');
  await screen.findByText(/Move the skaters to it instead/);

  await enterText('New mobile number or e-mail', 'lakshmi@example.org');
  await press('Replace contact');

  expect(await screen.findByText('lakshmi@example.org')).toBeOnTheScreen();
});

it('saves a number to call while SMS is off', async () => {
  await renderApp({ user: await server.call('createParentWithoutSms'), path: '/profile' });
  await press(/^Number to call/);

  await enterText(/^Mobile number/, '9123456789');
  await press('Save');

  expect(await screen.findByText(/91234.56789/)).toBeOnTheScreen();
});

it.each(['person', 'skater'])(
  'marks the number to call as unverified on the screen of a %s',
  async (subject) => {
    const owner = await server.call('createParentWithoutSms');
    await server.request(owner, 'PATCH', '/me', { unverifiedPhone: '9123456789' });
    const skater = await server.call('createSkater', owner);
    const path = subject === 'person' ? `/people/${owner.id}` : `/skaters/${skater.id}`;

    await renderApp({ user: await server.call('createStateAdmin'), path });

    expect(await screen.findByText('Call · Unverified number')).toBeOnTheScreen();
  },
);
