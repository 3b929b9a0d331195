import { z } from 'zod';

import { calendarDateSchema, idSchema, instantSchema } from '../../http/fields.js';
import { instantPageQuerySchema } from '../../http/pagination.js';
import { roleSchema } from '../users/schemas.js';
import { auditActionSchema } from './actions.js';

export const auditSubjectSchema = z
  .enum(['role', 'user', 'district', 'club', 'membership', 'skater', 'event', 'entry', 'refund', 'circular'])
  .meta({ id: 'AuditSubject', description: 'The first word of an AuditAction' });

export const auditRecordSchema = z
  .object({
    id: idSchema,
    action: auditActionSchema,
    subject: auditSubjectSchema,
    actorName: z.string().nullable().describe('null after the actor deleted their account'),
    targetId: idSchema,
    targetName: z.string().nullable().describe('null after the target was deleted or anonymized'),
    role: roleSchema.nullable().describe('The role that was granted or revoked'),
    contextName: z
      .string()
      .nullable()
      .describe(
        'The club or district of a role; the event of an entry or refund; an event’s new UPI ID; the accounts of a move',
      ),
    amountPaise: z.int().nullable().describe('Of a refund or a cash payment'),
    refundMethod: z.enum(['provider', 'bank_transfer', 'cash']).nullable(),
    entryId: idSchema.nullable().describe('The entry that is the target, or whose refund is'),
    reason: z.string().nullable().describe('null also after the deletion of the account that it concerns'),
    oldName: z.string().nullable().describe('The target’s name or title before this action changed it'),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditRecord' });

export const auditListQuerySchema = instantPageQuerySchema.extend({
  subject: auditSubjectSchema.optional(),
  fromDate: calendarDateSchema.optional().describe('The first day, in the association’s time zone'),
  toDate: calendarDateSchema.optional().describe('The last day'),
});

export type AuditSubject = z.infer<typeof auditSubjectSchema>;
export type AuditRecord = z.infer<typeof auditRecordSchema>;
export type AuditListQuery = z.infer<typeof auditListQuerySchema>;
