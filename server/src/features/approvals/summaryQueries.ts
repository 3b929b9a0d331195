import sql from 'sql-template-tag';

import { buildSameNameCondition } from '../../database/nameSearch.js';
import type { WithPhotoFileId } from '../files/signedUrls.js';
import { OWNER_EXPRESSION, OWNER_JOIN } from '../skaters/queries.js';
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
  ${OWNER_EXPRESSION} AS owner, skaters.owner_user_id IS NOT NULL AS "isClaimed",
  ${HAS_DUPLICATE_EXPRESSION} AS "hasDuplicate"`;

export const SKATER_SUMMARY_TABLES = sql`skaters ${OWNER_JOIN}`;

export const SKATER_SEARCH_EXPRESSION = sql`
  concat_ws(
    ' ', skaters.search_text, owners.normalized_name,
    CASE WHEN skaters.parent_name IS NOT NULL THEN normalize_text(skaters.parent_name) END
  )`;
