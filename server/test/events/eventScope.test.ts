import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  buildEventBody,
  createClub,
  createClubAdmin,
  createDistrict,
  createDistrictOfficial,
  createEvent,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

const USER_FACTORIES = {
  parent: () => createUser(),
  'club admin in the district': async (district) =>
    createClubAdmin(await createClub({ districtId: district.id })),
  'official of another district': async () => createDistrictOfficial(await createDistrict()),
  'official of the district': (district) => createDistrictOfficial(district),
  'state admin': () => createStateAdmin(),
};

const STAFF_REQUESTS = [
  ['read a draft', 'draft', (client, { id }) => client.get(`/events/${id}`)],
  ['delete a draft', 'draft', (client, { id }) => client.delete(`/events/${id}`)],
  ['publish', 'draft', (client, { id }) => client.post(`/events/${id}/publish`)],
  [
    'create',
    'draft',
    (client, { districtId }) => client.post('/events').send(buildEventBody({ districtId })),
  ],
  ['edit', 'published', (client, { id }) => client.patch(`/events/${id}`).send({ venue: 'New Rink' })],
  ['count entries', 'published', (client, { id }) => client.get(`/events/${id}/entry-counts`)],
  ['close', 'published', (client, { id }) => client.post(`/events/${id}/close`)],
  [
    'cancel',
    'published',
    (client, { id }) => client.post(`/events/${id}/cancel`).send({ reason: 'Heavy rain' }),
  ],
] as const;

describe.each(STAFF_REQUESTS)('%s', (_name, status, sendRequest) => {
  async function sendRequestAs(role, { level }) {
    const district = await createDistrict();
    const event = await createEvent({ status, districtId: level === 'district' ? district.id : null });
    return sendRequest(createClient(await USER_FACTORIES[role](district)), event);
  }

  it.each(['official of the district', 'state admin'])('is allowed for the %s', async (role) => {
    expect((await sendRequestAs(role, { level: 'district' })).ok).toBe(true);
  });

  it.each(['parent', 'club admin in the district', 'official of another district'])(
    'is forbidden for the %s',
    async (role) => {
      expect((await sendRequestAs(role, { level: 'district' })).status).toBe(403);
    },
  );

  it('is forbidden for a district official at state level', async () => {
    expect((await sendRequestAs('official of the district', { level: 'state' })).status).toBe(403);
  });
});

describe('Acceptance check 9: scope check', () => {
  it('answers forbidden and changes nothing when an official edits an event of another district', async () => {
    const event = await createEvent({ districtId: (await createDistrict()).id });
    const client = createClient(await createDistrictOfficial(await createDistrict()));

    const response = await client.patch(`/events/${event.id}`).send({ title: 'Changed' });

    expect(response.body.code).toBe('forbidden');
    expect((await client.get(`/events/${event.id}`)).body.title).toBe(event.title);
  });
});

it.each([
  ['another district', async () => ({ districtId: (await createDistrict()).id })],
  ['state level', async () => ({ level: 'state' })],
])('forbids an official to move their event to %s', async (_name, buildChanges) => {
  const district = await createDistrict();
  const event = await createEvent({ districtId: district.id });

  const response = await createClient(await createDistrictOfficial(district))
    .patch(`/events/${event.id}`)
    .send(await buildChanges());

  expect(response.status).toBe(403);
});

it.each(['published', 'closed', 'cancelled'] as const)('shows a %s event to a parent', async (status) => {
  const event = await createEvent({ status });

  const response = await createClient(await createUser()).get(`/events/${event.id}`);

  expect(response.body).toMatchObject({ id: event.id, status });
});
