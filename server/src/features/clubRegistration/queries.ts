import sql from 'sql-template-tag';

import { executeStatement, type Queryable } from '../../database/query.js';
import type { NewClub } from '../clubs/schemas.js';

export async function insertApprovedClubs(
  database: Queryable,
  clubs: NewClub[],
  createdAt: Date,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO clubs (id, name, district_id, status, address, contact_phone, contact_email, created_at)
      SELECT id, name, "districtId", 'approved', address, "contactPhone", "contactEmail", ${createdAt}
      FROM json_to_recordset(${JSON.stringify(clubs)}) AS clubs (
        id uuid, name text, "districtId" uuid, address text, "contactPhone" text, "contactEmail" text
      )`,
  );
}
