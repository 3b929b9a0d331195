import sql from 'sql-template-tag';
import { z } from 'zod';

export const entryStatusSchema = z
  .enum(['pending_payment', 'pending_club', 'confirmed', 'rejected', 'withdrawn', 'cancelled'])
  .meta({ id: 'EntryStatus' });

/** The timeout that caused a status, when no user did. */
export const statusCauseSchema = z.enum(['payment_expired', 'approval_expired']);

export type EntryStatus = z.infer<typeof entryStatusSchema>;
export type StatusCause = z.infer<typeof statusCauseSchema>;

export const ALLOWED_TRANSITIONS: Record<EntryStatus, EntryStatus[]> = {
  pending_payment: ['pending_club', 'withdrawn', 'cancelled'],
  pending_club: ['confirmed', 'rejected', 'withdrawn', 'cancelled'],
  confirmed: ['withdrawn', 'cancelled'],
  rejected: ['cancelled'],
  withdrawn: ['cancelled'],
  cancelled: [],
};

// Literals, not parameters, so that PostgreSQL can use the partial index entries_active_key.
export const ACTIVE_ENTRY_CONDITION = sql`entries.status IN ('pending_payment', 'pending_club', 'confirmed')`;

export function isActiveStatus(status: EntryStatus): boolean {
  return status === 'pending_payment' || status === 'pending_club' || status === 'confirmed';
}
