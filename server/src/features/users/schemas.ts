import { z } from 'zod';

import { publicPhoneSchema } from '../../http/contactFields.js';
import { idSchema, instantSchema, nameSchema, removeDuplicates } from '../../http/fields.js';
import { textPageQuerySchema } from '../../http/pagination.js';
import { languageSchema } from '../../locales/language.js';
import { notificationTopicSchema } from '../../locales/notifications/definition.js';

export const selfServiceRoleSchema = z.enum(['skater', 'parent']);

export const roleSchema = z
  .enum([...selfServiceRoleSchema.options, 'club_admin', 'district_official', 'state_admin'])
  .meta({ id: 'Role' });

const roleGrantSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    clubId: idSchema.nullable(),
    clubName: z.string().nullable(),
    isClubSuspended: z.boolean(),
    districtId: idSchema.nullable(),
    districtName: z.string().nullable(),
    districtKannadaName: z.string().nullable(),
  })
  .meta({ id: 'RoleGrant' });

export const userSchema = z
  .object({
    id: idSchema,
    name: z.string().nullable().describe('null until Role Setup is complete'),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    unverifiedPhone: z.string().nullable().describe('For staff to call; it signs nobody in'),
    language: languageSchema,
    mutedTopics: z.array(notificationTopicSchema),
    roles: z.array(roleSchema),
    clubId: idSchema.nullable().describe('The first club that the user administers'),
    districtId: idSchema.nullable().describe('The first district where the user is an official'),
    roleGrants: z.array(roleGrantSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export const accountChangesSchema = z
  .object({
    name: nameSchema,
    unverifiedPhone: publicPhoneSchema.nullable().describe('Accepted while SMS is off'),
    roles: z
      .array(selfServiceRoleSchema)
      .max(10)
      .overwrite(removeDuplicates)
      .describe('Replaces the self-service roles'),
    addedRole: selfServiceRoleSchema.describe('Adds one self-service role, and keeps the other'),
    language: languageSchema,
    mutedTopics: z.array(notificationTopicSchema).max(10).overwrite(removeDuplicates),
    topicChange: z
      .object({ topic: notificationTopicSchema, isMuted: z.boolean() })
      .describe('Mutes or unmutes one topic, and keeps the others'),
  })
  .partial();

export const userParamsSchema = z.object({ userId: idSchema });

export const userListQuerySchema = textPageQuerySchema.extend({
  scope: z.enum(['all', 'staff']).default('all').describe('staff: holds a club, district or state role'),
  clubId: idSchema.optional().describe('Keeps the admins of this club'),
  districtId: idSchema.optional().describe('Keeps the officials of this district'),
});

export type Role = z.infer<typeof roleSchema>;
export type User = z.infer<typeof userSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
export type UserListQuery = z.infer<typeof userListQuerySchema>;
