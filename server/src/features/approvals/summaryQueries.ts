import sql from 'sql-template-tag';

import { buildSameNameCondition } from '../../database/nameSearch.js';
import type { WithPhotoFileId } from '../files/signedUrls.js';
import type { SkaterSummary } from './schemas.js';

/** The database row of a response `Item` that extends `SkaterSummary`. */
export type SkaterSummaryRow<Item extends SkaterSummary> = WithPhotoFileId<Omit<Item, 'age'>>;

/** Yields a boolean only: the other record can be outside the reader's scope. */
export const HAS_DUPLICATE_EXPRESSION = sql`
  EXISTS (
    SELECT FROM skaters AS other_skaters
    WHERE other_skaters.dob = skaters.dob AND other_skaters.id <> skaters.id AND other_skaters.deleted_at IS NULL
      AND ${buildSameNameCondition(sql`other_skaters`, sql`skaters`)}
  )`;

export const SKATER_SUMMARY_COLUMNS = sql`
  skaters.full_name AS "fullName", skaters.dob, skaters.gender, skaters.disciplines,
  skaters.registration_no AS "registrationNo", skaters.photo_file_id AS "photoFileId",
  json_build_object('name', owners.name, 'phone', coalesce(owners.phone, owners.unverified_phone), 'email', owners.email) AS owner,
  ${HAS_DUPLICATE_EXPRESSION} AS "hasDuplicate"`;

export const SKATER_SUMMARY_TABLES = sql`skaters JOIN users AS owners ON owners.id = skaters.owner_user_id`;

export const SKATER_SEARCH_EXPRESSION = sql`concat_ws(' ', skaters.search_text, owners.normalized_name)`;
