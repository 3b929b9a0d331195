import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { executeStatement, type Queryable, queryOptionalRow, queryRow } from '../../database/query.js';
import { isEmail } from '../../http/contactFields.js';
import type { Language } from '../../locales/language.js';
import type { AccountChanges, User } from './schemas.js';

/** Selects `User` rows; append a WHERE clause on `users`. */
export const USER_SELECTION = sql`
  SELECT users.id, users.name, users.phone, users.email, users.language, users.muted_topics AS "mutedTopics",
    users.unverified_phone AS "unverifiedPhone", users.created_at AS "createdAt", grants.*
  FROM users, LATERAL (
    SELECT
      coalesce(array_agg(DISTINCT role), '{}') AS roles,
      min(clubs.id::text) AS "clubId",
      min(districts.id::text) AS "districtId",
      coalesce(
        json_agg(
          json_build_object(
            'id', role_grants.id, 'role', role,
            'clubId', clubs.id, 'clubName', clubs.name, 'isClubSuspended', coalesce(clubs.status = 'suspended', false),
            'districtId', districts.id, 'districtName', districts.name, 'districtKannadaName', districts.kannada_name
          )
          ORDER BY role, clubs.normalized_name, districts.normalized_name
        ),
        '[]'
      ) AS "roleGrants"
    FROM role_grants
    LEFT JOIN clubs ON clubs.id = role_grants.club_id
    LEFT JOIN districts ON districts.id = role_grants.district_id
    WHERE role_grants.user_id = users.id
  ) AS grants`;

function getContactColumn(contact: string): Sql {
  return isEmail(contact) ? sql`email` : sql`phone`;
}

export function getUser(database: Queryable, userId: string): Promise<User> {
  return queryRow<User>(
    database,
    sql`${USER_SELECTION} WHERE users.id = ${userId} AND users.deleted_at IS NULL`,
  );
}

export function findUserByContact(database: Queryable, contact: string): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT id FROM users WHERE ${getContactColumn(contact)} = ${contact}`,
  );
}

/** Throws `not_found` when the account is deleted, also by a transaction that held the lock first. */
export async function lockActiveUser(client: PoolClient, userId: string): Promise<void> {
  await queryRow(
    client,
    sql`SELECT id FROM users WHERE id = ${userId} AND deleted_at IS NULL FOR NO KEY UPDATE`,
  );
}

export async function lockActiveUsers(client: PoolClient, userIds: string[]): Promise<void> {
  for (const userId of userIds.toSorted()) await lockActiveUser(client, userId);
}

/** Returns the ID of the user with `contact`. `language` and `createdAt` apply to a new user only. */
export async function findOrInsertUser(
  database: Queryable,
  { contact, language, createdAt }: { contact: string; language: Language; createdAt: Date },
): Promise<string> {
  const contactColumn = getContactColumn(contact);
  // DO NOTHING would return no row for an existing user.
  const { id } = await queryRow<{ id: string }>(
    database,
    sql`
      INSERT INTO users (${contactColumn}, language, created_at) VALUES (${contact}, ${language}, ${createdAt})
      ON CONFLICT (${contactColumn}) DO UPDATE SET language = users.language
      RETURNING id`,
  );
  return id;
}

export async function updateUser(
  database: Queryable,
  userId: string,
  changes: AccountChanges,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE users SET
        name = coalesce(${changes.name}, name),
        language = coalesce(${changes.language}, language),
        unverified_phone = CASE WHEN ${changes.unverifiedPhone === undefined} THEN unverified_phone ELSE ${changes.unverifiedPhone} END,
        muted_topics = coalesce(${changes.mutedTopics}, muted_topics)
      WHERE id = ${userId}`,
  );
}

export async function updateMissingName(database: Queryable, userId: string, name: string): Promise<void> {
  await executeStatement(
    database,
    sql`UPDATE users SET name = ${name} WHERE id = ${userId} AND name IS NULL`,
  );
}

export async function updateMutedTopic(
  database: Queryable,
  userId: string,
  { topic, isMuted }: NonNullable<AccountChanges['topicChange']>,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE users SET muted_topics = array_remove(muted_topics, ${topic}) || ${isMuted ? [topic] : []}::text[]
      WHERE id = ${userId}`,
  );
}

export async function updateContacts(
  database: Queryable,
  userId: string,
  { phone, email }: Pick<User, 'phone' | 'email'>,
): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE users SET phone = ${phone}, email = ${email},
        unverified_phone = CASE WHEN ${phone === null} THEN unverified_phone END
      WHERE id = ${userId}`,
  );
}

export async function updateSessionLanguage(
  database: Queryable,
  sessionId: string,
  language: Language,
): Promise<void> {
  await executeStatement(database, sql`UPDATE sessions SET language = ${language} WHERE id = ${sessionId}`);
}
