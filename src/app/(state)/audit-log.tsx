export { AuditLogScreen as default } from '@/features/audit/screens/AuditLogScreen';
