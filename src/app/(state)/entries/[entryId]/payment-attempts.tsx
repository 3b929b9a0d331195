export { EntryPaymentsScreen as default } from '@/features/records/screens/EntryPaymentsScreen';
