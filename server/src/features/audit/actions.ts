import { z } from 'zod';

/** The first word names the table of the target ID; `membership_*` targets a skater, `role_*` a user. */
export const auditActionSchema = z
  .enum([
    'circular_corrected',
    'circular_published',
    'circular_retracted',
    'club_approved',
    'club_members_reminded',
    'club_reinstated',
    'club_rejected',
    'club_suspended',
    'club_updated',
    'district_created',
    'district_deactivated',
    'district_reactivated',
    'district_updated',
    'entry_cash_recorded',
    'entry_check_in_undone',
    'entry_checked_in',
    'entry_confirmed',
    'entry_reinstated',
    'entry_rejected',
    'entry_transfer_not_received',
    'entry_transfer_received',
    'entry_transfer_reversed',
    'event_cancelled',
    'event_chest_numbers_assigned',
    'event_closed',
    'event_created',
    'event_deleted',
    'event_payee_changed',
    'event_published',
    'event_reopened',
    'event_updated',
    'membership_approved',
    'membership_rejected',
    'membership_removed',
    'refund_processed',
    'refund_refused',
    'refund_stopped',
    'role_granted',
    'role_revoked',
    'skater_id_number_viewed',
  ])
  .meta({ id: 'AuditAction' });

export type AuditAction = z.infer<typeof auditActionSchema>;
