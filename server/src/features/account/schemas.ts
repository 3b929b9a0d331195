import { z } from 'zod';

import { idSchema, instantSchema, nameSchema, removeDuplicates } from '../../http/fields.js';
import { languageSchema } from '../../locales/language.js';
import { notificationTopicSchema } from '../../locales/notifications/definition.js';
import { roleGrantSchema, roleSchema, selfServiceRoleSchema } from '../roles/schemas.js';

export const userSchema = z
  .object({
    id: idSchema,
    name: z.string().nullable().describe('null until Role Setup is complete'),
    phone: z.string().nullable(),
    email: z.string().nullable(),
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
    roles: z
      .array(selfServiceRoleSchema)
      .max(10)
      .overwrite(removeDuplicates)
      .describe('Replaces the self-service roles'),
    language: languageSchema,
    mutedTopics: z.array(notificationTopicSchema).max(10).overwrite(removeDuplicates),
  })
  .partial();

export const privacyNoticeSchema = z
  .object({
    summary: z.string(),
    sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
  })
  .meta({ id: 'PrivacyNotice' });

export type PrivacyNotice = z.infer<typeof privacyNoticeSchema>;
export type User = z.infer<typeof userSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
