import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { createDistrict, createStateAdmin } from '../support/factories/index.js';

async function listDistricts(client) {
  return (await client.get('/districts?limit=100')).body.items;
}

it('adds the 31 districts once, with their Kannada names', async () => {
  const client = createClient(await createStateAdmin());

  await Promise.all([1, 2].map(() => client.post('/districts/karnataka').expect(204)));

  const districts = await listDistricts(client);
  expect(districts).toHaveLength(31);
  expect(districts).toContainEqual(expect.objectContaining({ name: 'Mysuru', kannadaName: 'ಮೈಸೂರು' }));
});

it('skips a district that is stored under another of its names', async () => {
  await createDistrict({ name: 'mysore' });
  await createDistrict({ name: 'Udipi', kannadaName: 'ಉಡುಪಿ' });
  const client = createClient(await createStateAdmin());

  await client.post('/districts/karnataka').expect(204);

  expect(await listDistricts(client)).toHaveLength(31);
});
