export { PaymentTotalsScreen as default } from '@/features/ledger/screens/PaymentTotalsScreen';
