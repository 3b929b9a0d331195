export { EventPaymentsScreen as default } from '@/features/ledger/screens/EventPaymentsScreen';
