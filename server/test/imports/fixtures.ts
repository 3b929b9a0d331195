import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import { createClub, createDistrict, createStateAdmin } from '../support/factories/index.js';
import { buildDelimitedText } from '../support/spreadsheets.js';

export const SAVE_QUERY = { dryRun: false, hasGuardianConsent: true };

export async function createImportFixture() {
  const district = await createDistrict({ name: 'Mysuru' });
  const club = await createClub({ name: 'Mysuru Wheelers', districtId: district.id });
  return { district, club, admin: await createStateAdmin() };
}

export function sendFile(user, type: string, file: Buffer | unknown[][], query: object = SAVE_QUERY) {
  return createClient(user)
    .post(`/imports/${type}`)
    .query(query)
    .type('application/octet-stream')
    .send(Buffer.isBuffer(file) ? file : buildDelimitedText(file));
}

export async function listStoredSkaters() {
  const { rows } = await pool.query('SELECT * FROM skaters WHERE deleted_at IS NULL ORDER BY full_name');
  return rows;
}
