import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { createDistrict, createDistrictOfficial } from '../support/factories/index.js';
import { createImportFixture, sendFile } from './fixtures.js';

const HEADER = ['Club Name', 'District', 'Secretary', 'Secretary Mobile', 'Address', 'Contact'];
const ROW = ['Chamundi Rollers', 'Mysore', 'Ravi Kumar', '98450 12345', '12 MG Road', '080 2222 3333'];

async function listClubs(user) {
  return (await createClient(user).get('/clubs')).body.items;
}

it('lets an official create approved clubs with their admins', async () => {
  const official = await createDistrictOfficial((await createImportFixture()).district);

  await sendFile(official, 'clubs', [
    HEADER,
    ROW,
    ['Kaveri Blades', 'Mysuru District', '', '', '', 'kb@example.org'],
  ]);

  expect(await listClubs(official)).toMatchObject([
    {
      name: 'Chamundi Rollers',
      status: 'approved',
      adminNames: ['Ravi Kumar'],
      address: '12 MG Road',
      contactPhone: '+918022223333',
    },
    { name: 'Kaveri Blades', adminUserIds: [], contactEmail: 'kb@example.org' },
    { name: 'Mysuru Wheelers' },
  ]);
});

it('previews stored and repeated clubs and row errors, and saves nothing', async () => {
  const official = await createDistrictOfficial((await createImportFixture()).district);
  await createDistrict({ name: 'Udupi' });
  const rows = [HEADER, ROW, ROW, ['mysuru wheelers', 'ಮೈಸೂರು'], ['Waves', 'Udupi'], ['Waves', 'Goa']];

  const { body } = await sendFile(official, 'clubs', rows, { dryRun: true });

  expect(body).toMatchObject({
    newCount: 1,
    existingCount: 2,
    errors: [
      { rowNumber: 5, message: 'Cell B5: Udupi is not your district.' },
      { rowNumber: 6, message: 'Cell B6: No active district is named “Goa”.' },
    ],
  });
  expect(await listClubs(official)).toHaveLength(1);
});

it('creates each club once in two concurrent imports', async () => {
  const { admin } = await createImportFixture();

  const responses = await Promise.all([1, 2].map(() => sendFile(admin, 'clubs', [HEADER, ROW])));

  expect(responses.map(({ body }) => body.newCount).sort()).toEqual([0, 1]);
});
