import sql, { type Sql } from 'sql-template-tag';

import type { WithPhotoFileId } from '../files/signedUrls.js';
import type { SkaterSummary } from './schemas.js';

/** The database row of a response `Item` that extends `SkaterSummary`. */
export type SkaterSummaryRow<Item extends SkaterSummary> = WithPhotoFileId<Omit<Item, 'age'>>;

/** Ignores case, spaces and punctuation, so that "A. B. D’Souza" equals "AB Dsouza". */
function buildNormalizedName(nameColumn: Sql): Sql {
  return sql`translate(lower(${nameColumn}), ' .''’-', '')`;
}

/** Yields a boolean only: the other record can be outside the reader's scope. */
export const HAS_DUPLICATE_EXPRESSION = sql`
  EXISTS (
    SELECT FROM skaters AS other_skaters
    WHERE other_skaters.dob = skaters.dob AND other_skaters.id <> skaters.id AND other_skaters.deleted_at IS NULL
      AND ${buildNormalizedName(sql`other_skaters.full_name`)} = ${buildNormalizedName(sql`skaters.full_name`)}
  )`;

export const SKATER_SUMMARY_COLUMNS = sql`
  skaters.full_name AS "fullName", skaters.dob, skaters.gender, skaters.disciplines,
  skaters.registration_no AS "registrationNo", skaters.photo_file_id AS "photoFileId",
  json_build_object('name', owners.name, 'phone', owners.phone, 'email', owners.email) AS owner,
  ${HAS_DUPLICATE_EXPRESSION} AS "hasDuplicate"`;

export const SKATER_SUMMARY_TABLES = sql`skaters JOIN users AS owners ON owners.id = skaters.owner_user_id`;

export const SKATER_SEARCH_EXPRESSION = sql`concat_ws(' ', skaters.full_name, skaters.registration_no, owners.name)`;
