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

export function isActiveStatus(status: EntryStatus): boolean {
  return status === 'pending_payment' || status === 'pending_club' || status === 'confirmed';
}
