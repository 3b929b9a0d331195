export { RecordHistoryScreen as default } from '@/features/audit/screens/RecordHistoryScreen';
