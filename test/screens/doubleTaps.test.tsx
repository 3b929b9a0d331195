import { fireEvent, screen } from '@testing-library/react-native';

import { findResult, renderDesk, scanPass, setCameraPermission } from '../support/checkInDesk';
import { renderConsole } from '../support/clubConsole';
import { openEditForm } from '../support/eventForm';
import { buildTapEvent, enterText, press, tap } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

let startTime = 0;

beforeEach(() => void (startTime += 60_000));

/** Taps one point twice; `secondName` is the control that is there for the second tap. */
async function doubleTap(firstName, secondName) {
  await tap(firstName, { timestamp: startTime });
  await tap(secondName, { timestamp: startTime + 200 });
}

/** A write starts in a microtask, so the round trip of this request outlasts its start. */
async function listWritePaths(phone, user) {
  await server.request(user, 'GET', '/me');
  return phone.services.fetch.mock.calls
    .map(([request]) => request)
    .filter(({ method }) => method === 'POST' || method === 'DELETE')
    .map(({ url }) => new URL(url).pathname);
}

it('does not publish a circular from Preview', async () => {
  const { district } = await server.call('createMembershipFixture');
  const user = await server.call('createDistrictOfficial', district);
  const phone = await renderApp({ user, path: '/manage-circulars/new' });
  await enterText('Title', 'Helmet rules');
  await enterText('Message', 'Helmets are compulsory.');

  await doubleTap('Preview', /^Publish to/);

  expect(await listWritePaths(phone, user)).not.toContain('/circulars');
});

it('does not undo a check-in', async () => {
  setCameraPermission('granted');
  const { entry, phone, official, checkInPath } = await renderDesk();
  await scanPass(entry);

  await doubleTap('Check in', /^Undo/);

  expect((await listWritePaths(phone, official)).filter((path) => path === checkInPath)).toHaveLength(1);
  expect(await findResult('Checked in')).toBeOnTheScreen();
});

it('does not skip the confirmation of Publish', async () => {
  const event = await server.call('createEvent', { status: 'draft' });
  const user = await server.call('createStateAdmin');
  const phone = await renderApp({ user, path: `/manage-events/${event.id}` });
  await tap('Publish', { timestamp: startTime });
  await screen.findByRole('button', { name: 'Not now' });

  await tap('Publish', { timestamp: startTime + 200 });

  expect(await listWritePaths(phone, user)).not.toContain(`/events/${event.id}/publish`);
});

it('does not close the sheet that the first tap opened', async () => {
  const event = await server.call('createEvent');
  await renderAsStateAdmin(`/manage-events/${event.id}`);
  await tap('Close entries', { timestamp: startTime });

  const backdrop = await screen.findByTestId('sheet-backdrop', { includeHiddenElements: true });
  fireEvent.press(backdrop, buildTapEvent(startTime + 200));

  expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

it('removes one category', async () => {
  await openEditForm(await server.call('createEvent'));
  await press(/^2 categories/);

  await doubleTap('Remove U10', 'Remove U14');

  expect(screen.getByRole('button', { name: 'Remove U14' })).toBeOnTheScreen();
});

it('sends each refund of Refund all once', async () => {
  await server.call('createRefundFixture');
  await server.call('createRefundFixture');
  const user = await server.call('createStateAdmin');
  const phone = await renderApp({ user, path: '/refunds' });
  await press('Refund all');
  const button = await screen.findByRole('button', { name: 'Refund ₹1,500' });

  fireEvent.press(button, buildTapEvent(startTime));
  fireEvent.press(button, buildTapEvent(startTime + 120));

  await screen.findByText('Refunds sent');
  expect((await listWritePaths(phone, user)).filter((path) => path.endsWith('/process'))).toHaveLength(2);
});

it('counts fast taps on neighboring checkboxes', async () => {
  const fixture = await server.call('createClubFixture');
  await server.call('createPendingMember', fixture.club, { fullName: 'Ananya Rao' });
  await server.call('createPendingMember', fixture.club, { fullName: 'Dhruv Shetty' });
  await renderConsole(fixture, 'memberships');

  await tap(/^Ananya Rao/, { role: 'checkbox', timestamp: startTime, pageY: 200 });
  await tap(/^Dhruv Shetty/, { role: 'checkbox', timestamp: startTime + 120, pageY: 256 });

  expect(screen.getByRole('button', { name: 'Approve 2' })).toBeOnTheScreen();
});
