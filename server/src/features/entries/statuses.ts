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
  pending_club: ['pending_payment', 'confirmed', 'rejected', 'withdrawn', 'cancelled'],
  confirmed: ['pending_payment', 'withdrawn', 'cancelled'],
  rejected: ['cancelled'],
  // Only an entry that expired unpaid becomes active again; see reinstatement.ts.
  withdrawn: ['pending_payment', 'pending_club', 'cancelled'],
  // An entry that was cancelled alone is cancelled again with its event.
  cancelled: ['cancelled'],
};

export function isActiveStatus(status: EntryStatus): boolean {
  return status === 'pending_payment' || status === 'pending_club' || status === 'confirmed';
}
