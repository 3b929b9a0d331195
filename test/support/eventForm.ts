import { screen } from '@testing-library/react-native';

import { enterText, pickDate, press } from './interactions';
import { renderAsStateAdmin } from './renderAsStateAdmin';
import { server } from './server';

export async function openEditForm(event) {
  const user = await renderAsStateAdmin(`/manage-events/${event.id}`);
  await press('Edit event');
  await screen.findByLabelText('Event name');
  return user;
}

export async function fillRequiredFields() {
  await enterText('Event name', 'Dasara Open');
  await enterText('Venue', 'Palace Circuit');
  await pickDate('First day', '2027-03-06');
  await pickDate('Entries close on', '2027-02-28');
}

export async function saveDraft(user) {
  await press('Save draft');
  await screen.findByRole('button', { name: 'Delete draft' });
  const { items } = await server.request(user, 'GET', '/events?scope=drafts');
  return getEvent(user, items[0]);
}

export async function saveChanges(user, event) {
  await press('Save changes');
  await screen.findByText('Saved');
  return getEvent(user, event);
}

function getEvent(user, event) {
  return server.request(user, 'GET', `/events/${event.id}`);
}
