/** Requests that the tests of several features send. */
import { createClient } from './api.js';
import { createStateAdmin } from './factories/index.js';

export const APPROVAL = { decision: 'approve' };
export const REJECTION = { decision: 'reject', reason: 'Not training with us' };

export async function fetchEntry(user: { token: string }, entry: { id: string }) {
  return (await createClient(user).get(`/entries/${entry.id}`).expect(200)).body;
}

export async function fetchSkater(user: { token: string }, skater: { id: string }) {
  return (await createClient(user).get(`/skaters/${skater.id}`).expect(200)).body;
}

export async function patchEventAsStateAdmin(event: { id: string }, changes: object) {
  return createClient(await createStateAdmin())
    .patch(`/events/${event.id}`)
    .send(changes);
}

export async function suspendClubAsStateAdmin(club: { id: string }) {
  await createClient(await createStateAdmin())
    .post(`/clubs/${club.id}/suspend`)
    .send({ reason: 'Affiliation fee unpaid' })
    .expect(200);
}
