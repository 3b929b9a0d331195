import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createDistrict,
  createDistrictOfficial,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

async function editDistrict(district, changes) {
  return createClient(await createStateAdmin())
    .patch(`/districts/${district.id}`)
    .send(changes);
}

async function listDistrictNames(query = {}) {
  const response = await createClient(await createUser())
    .get('/districts')
    .query(query);
  return response.body.items.map((district) => district.name);
}

it('adds an active district with a trimmed name', async () => {
  const response = await createClient(await createStateAdmin())
    .post('/districts')
    .send({ name: '  Bengaluru   Urban ' });

  expect(response.body).toMatchObject({ name: 'Bengaluru Urban', kannadaName: null, active: true });
});

it('refuses a new district whose name exists in another case', async () => {
  await createDistrict({ name: 'Mysuru' });

  const response = await createClient(await createStateAdmin())
    .post('/districts')
    .send({ name: 'MYSURU' });

  expect(response.body.fieldErrors).toEqual({ name: 'A district with this name already exists' });
});

it('answers a repeated request with already_created, not with a name conflict', async () => {
  const client = createClient(await createStateAdmin());
  const body = { id: randomUUID(), name: 'Mysuru' };
  await client.post('/districts').send(body);

  const response = await client.post('/districts').send(body);

  expect(response.body.code).toBe('already_created');
});

it('keeps the other fields on a rename', async () => {
  const district = await createDistrict({ name: 'Mysore', kannadaName: 'ಮೈಸೂರು' });

  const response = await editDistrict(district, { name: 'Mysuru' });

  expect(response.body).toMatchObject({ name: 'Mysuru', kannadaName: 'ಮೈಸೂರು', active: true });
});

it('refuses a rename to the name of another district', async () => {
  await createDistrict({ name: 'Mysuru' });

  const response = await editDistrict(await createDistrict(), { name: 'mysuru' });

  expect(response.body.code).toBe('district_name_taken');
});

it('finds a district by its Kannada name', async () => {
  await createDistrict({ name: 'Mysuru', kannadaName: 'ಮೈಸೂರು' });
  await createDistrict({ name: 'Udupi' });

  expect(await listDistrictNames({ search: 'ಮೈಸೂರು' })).toEqual(['Mysuru']);
});

it('lists a deactivated district only with scope=all', async () => {
  const district = await createDistrict();
  await editDistrict(district, { active: false });

  expect(await listDistrictNames()).toEqual([]);
  expect(await listDistrictNames({ scope: 'all' })).toEqual([district.name]);
});

it('refuses a club application in a deactivated district', async () => {
  const district = await createDistrict();
  await editDistrict(district, { active: false });

  const response = await createClient(await createUser())
    .post('/clubs')
    .send({ name: 'Rollers', districtId: district.id });

  expect(response.body.code).toBe('district_unavailable');
});

it('lets an official change the contact details of their district', async () => {
  const district = await createDistrict();

  const response = await createClient(await createDistrictOfficial(district))
    .patch(`/districts/${district.id}`)
    .send({ contactEmail: 'Office@Example.org' });

  expect(response.body.contactEmail).toBe('office@example.org');
});

it.each([{ name: 'Renamed' }, { kannadaName: 'ಮೈಸೂರು' }, { active: false }])(
  'refuses %j from the district’s official',
  async (changes) => {
    const district = await createDistrict();

    const response = await createClient(await createDistrictOfficial(district))
      .patch(`/districts/${district.id}`)
      .send(changes);

    expect(response.status).toBe(403);
  },
);
